import type { AnyRecord } from '@/data/records';
import type { RecordChange, RecordKey } from '@/generated/api';
import { useDatabaseState } from '@/services';

/** The record that the changed record belongs to, such as the savings goal of a deposit. */
export function getParentKey({ entity, record }: RecordChange): RecordKey | undefined {
  switch (entity) {
    case 'item':
      return record.goalId ? { entity: 'goal', id: record.goalId } : undefined;
    case 'savingsDeposit':
      return { entity: 'savingsGoal', id: record.savingsGoalId };
    case 'billPayment':
      return { entity: 'bill', id: record.billId };
    case 'repayment':
      return { entity: 'receivable', id: record.receivableId };
    default:
      return undefined;
  }
}

/** The parent is a stored record, or one that a change in `relatedChanges` will create. */
export function useParentRecord(
  change: RecordChange,
  relatedChanges: readonly RecordChange[] = [],
): AnyRecord | undefined {
  const key = getParentKey(change);
  const stored = useDatabaseState(({ tables }) => key && tables[key.entity].get(key.id));
  return stored ?? relatedChanges.find(({ record }) => record.id === key?.id)?.record;
}
