import type { DatabaseState } from '@/data/LocalDatabase';
import { listChangedFields } from '@/data/mutations';
import { getParentKey } from '@/features/changes';
import type { RecordChange } from '@/generated/api';

export type Conflict = 'edited' | 'deleted' | 'parentDeleted';

/** Predicts why the server would refuse `change` with `proposal_outdated`. */
export function findProposalConflict(
  change: RecordChange,
  tables: DatabaseState['tables'],
): Conflict | null {
  const { entity, record, previous, fields } = change;
  const current = tables[entity].get(record.id);
  if (previous && current) {
    if (current.deletedAt) return 'deleted';
    const editedFields = listChangedFields(entity, previous, current);
    if (editedFields.some((field) => fields.includes(field))) return 'edited';
  }

  // An update may keep a deleted parent, because a task outlives its goal.
  const parentKey = !previous || fields.includes('goalId') ? getParentKey(change) : undefined;
  return parentKey && tables[parentKey.entity].get(parentKey.id)?.deletedAt
    ? 'parentDeleted'
    : null;
}
