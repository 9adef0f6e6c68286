import type { Series } from '@/generated/api';
import { useFormat } from '@/i18n';

/** The returned function gives text such as "Every Friday · 09:00". */
export function useDescribeSeries(): (series: Series) => string {
  const { formatRepeat, formatTime } = useFormat();
  return ({ repeat, startDate, startTime }) =>
    [formatRepeat(repeat, startDate), startTime && formatTime(startTime)]
      .filter(Boolean)
      .join(' · ');
}
