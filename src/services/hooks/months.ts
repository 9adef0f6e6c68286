import { useEffect, useState } from 'react';

import type { MonthlyEntity } from '@/data/partitions';

import { useAccount } from './contexts';
import { useDatabaseState } from './records';

export interface MonthsState {
  status: 'loading' | 'failed' | 'ready';
  retry(): void;
}

/** The cached months of `entity` that `useRecords` does not hold yet, newest first. */
export function useUnloadedMonths(entity: MonthlyEntity): readonly string[] {
  return useDatabaseState((state) => state.unloadedMonths[entity]);
}

/** Loads `months` of `entity` from the cache, or every month if `months` is 'all'. */
export function useMonths(entity: MonthlyEntity, months: readonly string[] | 'all'): MonthsState {
  const { database } = useAccount();
  const [failedMonth, setFailedMonth] = useState<string>();
  const nextMonth = useUnloadedMonths(entity).find(
    (month) => months === 'all' || months.includes(month),
  );
  const hasFailed = nextMonth !== undefined && nextMonth === failedMonth;

  useEffect(() => {
    if (!nextMonth || hasFailed) return;
    database.loadMonths(entity, [nextMonth]).catch(() => setFailedMonth(nextMonth));
  }, [database, entity, nextMonth, hasFailed]);

  const pendingStatus = hasFailed ? 'failed' : 'loading';
  return { status: nextMonth ? pendingStatus : 'ready', retry: () => setFailedMonth(undefined) };
}
