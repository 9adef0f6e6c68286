import { useState } from 'react';

import { useConfirm, useToast } from '@/components';
import { useDescribeFailure } from '@/features/sync';
import type { ConnectedClient } from '@/generated/api';
import { useTranslation } from '@/i18n';
import { getFailureCode, useAccount } from '@/services';

interface Revocation {
  isRevoking: boolean;
  revokeClient(): Promise<void>;
}

/** Revoking is never queued, so that the list never hides a client that still has access. */
export function useRevokeClient({ id, name }: ConnectedClient): Revocation {
  const { t } = useTranslation('connections');
  const describeFailure = useDescribeFailure();
  const confirmAction = useConfirm();
  const { showToast } = useToast();
  const { api, sync } = useAccount();
  const [isRevoking, setIsRevoking] = useState(false);

  async function revokeClient(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('revoke.title', { name }),
      message: t('revoke.message'),
      confirmLabel: t('revoke.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsRevoking(true);
    try {
      await api.revokeConnection({ path: { id } });
      await sync.synchronize();
      showToast({ message: t('revoke.done', { name }) });
    } catch (error) {
      const reason = describeFailure(getFailureCode(error));
      showToast({ message: t('revoke.failed', { reason }), isError: true });
    }
    setIsRevoking(false);
  }

  return { isRevoking, revokeClient };
}
