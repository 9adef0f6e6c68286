import { useConfirm } from '@/components';
import { useTranslation } from '@/i18n';
import { useAccount, useServices } from '@/services';

/** Returns a function that asks first, and says so if unsynced edits would be lost. */
export function useSignOut(): () => void {
  const { t } = useTranslation('auth');
  const { session } = useServices();
  const account = useAccount();
  const confirmAction = useConfirm();

  async function confirmAndSignOut(): Promise<void> {
    const count = account.database.store.getState().pendingMutations.length;
    const isConfirmed = await confirmAction({
      title: t('signOutTitle'),
      message: count > 0 ? t('signOutUnsynced', { count }) : t('signOutMessage'),
      confirmLabel: t('signOut'),
      isDestructive: count > 0,
    });
    if (isConfirmed) await session.signOut(account);
  }

  return () => void confirmAndSignOut();
}
