import { useEffect, useEffectEvent } from 'react';

import { useToast } from '@/components';
import type { DatabaseState } from '@/data/LocalDatabase';
import { useTranslation } from '@/i18n';
import { useAccount } from '@/services';

import { getRecordName } from '../getRecordName';

/** Announces a rejected edit or a failed write on whichever screen is open. */
export function SyncAlerts(): null {
  const { t } = useTranslation('sync');
  const { database } = useAccount();
  const { showToast } = useToast();

  const announceProblems = useEffectEvent((state: DatabaseState, previous: DatabaseState) => {
    const rejection = state.rejectedMutations[previous.rejectedMutations.length];
    if (rejection) {
      const name = getRecordName(rejection.record) ?? t('unnamedEdit');
      showToast({ message: t('rejectedEdit', { name }), isError: true });
    } else if (state.hasWriteFailed && !previous.hasWriteFailed) {
      showToast({ message: t('storageFull.title'), isError: true });
    }
  });
  useEffect(
    () => database.store.subscribe((state, previous) => announceProblems(state, previous)),
    [database],
  );
  return null;
}
