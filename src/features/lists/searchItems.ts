import { searchRecords } from '@/domain/search';
import type { Item } from '@/generated/api';

export function searchItems(items: readonly Item[], query: string): readonly Item[] {
  return searchRecords(items, query, (item) => `${item.title} ${item.notes ?? ''}`);
}
