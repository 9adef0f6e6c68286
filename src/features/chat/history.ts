import { listLiveRecords, type Table } from '@/data/records';
import { addMonths, toEpochMs } from '@/domain/dates';
import type { Message, ParsedItem } from '@/generated/api';

/**
 * Returns the conversation, oldest first, without the replies to deleted messages. It starts after
 * `unloadedMonth`, because a sync can load an older month and so leave a gap.
 */
export function listMessages(table: Table<'message'>, unloadedMonth?: string): Message[] {
  const startMs = unloadedMonth ? toEpochMs(`${addMonths(unloadedMonth, 1)}-01T00:00:00Z`) : 0;
  return listLiveRecords<'message'>(table)
    .filter(({ replyToId }) => !replyToId || !table.get(replyToId)?.deletedAt)
    .map((message) => ({ message, createdMs: toEpochMs(message.createdAt) }))
    .filter(({ createdMs }) => createdMs >= startMs)
    .sort((first, second) => first.createdMs - second.createdMs)
    .map(({ message }) => message);
}

const cardIndexes = new WeakMap<Table<'parsedItem'>, Map<string, ParsedItem[]>>();

/** Returns the cards of a message by position. Each table is indexed once. */
export function listCards(table: Table<'parsedItem'>, messageId: string): ParsedItem[] {
  let cardsByMessageId = cardIndexes.get(table);
  if (!cardsByMessageId) {
    cardsByMessageId = new Map();
    for (const card of listLiveRecords<'parsedItem'>(table)) {
      const cards = cardsByMessageId.get(card.messageId) ?? [];
      cards.push(card);
      cardsByMessageId.set(card.messageId, cards);
    }
    cardIndexes.set(table, cardsByMessageId);
  }
  const cards = cardsByMessageId.get(messageId) ?? [];
  return cards.sort((first, second) => first.position - second.position);
}
