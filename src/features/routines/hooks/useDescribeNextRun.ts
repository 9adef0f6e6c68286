import { findNextSeriesDate } from '@/domain/series';
import type { Routine } from '@/generated/api';
import { useFormat, useTranslation } from '@/i18n';
import { useNow } from '@/services';

export function useDescribeNextRun(): (routine: Routine) => string {
  const { t } = useTranslation('routines');
  const { formatDay, formatTime, timeZone } = useFormat();
  const now = useNow();
  return ({ enabled, schedule }) => {
    const date = findNextSeriesDate(schedule, now, timeZone);
    if (!enabled || !date || !schedule.startTime) return t('paused');
    return t('nextRun', { day: formatDay(date), time: formatTime(schedule.startTime) });
  };
}
