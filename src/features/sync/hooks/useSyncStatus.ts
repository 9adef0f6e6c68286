import { useStore } from 'zustand';

import { useAccount, useDatabaseState } from '@/services';

export type SyncStatus = 'synced' | 'offline' | 'serverProblem' | 'storageFull' | 'rejected';

export function useSyncStatus(): SyncStatus {
  const failure = useStore(useAccount().sync.store, (state) => state.failure);
  const hasWriteFailed = useDatabaseState((state) => state.hasWriteFailed);
  const hasRejections = useDatabaseState((state) => state.rejectedMutations.length > 0);

  if (hasWriteFailed) return 'storageFull';
  if (hasRejections) return 'rejected';
  if (failure === 'offline' || failure === 'timeout') return 'offline';
  return failure ? 'serverProblem' : 'synced';
}
