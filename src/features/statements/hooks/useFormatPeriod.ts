import type { Statement } from '@/generated/api';
import { useFormat } from '@/i18n';

/** Returns a function that formats a statement's date range, or null if it has no rows. */
export function useFormatPeriod(): (statement: Statement) => string | null {
  const { formatDate } = useFormat();
  return ({ startDate, endDate }) => {
    if (!startDate || !endDate) return null;
    return startDate === endDate
      ? formatDate(endDate)
      : `${formatDate(startDate)} – ${formatDate(endDate)}`;
  };
}
