import { toEpochMs } from '@/domain/dates';
import { getCurrentOccurrence, isOpen, isPastDue } from '@/domain/occurrences';
import { getReceivableBalance } from '@/domain/receivables';
import type { CardWarning, Item, RecordChange } from '@/generated/api';
import { useNow, useRecord, useRecords, useTimeZone } from '@/services';

type Warning = CardWarning | 'pastTime' | 'pastDate' | 'alreadyListed' | 'exceedsBalance';

function isDuplicate(item: Item, other: Item): boolean {
  return (
    item.id !== other.id &&
    item.type === other.type &&
    isOpen(other) &&
    item.dueDate === other.dueDate &&
    (item.dueAt && toEpochMs(item.dueAt)) === (other.dueAt && toEpochMs(other.dueAt)) &&
    item.title.toLowerCase() === other.title.toLowerCase()
  );
}

/** Adds to the parser's `warnings` those that depend on the time and on other records. */
export function useCardWarnings(change: RecordChange, warnings: CardWarning[]): Warning[] {
  const { entity, operation, record } = change;
  const now = useNow();
  const timeZone = useTimeZone();
  const items = useRecords('item');
  const repayments = useRecords('repayment');
  const receivable = useRecord('receivable', entity === 'repayment' ? record.receivableId : null);

  if (entity === 'item' && isOpen(record)) {
    const isPast = isPastDue(getCurrentOccurrence(record, now, timeZone), now, timeZone);
    if (isPast) return [...warnings, record.dueAt ? 'pastTime' : 'pastDate'];
    const isListed = operation === 'create' && items.some((item) => isDuplicate(record, item));
    if (isListed) return [...warnings, 'alreadyListed'];
  }
  if (entity === 'repayment' && receivable) {
    const { balanceMinor } = getReceivableBalance(receivable, repayments);
    if (record.amountMinor > balanceMinor) return [...warnings, 'exceedsBalance'];
  }
  return warnings;
}
