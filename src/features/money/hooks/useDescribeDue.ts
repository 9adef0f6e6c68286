import type { ColorName } from '@/design-system';
import { getDueWindowEnd } from '@/domain/bills';
import { countDaysBetween } from '@/domain/dates';
import { useFormat, useTranslation } from '@/i18n';

const MAX_COUNTDOWN_DAYS = 31;

interface DueDescription {
  text: string;
  color: ColorName;
}

/** Returns a function that describes the due date of an unpaid amount. */
export function useDescribeDue(): (dueDate: string) => DueDescription {
  const { t } = useTranslation('money');
  const { today, formatDate } = useFormat();
  return (dueDate) => {
    const count = countDaysBetween(today, dueDate);
    if (count < 0) return { text: t('due.overdue', { count: -count }), color: 'danger' };
    const color = dueDate <= getDueWindowEnd(today) ? 'warning' : 'textSecondary';
    if (count === 0) return { text: t('due.today'), color };
    if (count === 1) return { text: t('due.tomorrow'), color };
    if (count <= MAX_COUNTDOWN_DAYS) return { text: t('due.inDays', { count }), color };
    return { text: t('due.onDate', { date: formatDate(dueDate) }), color };
  };
}
