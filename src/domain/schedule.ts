import type { Item, ItemType, Reminder, Repeat, Series } from '@/generated/api';

import { addDays, compareInstants, toInstant, toLocalDate } from './dates';
import { getCurrentOccurrence, getDueDate, getDueTime, getEndTime } from './occurrences';
import { findNextSeriesDate, findSeriesDate } from './series';

const APPOINTMENT_LEAD_MINUTES = 30;

/** The local values of an item's schedule, as a form edits them. */
export interface Schedule {
  date: string | null;
  time: string | null;
  endTime: string | null;
  repeat: Repeat;
}

export const EMPTY_SCHEDULE: Schedule = { date: null, time: null, endTime: null, repeat: 'none' };

export function getDefaultReminder(type: ItemType): NonNullable<Reminder> {
  return { leadMinutes: type === 'appointment' ? APPOINTMENT_LEAD_MINUTES : 0 };
}

/** Returns the schedule of the current occurrence of `item`. */
export function getSchedule(item: Item, now: string, timeZone: string): Schedule {
  const occurrence = getCurrentOccurrence(item, now, timeZone);
  return {
    date: getDueDate(occurrence, timeZone),
    time: getDueTime(occurrence, timeZone),
    endTime: getEndTime(occurrence, timeZone),
    repeat: item.recurrence?.series.repeat ?? 'none',
  };
}

function hasSameTimes(first: Schedule, second: Schedule): boolean {
  return (
    first.date === second.date && first.time === second.time && first.endTime === second.endTime
  );
}

/** An `endTime` before `time` is on the next day. */
function buildDueFields(
  date: string,
  { time, endTime }: Schedule,
  timeZone: string,
): Pick<Item, 'dueAt' | 'dueDate' | 'endAt'> {
  if (!time) return { dueAt: null, dueDate: date, endAt: null };
  const dueAt = toInstant(date, time, timeZone);
  if (!endTime) return { dueAt, dueDate: null, endAt: null };
  const endAt = toInstant(endTime < time ? addDays(date, 1) : date, endTime, timeZone);
  // A DST gap can move dueAt past endAt.
  return { dueAt, dueDate: null, endAt: compareInstants(endAt, dueAt) > 0 ? endAt : null };
}

/** A time with no date means its next occurrence, and a repeat with neither starts today. */
export function resolveDate(schedule: Schedule, now: string, timeZone: string): string | null {
  if (schedule.date) return schedule.date;
  const today = toLocalDate(now, timeZone);
  if (!schedule.time) return schedule.repeat === 'none' ? null : today;
  const dailySeries: Series = { repeat: 'daily', startDate: today, startTime: schedule.time };
  return findNextSeriesDate(dailySeries, now, timeZone);
}

/** Reports whether `schedule` could apply to either one occurrence of `item` or all of them. */
export function needsScopeChoice(
  item: Item,
  schedule: Schedule,
  now: string,
  timeZone: string,
): boolean {
  const current = getSchedule(item, now, timeZone);
  return (
    current.repeat !== 'none' &&
    current.repeat === schedule.repeat &&
    !hasSameTimes(current, schedule)
  );
}

/** Applies `schedule` to `item` and all its later occurrences. A first date adds a reminder. */
export function setSchedule(item: Item, schedule: Schedule, now: string, timeZone: string): Item {
  const { repeat, time } = schedule;
  const current = getSchedule(item, now, timeZone);
  if (repeat === current.repeat && hasSameTimes(current, schedule)) return item;

  const date = resolveDate(schedule, now, timeZone);
  if (!date) {
    return { ...item, dueAt: null, dueDate: null, endAt: null, recurrence: null, reminder: null };
  }
  const reminder = item.reminder ?? (current.date ? null : getDefaultReminder(item.type));
  if (repeat === 'none') {
    return { ...item, ...buildDueFields(date, schedule, timeZone), recurrence: null, reminder };
  }

  const { recurrence } = getCurrentOccurrence(item, now, timeZone);
  if (recurrence && repeat === current.repeat && date === current.date) {
    // Only a time changed. This occurrence may be clamped or moved, so it is not the new start.
    const series = { ...recurrence.series, startTime: time };
    const dueFields = buildDueFields(date, schedule, timeZone);
    return { ...item, ...dueFields, recurrence: { ...recurrence, series, timeZone } };
  }

  const series = { repeat, startDate: date, startTime: time };
  const occurrenceDate = findSeriesDate(series, date) ?? date;
  return {
    ...item,
    ...buildDueFields(occurrenceDate, schedule, timeZone),
    recurrence: { series, seriesId: recurrence?.seriesId ?? item.id, occurrenceDate, timeZone },
    reminder,
  };
}

/** Moves the current occurrence of `item` to the date and times of `schedule`, keeping the series. */
export function moveOccurrence(
  item: Item,
  schedule: Schedule,
  now: string,
  timeZone: string,
): Item {
  const { recurrence } = getCurrentOccurrence(item, now, timeZone);
  const date = resolveDate(schedule, now, timeZone);
  if (!recurrence || !date) return setSchedule(item, schedule, now, timeZone);
  const dueFields = buildDueFields(date, schedule, timeZone);
  return { ...item, ...dueFields, recurrence: { ...recurrence, timeZone } };
}
