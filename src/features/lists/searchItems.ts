import type { Item } from '@/generated/api';

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Keeps the items whose title or notes contain every word of `query`, ignoring case and accents. */
export function searchItems(items: readonly Item[], query: string): readonly Item[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = normalizeText(`${item.title} ${item.notes ?? ''}`);
    return words.every((word) => text.includes(word));
  });
}
