import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { useTranslation } from '@/i18n';

import { useConfirm } from '../overlays/DialogProvider';

/**
 * Asks before the screen is removed while `hasChanges` is true, whether by a button, a gesture or
 * Android's back button. Returns a function that disables the guard, to call before navigating.
 */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const [isLeaving, setIsLeaving] = useState(false);

  const disablePrevention = usePreventRemove(hasChanges && !isLeaving, async ({ repeat }) => {
    const shouldDiscard = await confirmAction({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
    });
    if (!shouldDiscard) return;
    setIsLeaving(true);
    repeat();
  });

  return () => {
    setIsLeaving(true);
    disablePrevention();
  };
}
