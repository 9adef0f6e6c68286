import { useTranslation } from '@/i18n';
import type { FailureCode } from '@/services';

/** Describes the failures that any request can have. A feature handles its own codes first. */
export function useDescribeFailure(): (code: FailureCode) => string {
  const { t } = useTranslation('sync');
  return (code) => {
    switch (code) {
      case 'offline':
      case 'timeout':
      case 'rate_limited':
      case 'not_found':
        return t(`failures.${code}`);
      default:
        return t('failures.unknown');
    }
  };
}
