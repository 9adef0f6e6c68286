import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { DatabaseState } from '@/data/LocalDatabase';
import { listLiveRecords, type RecordOf } from '@/data/records';
import type { Entity, Profile } from '@/generated/api';

import { useAccount } from './contexts';
import { runAfterPaint, type Cancel } from './runAfterPaint';

export function useDatabaseState<Value>(selector: (state: DatabaseState) => Value): Value {
  return useStore(useAccount().database.store, selector);
}

/** The records that are not deleted, in no particular order. A monthly entity needs `useMonths`. */
export function useRecords<E extends Entity>(entity: E): readonly RecordOf<E>[] {
  return useDatabaseState(({ tables }) => listLiveRecords<E>(tables[entity]));
}

/** Like `useRecords`, for a view that is slow to derive: it follows an edit after the next paint. */
export function useDeferredRecords<E extends Entity>(entity: E): readonly RecordOf<E>[] {
  const { store } = useAccount().database;
  const [table, setTable] = useState(() => store.getState().tables[entity]);

  // `useRecords` would also render the view in the frame of the edit.
  useEffect(() => {
    const scheduleUpdate = (): Cancel =>
      runAfterPaint(() => setTable(store.getState().tables[entity]));
    let cancelUpdate = scheduleUpdate();
    const unsubscribe = store.subscribe(({ tables }, previous) => {
      if (tables[entity] === previous.tables[entity]) return;
      cancelUpdate();
      cancelUpdate = scheduleUpdate();
    });
    return () => {
      unsubscribe();
      cancelUpdate();
    };
  }, [store, entity]);

  return listLiveRecords<E>(table);
}

/** The record with `id`, or undefined if it is missing or deleted. */
export function useRecord<E extends Entity>(
  entity: E,
  id: string | null | undefined,
): RecordOf<E> | undefined {
  const record = useDatabaseState(({ tables }) => (id ? tables[entity].get(id) : undefined));
  return record?.deletedAt ? undefined : record;
}

export function useProfile(): Profile {
  const profile = useRecord('profile', useAccount().session.userId);
  if (!profile)
    throw new Error('useProfile was called before the first sync delivered the profile');
  return profile;
}

/** True while the server cannot be reached. */
export function useIsOffline(): boolean {
  return useStore(useAccount().sync.store, ({ failure }) => failure !== null);
}
