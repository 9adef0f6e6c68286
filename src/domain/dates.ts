/**
 * Dates are 'YYYY-MM-DD', months 'YYYY-MM' and times 'HH:mm'; these compare correctly as strings.
 * Instants are ISO strings with any offset and fraction; compare them with `compareInstants`.
 */
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(timezone);

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;
export const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;
const DAYS_PER_WEEK = 7;
const DATE_FORMAT = 'YYYY-MM-DD';

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

/** Sorts after every date. */
export const NO_DATE_SORT_KEY = '9999-99-99';

function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}

// Lists convert thousands of instants at once and Intl is slow on Hermes, so both the UTC offset
// and the date string are cached by day since the epoch.
const getDayOffsetLookup = memoize((timeZone: string) => {
  const readOffset = memoize((dayIndex: number) =>
    dayjs.tz(dayIndex * MS_PER_DAY, timeZone).utcOffset(),
  );
  // No zone changes its offset twice in a week, so most days need no Intl call of their own.
  return (dayIndex: number): number => {
    const weekStart = Math.floor(dayIndex / DAYS_PER_WEEK) * DAYS_PER_WEEK;
    const offset = readOffset(weekStart);
    return offset === readOffset(weekStart + DAYS_PER_WEEK) ? offset : readOffset(dayIndex);
  };
});
const formatDayIndex = memoize((dayIndex: number) =>
  dayjs.utc(dayIndex * MS_PER_DAY).format(DATE_FORMAT),
);
const countDaysInMonth = memoize((month: string) => dayjs.utc(month).daysInMonth());

/** Returns the milliseconds since the epoch on the wall clock of `timeZone`. */
function toLocalMs(instant: string, timeZone: string): number {
  const epochMs = toEpochMs(instant);
  const dayIndex = Math.floor(epochMs / MS_PER_DAY);
  const getDayOffset = getDayOffsetLookup(timeZone);
  const hasTransition = getDayOffset(dayIndex) !== getDayOffset(dayIndex + 1);
  const offset = hasTransition ? dayjs.tz(epochMs, timeZone).utcOffset() : getDayOffset(dayIndex);
  return epochMs + offset * MS_PER_MINUTE;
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
  return formatDayIndex(Math.floor(toLocalMs(instant, timeZone) / MS_PER_DAY));
}

export function toLocalTime(instant: string, timeZone: string): string {
  return new Date(toLocalMs(instant, timeZone)).toISOString().slice(11, 16);
}

/** A time in a DST gap moves forward by the gap. A time that occurs twice means the first. */
export function toInstant(date: string, time: string, timeZone: string): string {
  const localMs = Date.parse(`${date}T${time}Z`);
  const dayIndex = Math.floor(localMs / MS_PER_DAY);
  const getDayOffset = getDayOffsetLookup(timeZone);
  const offset = getDayOffset(dayIndex - 1);
  const hasTransition = offset !== getDayOffset(dayIndex + 2);
  return hasTransition
    ? dayjs.tz(`${date}T${time}`, timeZone).toISOString()
    : new Date(localMs - offset * MS_PER_MINUTE).toISOString();
}

/** A sort comparator for dates, months or times. It avoids the collation cost of localeCompare. */
export function compareDates(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function addDays(date: string, dayCount: number): string {
  return formatDayIndex(Date.parse(date) / MS_PER_DAY + dayCount);
}

/** Returns a negative number if `to` is before `from`. */
export function countDaysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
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
  const firstDay = new Date(`${month}-01`);
  const epochMs = firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(formatDayIndex(epochMs / MS_PER_DAY));
}

function getMonthIndex(month: string): number {
  return Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7));
}

export function countMonthsBetween(fromMonth: string, toMonth: string): number {
  return getMonthIndex(toMonth) - getMonthIndex(fromMonth);
}

/** Returns the date of `day` in `month`, clamped to the last day of a short month. */
export function getDateInMonth(month: string, day: number): string {
  return addDays(`${month}-01`, Math.min(day, countDaysInMonth(month)) - 1);
}

/** Keeps the day of the month, clamped as in `getDateInMonth`. */
export function addMonthsToDate(date: string, monthCount: number): string {
  return getDateInMonth(addMonths(getMonth(date), monthCount), getDayOfMonth(date));
}
