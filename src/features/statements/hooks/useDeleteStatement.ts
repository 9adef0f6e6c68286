import { useToast } from '@/components';
import { useDescribeFailure } from '@/features/sync';
import type { Statement } from '@/generated/api';
import { useTranslation } from '@/i18n';
import { getFailureCode, useAccount } from '@/services';

import { PROCESSING_TIMEOUT_MS } from '../limits';

/** Returns a function that deletes a statement and its transactions, and reports it in a toast. */
export function useDeleteStatement(): (statement: Statement) => Promise<void> {
  const { t } = useTranslation('statements');
  const { api, sync } = useAccount();
  const { showToast } = useToast();
  const describeFailure = useDescribeFailure();
  return async ({ id, status }) => {
    const message = t(status === 'imported' ? 'history.undone' : 'history.removed');
    try {
      await api.deleteStatement({ path: { id }, timeout: PROCESSING_TIMEOUT_MS });
      await sync.synchronize();
      showToast({ message });
    } catch (error) {
      showToast({ message: describeFailure(getFailureCode(error)), isError: true });
    }
  };
}
