import { completeItem, getNextOccurrenceId, type ItemWrites } from '@/domain/items';
import type { Item } from '@/generated/api';

import type { LocalDatabase } from './LocalDatabase';

/**
 * Returns the records to save in order to complete `item`. A next occurrence that exists and is not
 * deleted is omitted, because saving it would revert its edits or its completion.
 */
export function buildCompletionWrites(
  database: LocalDatabase,
  item: Item,
  now: string,
  timeZone: string,
): ItemWrites {
  const writes = completeItem(item, now, timeZone);
  const storedNext = database.getRecord('item', getNextOccurrenceId(item.id));
  return storedNext && !storedNext.deletedAt ? [writes[0]] : writes;
}
