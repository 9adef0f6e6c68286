import type { Series } from '@/generated/api';

import {
  addDays,
  addMonthsToDate,
  compareInstants,
  countDaysBetween,
  countMonthsBetween,
  getMonth,
  getWeekday,
  toInstant,
  toLocalDate,
} from './dates';

const SUNDAY = 0;
const SATURDAY = 6;

function skipWeekend(date: string): string {
  const weekday = getWeekday(date);
  if (weekday === SATURDAY) return addDays(date, 2);
  return weekday === SUNDAY ? addDays(date, 1) : date;
}

/** Counts from `startDate`, so that a day clamped in a short month is restored in the next. */
function findMonthlyDate(startDate: string, from: string, intervalMonths: number): string {
  const startMonth = getMonth(startDate);
  const getDateAt = (index: number): string => addMonthsToDate(startDate, index * intervalMonths);
  const index = Math.floor(countMonthsBetween(startMonth, getMonth(from)) / intervalMonths);
  const date = getDateAt(index);
  return date >= from ? date : getDateAt(index + 1);
}

/** Returns the first date of `series` on or after `from`; null if it does not repeat and is past. */
export function findSeriesDate(series: Series, from: string): string | null {
  const { repeat, startDate } = series;
  const earliest = from > startDate ? from : startDate;
  switch (repeat) {
    case 'none':
      return earliest === startDate ? startDate : null;
    case 'daily':
      return earliest;
    case 'weekdays':
      return skipWeekend(earliest);
    case 'weekly':
      return addDays(startDate, Math.ceil(countDaysBetween(startDate, earliest) / 7) * 7);
    case 'monthly':
      return findMonthlyDate(startDate, earliest, 1);
    case 'yearly':
      return findMonthlyDate(startDate, earliest, 12);
  }
}

/** Returns the dates of `series` between `from` and `to`, inclusive. */
export function listSeriesDates(series: Series, from: string, to: string): string[] {
  const dates: string[] = [];
  let date = findSeriesDate(series, from);
  while (date !== null && date <= to) {
    dates.push(date);
    date = findSeriesDate(series, addDays(date, 1));
  }
  return dates;
}

/** Returns the date of the first occurrence after `now`. One with no time must be after today. */
export function findNextSeriesDate(series: Series, now: string, timeZone: string): string | null {
  const today = toLocalDate(now, timeZone);
  const isLaterToday =
    series.startTime !== null &&
    compareInstants(toInstant(today, series.startTime, timeZone), now) > 0;
  return findSeriesDate(series, isLaterToday ? today : addDays(today, 1));
}
