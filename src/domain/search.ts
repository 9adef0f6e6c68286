function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Keeps the records whose text contains every word of `query`, ignoring case and accents. */
export function searchRecords<R>(
  records: readonly R[],
  query: string,
  getText: (record: R) => string,
): readonly R[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return records;
  return records.filter((record) => {
    const text = normalizeText(getText(record));
    return words.every((word) => text.includes(word));
  });
}
