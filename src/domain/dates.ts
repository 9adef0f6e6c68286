/**
 * Dates are 'YYYY-MM-DD', months 'YYYY-MM' and times 'HH:mm'; these compare correctly as strings.
 * Instants are ISO strings with any offset and fraction; compare them with `compareInstants`.
 */
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(timezone);

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;
const DATE_FORMAT = 'YYYY-MM-DD';

/** Sorts after every date. */
export const NO_DATE_SORT_KEY = '9999-99-99';

/** UTC offsets in minutes at the start of a UTC day. An Intl lookup is slow on Hermes. */
const dayOffsetCache = new Map<string, number>();

function getDayOffset(dayIndex: number, timeZone: string): number {
  const key = `${timeZone} ${dayIndex}`;
  let offset = dayOffsetCache.get(key);
  if (offset === undefined) {
    offset = dayjs.tz(dayIndex * MS_PER_DAY, timeZone).utcOffset();
    dayOffsetCache.set(key, offset);
  }
  return offset;
}

function getOffset(epochMs: number, timeZone: string): number {
  const dayIndex = Math.floor(epochMs / MS_PER_DAY);
  const offset = getDayOffset(dayIndex, timeZone);
  const hasTransition = offset !== getDayOffset(dayIndex + 1, timeZone);
  return hasTransition ? dayjs.tz(epochMs, timeZone).utcOffset() : offset;
}

function toLocalIsoString(instant: string, timeZone: string): string {
  const epochMs = toEpochMs(instant);
  return new Date(epochMs + getOffset(epochMs, timeZone) * MS_PER_MINUTE).toISOString();
}

export function toEpochMs(instant: string): number {
  return Date.parse(instant);
}

/** Returns a negative number if `first` is earlier, zero if equal and a positive one if later. */
export function compareInstants(first: string, second: string): number {
  return toEpochMs(first) - toEpochMs(second);
}

export function addMinutes(instant: string, minuteCount: number): string {
  return new Date(toEpochMs(instant) + minuteCount * MS_PER_MINUTE).toISOString();
}

export function countMinutesBetween(from: string, to: string): number {
  return Math.round(compareInstants(to, from) / MS_PER_MINUTE);
}

export function toLocalDate(instant: string, timeZone: string): string {
  return toLocalIsoString(instant, timeZone).slice(0, 10);
}

export function toLocalTime(instant: string, timeZone: string): string {
  return toLocalIsoString(instant, timeZone).slice(11, 16);
}

/** A time in a DST gap moves forward by the gap. A time that occurs twice means the first. */
export function toInstant(date: string, time: string, timeZone: string): string {
  return dayjs.tz(`${date}T${time}`, timeZone).toISOString();
}

/** A sort comparator for dates, months or times. It avoids the collation cost of localeCompare. */
export function compareDates(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Returns a negative number if `to` is before `from`. */
export function countDaysBetween(from: string, to: string): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
  return dayjs.utc(date).day();
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8));
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  return dayjs.utc(month).add(monthCount, 'month').format('YYYY-MM');
}

export function countMonthsBetween(fromMonth: string, toMonth: string): number {
  return dayjs.utc(toMonth).diff(dayjs.utc(fromMonth), 'month');
}

/** Returns the date of `day` in `month`, clamped to the last day of a short month. */
export function getDateInMonth(month: string, day: number): string {
  const firstDay = dayjs.utc(month);
  return firstDay.date(Math.min(day, firstDay.daysInMonth())).format(DATE_FORMAT);
}
