import { getSchedule } from '@/domain/schedule';
import type { Item } from '@/generated/api';
import { useFormat } from '@/i18n';
import { useNow } from '@/services';

type DescribeSchedule = (item: Item, options?: { isDayHidden?: boolean }) => string;

/** The result reads "Tomorrow, 10:00–11:00 · Every Tuesday", and is empty with no date. */
export function useDescribeSchedule(): DescribeSchedule {
  const { formatDay, formatRepeat, formatTime, timeZone } = useFormat();
  const now = useNow();
  return (item, options) => {
    const { date, time, endTime, repeat } = getSchedule(item, now, timeZone);
    const dayText = date && !options?.isDayHidden && formatDay(date);
    const timeText = [time, endTime].flatMap((value) => (value ? formatTime(value) : [])).join('–');
    const dueText = [dayText, timeText].filter(Boolean).join(', ');
    const repeatText = item.recurrence && formatRepeat(repeat, item.recurrence.series.startDate);
    return [dueText, repeatText].filter(Boolean).join(' · ');
  };
}
