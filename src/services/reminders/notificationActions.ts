import { buildCompletionWrites } from '@/data/itemCompletion';
import { createBillPayment, getBillPeriod } from '@/domain/bills';
import { getMonth } from '@/domain/dates';
import { snoozeItem } from '@/domain/items';
import { buildOccurrence, isOpen } from '@/domain/occurrences';

import type { Account } from '../session/account';
import type { NotificationResponse, NotificationTarget } from './types';

/** Reports whether the item or bill of `target` has been completed, paid or deleted. */
export function isTargetResolved({ database }: Account, target: NotificationTarget): boolean {
  switch (target.kind) {
    case 'task':
    case 'appointment': {
      const item = database.getRecord('item', target.recordId);
      return !item || !isOpen(item);
    }
    case 'bill': {
      const bill = database.getRecord('bill', target.recordId);
      if (!bill || bill.deletedAt) return true;
      const payments = database.listRecords('billPayment');
      return getBillPeriod(bill, payments, getMonth(target.date), target.date).status === 'paid';
    }
    default:
      return false;
  }
}

/** Writes the edit that a notification's Done, Snooze or Paid button stands for. */
export function applyAction(
  account: Account,
  { action, target }: NotificationResponse,
  now: string,
  timeZone: string,
): void {
  if (!('recordId' in target) || isTargetResolved(account, target)) return;
  const { database, writer } = account;
  const { kind, recordId, date } = target;
  if (kind === 'bill') {
    writer.saveRecord('billPayment', createBillPayment(recordId, getMonth(date), now));
    return;
  }

  const item = database.getRecord('item', recordId);
  if (!item) return;
  // A repeat fires while an earlier occurrence is still open. The button means the one that fired.
  const { recurrence } = item;
  const isLaterOccurrence = recurrence && date > recurrence.occurrenceDate;
  const occurrence = isLaterOccurrence ? buildOccurrence(item, recurrence, date, timeZone) : item;
  const writes =
    action === 'done'
      ? buildCompletionWrites(database, occurrence, now, timeZone)
      : [snoozeItem(occurrence, now, timeZone)];
  writer.saveRecords('item', writes);
}
