import { hasMissedOccurrences } from '@/domain/occurrences';
import { getSchedule } from '@/domain/schedule';
import type { Item } from '@/generated/api';
import { useFormat } from '@/i18n';
import { useNow } from '@/services';

interface ScheduleOptions {
  isDayHidden?: boolean;
  /** For a card's or a proposal's copy of an item, which stays open after the item is done. */
  isCopy?: boolean;
}

type DescribeSchedule = (item: Item, options?: ScheduleOptions) => string;

/** The result reads "Tomorrow, 10:00–11:00 · Every Tuesday", and is empty with no date. */
export function useDescribeSchedule(): DescribeSchedule {
  const { formatDay, formatMissedSince, formatRepeat, formatSeries, formatTime, timeZone, today } =
    useFormat();
  const now = useNow();
  return (item, options) => {
    const { date, time, endTime, repeat } = getSchedule(item, now, timeZone);
    // One row stands for every missed occurrence, today's included, and one tick completes them.
    if (
      !options?.isCopy &&
      date &&
      item.recurrence &&
      hasMissedOccurrences(item, today, timeZone)
    ) {
      return `${formatMissedSince(date)} · ${formatSeries(item.recurrence.series)}`;
    }
    const dayText = date && !options?.isDayHidden && formatDay(date);
    const timeText = [time, endTime].flatMap((value) => (value ? formatTime(value) : [])).join('–');
    const dueText = [dayText, timeText].filter(Boolean).join(', ');
    const repeatText = item.recurrence && formatRepeat(repeat, item.recurrence.series.startDate);
    return [dueText, repeatText].filter(Boolean).join(' · ');
  };
}
