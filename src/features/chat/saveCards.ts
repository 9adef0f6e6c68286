import { buildCompletionWrites } from '@/data/itemCompletion';
import type { ParsedItem, RecordChange } from '@/generated/api';
import type { Account } from '@/services';

import { findCardConflict } from './findCardConflict';
import { listCards } from './history';
import { rebaseChange } from './rebaseChange';

type AccountData = Pick<Account, 'database' | 'writer'>;

function applyChange(
  { database, writer }: AccountData,
  change: RecordChange,
  timeZone: string,
): void {
  const { entity, record, previous } = change;
  if (entity === 'item' && previous?.status === 'open' && record.completedAt) {
    const openItem = { ...record, status: previous.status, completedAt: null };
    writer.saveRecords(
      entity,
      buildCompletionWrites(database, openItem, record.completedAt, timeZone),
    );
  } else if (previous || entity === 'billPayment') {
    // A bill payment's id derives from its bill and month, so it may exist as a deleted record.
    writer.saveRecords(entity, [record]);
  } else {
    writer.createRecords(entity, [record]);
  }
}

/** Saves the pending cards of a message in order. A card with a conflict stays pending. */
export function saveCards(
  { database, writer }: AccountData,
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
    if (findCardConflict(card.change, tables)) continue;
    const change = rebaseChange(card.change, tables);
    applyChange({ database, writer }, change, timeZone);
    savedCards.push({ ...card, status: 'saved', change });
  }
  writer.saveRecords('parsedItem', savedCards);
  return { conflictCount: pendingCards.length - savedCards.length };
}
