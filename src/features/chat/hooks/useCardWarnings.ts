import { getCurrentOccurrence, isOpen, isPastDue } from '@/domain/occurrences';
import { getReceivableBalance } from '@/domain/receivables';
import type { CardWarning, RecordChange } from '@/generated/api';
import { useNow, useRecord, useRecords, useTimeZone } from '@/services';

type Warning = CardWarning | 'pastTime' | 'pastDate' | 'exceedsBalance';

/** Adds to the parser's `warnings` those that depend on the time and on other records. */
export function useCardWarnings(change: RecordChange, warnings: CardWarning[]): Warning[] {
  const { entity, record } = change;
  const now = useNow();
  const timeZone = useTimeZone();
  const repayments = useRecords('repayment');
  const receivable = useRecord('receivable', entity === 'repayment' ? record.receivableId : null);

  if (entity === 'item' && isOpen(record)) {
    const isPast = isPastDue(getCurrentOccurrence(record, now, timeZone), now, timeZone);
    if (isPast) return [...warnings, record.dueAt ? 'pastTime' : 'pastDate'];
  }
  if (entity === 'repayment' && receivable) {
    const { balanceMinor } = getReceivableBalance(receivable, repayments);
    if (record.amountMinor > balanceMinor) return [...warnings, 'exceedsBalance'];
  }
  return warnings;
}
