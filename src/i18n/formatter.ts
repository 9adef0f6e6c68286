import dayjs from 'dayjs';
import 'dayjs/locale/id';

import {
  addDays,
  countDaysBetween,
  countMinutesBetween,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toLocalDate,
  toLocalTime,
} from '@/domain/dates';
import type { Repeat, Series } from '@/generated/api';

import { i18n, type Language } from './i18n';

const REFERENCE_SUNDAY = '2023-01-01';

/** Dates are 'YYYY-MM-DD', months 'YYYY-MM', times 'HH:mm' and instants ISO strings. */
export interface Formatter {
  language: Language;
  timeZone: string;
  today: string;
  /** "11 Jan". Dates outside the current year include the year. */
  formatDate: (date: string) => string;
  /** "Monday, 11 January" */
  formatLongDate: (date: string) => string;
  /** "Today", "Tomorrow", "Yesterday" or "Mon, 11 Jan" */
  formatDay: (date: string) => string;
  /** "Today", "Tomorrow", "Yesterday", "In 3 days" or "3 days ago" */
  formatRelativeDay: (date: string) => string;
  /** "Missed since 7 Jan" */
  formatMissedSince: (date: string) => string;
  /** "Monday" or "Mon". `weekday` is 0 for Sunday. */
  formatWeekday: (weekday: number, length?: 'long' | 'short') => string;
  /** "January 2027", "January" or "Jan" */
  formatMonth: (month: string, length?: keyof typeof MONTH_PATTERNS) => string;
  /** "07:30" in English, "07.30" in Indonesian */
  formatTime: (time: string) => string;
  /** The local time of `instant`. */
  formatInstantTime: (instant: string) => string;
  /** "Tomorrow, 10:00" */
  formatInstant: (instant: string) => string;
  /** "Just now" or "5 minutes ago"; after a day, as `formatInstant`. */
  formatTimeAgo: (instant: string, now: string) => string;
  /** "1 hour 30 minutes" or "2 days 3 hours" */
  formatDuration: (minuteCount: number) => string;
  /** "Every week", or "Every Friday" with `startDate` */
  formatRepeat: (repeat: Repeat, startDate?: string) => string;
  /** "Every Friday, 09:00" */
  formatSeries: (series: Series) => string;
}

const MONTH_PATTERNS = { withYear: 'MMMM YYYY', long: 'MMMM', short: 'MMM' };

export function createFormatter(language: Language, timeZone: string, today: string): Formatter {
  const t = i18n.getFixedT(language, 'common');
  const dayNames = new Map<string, string>([
    [addDays(today, -1), t('dates.yesterday')],
    [today, t('dates.today')],
    [addDays(today, 1), t('dates.tomorrow')],
  ]);

  function formatPattern(date: string, pattern: string): string {
    return dayjs(date).locale(language).format(pattern);
  }

  function formatWithOptionalYear(date: string, pattern: string): string {
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return formatPattern(date, isCurrentYear ? pattern : `${pattern} YYYY`);
  }

  function formatDate(date: string): string {
    return formatWithOptionalYear(date, 'D MMM');
  }

  function formatDay(date: string): string {
    return dayNames.get(date) ?? formatWithOptionalYear(date, 'ddd, D MMM');
  }

  function formatRelativeDay(date: string): string {
    const key = date > today ? 'dates.inDays' : 'dates.daysAgo';
    return dayNames.get(date) ?? t(key, { count: Math.abs(countDaysBetween(today, date)) });
  }

  function formatTime(time: string): string {
    return language === 'id' ? time.replace(':', '.') : time;
  }

  function formatInstantTime(instant: string): string {
    return formatTime(toLocalTime(instant, timeZone));
  }

  function formatInstant(instant: string): string {
    return `${formatDay(toLocalDate(instant, timeZone))}, ${formatInstantTime(instant)}`;
  }

  function formatDuration(minuteCount: number): string {
    if (minuteCount < MINUTES_PER_HOUR) return t('durations.minutes', { count: minuteCount });
    const dayCount = Math.floor(minuteCount / MINUTES_PER_DAY);
    const units = [
      ['days', dayCount],
      ['hours', Math.floor((minuteCount % MINUTES_PER_DAY) / MINUTES_PER_HOUR)],
      ['minutes', dayCount > 0 ? 0 : minuteCount % MINUTES_PER_HOUR],
    ] as const;
    return units
      .filter(([, count]) => count > 0)
      .map(([unit, count]) => t(`durations.${unit}`, { count }))
      .join(' ');
  }

  function formatTimeAgo(instant: string, now: string): string {
    const minuteCount = countMinutesBetween(instant, now);
    if (minuteCount < 1) return t('dates.justNow');
    if (minuteCount >= MINUTES_PER_DAY) return formatInstant(instant);
    const remainder = minuteCount < MINUTES_PER_HOUR ? 0 : minuteCount % MINUTES_PER_HOUR;
    return t('dates.ago', { duration: formatDuration(minuteCount - remainder) });
  }

  function formatRepeat(repeat: Repeat, startDate?: string): string {
    if (!startDate) return t(`repeat.${repeat}`);
    switch (repeat) {
      case 'weekly':
        return t('repeat.weeklyOn', { weekday: formatPattern(startDate, 'dddd') });
      case 'monthly':
        return t('repeat.monthlyOn', { day: formatPattern(startDate, 'D') });
      case 'yearly':
        return t('repeat.yearlyOn', { date: formatPattern(startDate, 'D MMMM') });
      default:
        return t(`repeat.${repeat}`);
    }
  }

  return {
    language,
    timeZone,
    today,
    formatDate,
    formatLongDate: (date) => formatWithOptionalYear(date, 'dddd, D MMMM'),
    formatDay,
    formatRelativeDay,
    formatMissedSince: (date) => t('dates.missedSince', { date: formatDate(date) }),
    formatWeekday: (weekday, length = 'long') =>
      formatPattern(addDays(REFERENCE_SUNDAY, weekday), length === 'long' ? 'dddd' : 'ddd'),
    formatMonth: (month, length = 'withYear') => formatPattern(month, MONTH_PATTERNS[length]),
    formatTime,
    formatInstantTime,
    formatInstant,
    formatTimeAgo,
    formatDuration,
    formatRepeat,
    formatSeries: ({ repeat, startDate, startTime }) =>
      formatRepeat(repeat, startDate) + (startTime ? `, ${formatTime(startTime)}` : ''),
  };
}
