import type { Item, Recurrence } from '@/generated/api';

import {
  addDays,
  addMinutes,
  compareDates,
  compareInstants,
  countMinutesBetween,
  NO_DATE_SORT_KEY,
  toEpochMs,
  toInstant,
  toLocalDate,
  toLocalTime,
} from './dates';
import { findSeriesDate, listSeriesDates } from './series';

const NO_TIME_SORT_KEY = '99:99';

/** A repeating item keeps its local time, so its instants are read in the zone that set them. */
function getScheduleZone(item: Item, timeZone: string): string {
  return item.recurrence?.timeZone ?? timeZone;
}

export function isOpen(item: Item): boolean {
  return item.status === 'open' && item.deletedAt === null;
}

/** Returns the local date of the stored occurrence, from either dueAt or dueDate. */
export function getDueDate(item: Item, timeZone: string): string | null {
  return item.dueAt ? toLocalDate(item.dueAt, getScheduleZone(item, timeZone)) : item.dueDate;
}

export function getDueTime(item: Item, timeZone: string): string | null {
  return item.dueAt && toLocalTime(item.dueAt, getScheduleZone(item, timeZone));
}

export function getEndTime(item: Item, timeZone: string): string | null {
  return item.endAt && toLocalTime(item.endAt, getScheduleZone(item, timeZone));
}

/** Moves `item` to `dueAt`, keeping its duration and its series. */
export function setDueAt(item: Item, dueAt: string, timeZone: string): Item {
  return {
    ...item,
    dueAt,
    dueDate: null,
    endAt:
      item.dueAt && item.endAt && addMinutes(dueAt, countMinutesBetween(item.dueAt, item.endAt)),
    recurrence: item.recurrence && { ...item.recurrence, timeZone },
  };
}

/** Returns `item` with the dueAt and endAt that are in effect in `timeZone`. */
export function localizeItem(item: Item, timeZone: string): Item {
  const scheduleZone = getScheduleZone(item, timeZone);
  if (!item.dueAt || scheduleZone === timeZone) return item;
  const date = toLocalDate(item.dueAt, scheduleZone);
  return setDueAt(item, toInstant(date, toLocalTime(item.dueAt, scheduleZone), timeZone), timeZone);
}

/** Returns a copy of `item`, with the same id, as the occurrence of its series on `date`. */
export function buildOccurrence(
  item: Item,
  recurrence: NonNullable<Recurrence>,
  date: string,
  timeZone: string,
): Item {
  const { startTime } = recurrence.series;
  const occurrence = { ...item, recurrence: { ...recurrence, occurrenceDate: date, timeZone } };
  return startTime
    ? setDueAt(occurrence, toInstant(date, startTime, timeZone), timeZone)
    : { ...occurrence, dueAt: null, dueDate: date, endAt: null };
}

/**
 * Returns the localized occurrences of `item` between `from` and `to`, inclusive: the stored one
 * and, while the item is open, the later ones of its series. All have the id of `item`.
 */
export function listOccurrences(item: Item, from: string, to: string, timeZone: string): Item[] {
  const dueDate = getDueDate(item, timeZone);
  const stored = dueDate && dueDate >= from && dueDate <= to ? [localizeItem(item, timeZone)] : [];
  const { recurrence } = item;
  if (!recurrence || !isOpen(item)) return stored;
  const later = listSeriesDates(recurrence.series, from, to)
    .filter((date) => date > recurrence.occurrenceDate)
    .map((date) => buildOccurrence(item, recurrence, date, timeZone));
  return sortByDue([...stored, ...later], timeZone);
}

/**
 * Returns the localized occurrence that a list shows and an edit applies to. A repeating
 * appointment needs no completion, so a past one advances to its first date from today.
 */
export function getCurrentOccurrence(item: Item, now: string, timeZone: string): Item {
  const { recurrence } = item;
  const localized = localizeItem(item, timeZone);
  if (item.type !== 'appointment' || !recurrence || !isOpen(item)) return localized;
  const today = toLocalDate(now, timeZone);
  if ((getDueDate(item, timeZone) ?? today) >= today) return localized;
  const date = findLaterDate(recurrence, today);
  return date ? buildOccurrence(item, recurrence, date, timeZone) : localized;
}

/** Returns the first date of the series that follows the stored occurrence and is `from` or later. */
export function findLaterDate(recurrence: NonNullable<Recurrence>, from: string): string | null {
  const { series, occurrenceDate } = recurrence;
  return findSeriesDate(series, occurrenceDate < from ? from : addDays(occurrenceDate, 1));
}

/** Reports whether the due time, or for an item with no time the whole due date, has passed. */
export function isPastDue(item: Item, now: string, timeZone: string): boolean {
  const { dueAt, dueDate } = localizeItem(item, timeZone);
  if (dueAt) return compareInstants(dueAt, now) < 0;
  return dueDate !== null && dueDate < toLocalDate(now, timeZone);
}

/** Reports whether `item` is an overdue task or grocery whose series has come due again. */
export function hasMissedOccurrences(item: Item, today: string, timeZone: string): boolean {
  const { recurrence } = item;
  if (!recurrence || item.type === 'appointment' || !isOpen(item)) return false;
  const dueDate = getDueDate(item, timeZone);
  if (dueDate === null || dueDate >= today) return false;
  return (findLaterDate(recurrence, addDays(dueDate, 1)) ?? NO_DATE_SORT_KEY) <= today;
}

interface DueSortKey {
  item: Item;
  timeZone: string;
  due: string;
  createdMs: number;
}

// An edit replaces one item and sorts thousands again.
const dueSortKeys = new WeakMap<Item, DueSortKey>();

function getDueSortKey(item: Item, timeZone: string): DueSortKey {
  let key = dueSortKeys.get(item);
  if (key?.timeZone !== timeZone) {
    const date = getDueDate(item, timeZone) ?? NO_DATE_SORT_KEY;
    const time = getDueTime(item, timeZone) ?? NO_TIME_SORT_KEY;
    key = { item, timeZone, due: date + time, createdMs: toEpochMs(item.createdAt) };
    dueSortKeys.set(item, key);
  }
  return key;
}

/** Sorts by date, time and creation. No time sorts last in its day, and no date last of all. */
export function sortByDue(items: readonly Item[], timeZone: string): Item[] {
  return items
    .map((item) => getDueSortKey(item, timeZone))
    .sort((a, b) => compareDates(a.due, b.due) || a.createdMs - b.createdMs)
    .map(({ item }) => item);
}
