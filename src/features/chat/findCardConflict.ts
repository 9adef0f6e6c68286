import type { Tables } from '@/data/records';
import { getParentKey } from '@/features/changes';
import type { RecordChange } from '@/generated/api';
import { zMemoryEntry } from '@/generated/api/zod.gen';

import { rebaseChange } from './rebaseChange';

export type Conflict = 'recordDeleted' | 'parentMissing' | 'itemClosed' | 'memoryFull';

/** Returns why `change` cannot be saved. One of `pendingChanges` may still create its parent. */
export function findCardConflict(
  change: RecordChange,
  tables: Tables,
  pendingChanges: readonly RecordChange[] = [],
): Conflict | undefined {
  // A task outlives its goal.
  const parentKey = change.entity === 'item' ? undefined : getParentKey(change);
  if (parentKey && !pendingChanges.some(({ record }) => record.id === parentKey.id)) {
    const parent = tables[parentKey.entity].get(parentKey.id);
    if (!parent || parent.deletedAt) return 'parentMissing';
  }
  if (!change.previous) return undefined;

  const current = tables[change.entity].get(change.record.id);
  if (!current || current.deletedAt) return 'recordDeleted';
  if (change.entity === 'item') {
    const status = tables.item.get(current.id)?.status;
    if (status !== 'open' && status !== change.record.status) return 'itemClosed';
  }
  if (change.entity === 'memoryEntry') {
    if (!zMemoryEntry.safeParse(rebaseChange(change, tables).record).success) return 'memoryFull';
  }
  return undefined;
}
