import type { RecordChange } from '@/generated/api';

type EntityAndRecord<Change = RecordChange> = Change extends RecordChange
  ? Pick<Change, 'entity' | 'record'>
  : never;

/** The route that shows a record. A deposit, payment or repayment is shown by its parent. */
export function getRecordHref({ entity, record }: EntityAndRecord): string {
  switch (entity) {
    case 'item':
    case 'routine':
      return `/edit/${entity}?id=${record.id}`;
    case 'memoryEntry':
      return `/edit/memory?id=${record.id}`;
    case 'transaction':
      return `/edit/transaction?id=${record.id}&date=${record.date}`;
    case 'goal':
    case 'bill':
    case 'receivable':
      return `/${entity}/${record.id}`;
    case 'savingsGoal':
      return `/savings/${record.id}`;
    case 'savingsDeposit':
      return `/savings/${record.savingsGoalId}`;
    case 'billPayment':
      return `/bill/${record.billId}`;
    case 'repayment':
      return `/receivable/${record.receivableId}`;
  }
}
