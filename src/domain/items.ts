import { v5 as uuidV5 } from 'uuid';

import type { Item } from '@/generated/api';

import { addMinutes, compareInstants } from './dates';
import {
  buildOccurrence,
  findLaterDate,
  getCurrentOccurrence,
  isOpen,
  setDueAt,
} from './occurrences';
import { EMPTY_SCHEDULE, getDefaultReminder, setSchedule, type Schedule } from './schedule';
import { findNextSeriesDate } from './series';

const SNOOZE_MINUTES = 60;

export type ItemInput = Pick<Item, 'id' | 'type' | 'title'> &
  Partial<Pick<Item, 'notes' | 'goalId'>> & { schedule?: Partial<Schedule> };

/** The changed item, then the next occurrence of its series if that changed too. */
export type ItemWrites = [item: Item] | [item: Item, nextOccurrence: Item];

export function createItem(input: ItemInput, now: string, timeZone: string): Item {
  const { id, type, title, notes = null, goalId = null, schedule } = input;
  const item: Item = {
    id,
    type,
    title,
    notes,
    goalId,
    dueAt: null,
    dueDate: null,
    endAt: null,
    recurrence: null,
    reminder: null,
    status: 'open',
    completedAt: null,
    messageId: null,
    createdAt: now,
    deletedAt: null,
  };
  return setSchedule(item, { ...EMPTY_SCHEDULE, ...schedule }, now, timeZone);
}

/** Makes `item` due an hour from now, or an hour after a due time that is still ahead. */
export function snoozeItem(item: Item, now: string, timeZone: string): Item {
  const occurrence = getCurrentOccurrence(item, now, timeZone);
  const { dueAt } = occurrence;
  const start = dueAt && compareInstants(dueAt, now) > 0 ? dueAt : now;
  return {
    ...setDueAt(occurrence, addMinutes(start, SNOOZE_MINUTES), timeZone),
    reminder: item.reminder ?? getDefaultReminder(item.type),
  };
}

/** The id is derived, so that two devices that complete `itemId` create the same record. */
export function getNextOccurrenceId(itemId: string): string {
  return uuidV5('next', itemId);
}

/** Marks `item` done. A repeating item is followed by the first future occurrence of its series. */
export function completeItem(item: Item, now: string, timeZone: string): ItemWrites {
  if (item.status === 'done') return [item];
  // A task's schedule fields stay unchanged, so that a concurrent move wins the merge.
  const occurrence = item.type === 'appointment' ? getCurrentOccurrence(item, now, timeZone) : item;
  const completed: Item = { ...occurrence, status: 'done', completedAt: now };
  const { recurrence } = occurrence;
  if (!recurrence) return [completed];

  const futureDate = findNextSeriesDate(recurrence.series, now, timeZone);
  const date = futureDate && findLaterDate(recurrence, futureDate);
  if (!date) return [completed];
  const next = buildOccurrence(occurrence, recurrence, date, timeZone);
  return [completed, { ...next, id: getNextOccurrenceId(item.id), status: 'open', createdAt: now }];
}

/**
 * Reverts a completion, keeping at most one open occurrence in the series. `nextOccurrence` is the
 * record with the id `getNextOccurrenceId(item.id)`. If it is open it is deleted; if the series has
 * continued past it, `item` reopens as a one-time item.
 */
export function reopenItem(item: Item, nextOccurrence: Item | undefined, now: string): ItemWrites {
  const reopened: Item = { ...item, status: 'open', completedAt: null };
  if (!nextOccurrence || nextOccurrence.deletedAt || !item.recurrence) return [reopened];
  return isOpen(nextOccurrence)
    ? [reopened, { ...nextOccurrence, deletedAt: now }]
    : [{ ...reopened, recurrence: null }];
}
