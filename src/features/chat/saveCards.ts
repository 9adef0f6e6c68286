import type { RecordWriter } from '@/data/RecordWriter';
import { completeItem } from '@/domain/items';
import type { ParsedItem, RecordChange } from '@/generated/api';
import type { Account } from '@/services';

import { findConflict } from './findConflict';
import { listCards } from './history';
import { rebaseChange } from './rebaseChange';

function applyChange(writer: RecordWriter, change: RecordChange, timeZone: string): void {
  const { entity, record, previous } = change;
  if (entity === 'item' && previous?.status === 'open' && record.completedAt) {
    const openItem = { ...record, status: previous.status, completedAt: null };
    writer.saveRecords(entity, completeItem(openItem, record.completedAt, timeZone));
  } else if (previous || entity === 'billPayment') {
    // A bill payment's id derives from its bill and month, so it may exist as a deleted record.
    writer.saveRecords(entity, [record]);
  } else {
    writer.createRecords(entity, [record]);
  }
}

/** Saves the pending cards of a message in order. A card with a conflict stays pending. */
export function saveCards(
  { database, writer }: Pick<Account, 'database' | 'writer'>,
  messageId: string,
  timeZone: string,
): { conflictCount: number } {
  const pendingCards = listCards(database.store.getState().tables.parsedItem, messageId).filter(
    ({ status }) => status === 'pending',
  );
  const savedCards: ParsedItem[] = [];
  for (const card of pendingCards) {
    // Read for each card, because it may depend on what an earlier card wrote.
    const { tables } = database.store.getState();
    if (findConflict(card.change, tables)) continue;
    const change = rebaseChange(card.change, tables);
    applyChange(writer, change, timeZone);
    savedCards.push({ ...card, status: 'saved', change });
  }
  writer.saveRecords('parsedItem', savedCards);
  return { conflictCount: pendingCards.length - savedCards.length };
}
