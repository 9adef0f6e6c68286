import type { AgendaRecords } from '@/domain/agenda';
import { listUnpaidBillPeriods } from '@/domain/bills';
import { addDays, addMinutes, compareInstants, MINUTES_PER_DAY, toInstant } from '@/domain/dates';
import { isOpen, listOccurrences, getDueDate } from '@/domain/occurrences';
import { listOpenReceivables } from '@/domain/receivables';
import type { Item } from '@/generated/api';

import type { NotificationTarget } from './types';

/** When a record that has a date but no time reminds. */
const MORNING_REMINDER_TIME = '09:00';

const BILL_LEAD_DAYS = 3;

/** A reminder without its text, which is formatted only for those that get scheduled. */
export interface Reminder {
  target: Extract<NotificationTarget, { recordId: string }>;
  fireAt: string;
  name: string;
  dueDate: string;
  dueAt?: string | null;
  amountMinor?: number;
}

/** An inclusive range of local dates. */
interface DateRange {
  from: string;
  to: string;
  timeZone: string;
}

function getMorningBefore(date: string, dayCount: number, timeZone: string): string {
  return toInstant(addDays(date, -dayCount), MORNING_REMINDER_TIME, timeZone);
}

function listFireTimes(
  { dueAt }: Item,
  dueDate: string,
  leadMinutes: number,
  timeZone: string,
): string[] {
  const dueTime = dueAt ?? getMorningBefore(dueDate, 0, timeZone);
  const leadTime = dueAt
    ? addMinutes(dueAt, -leadMinutes)
    : getMorningBefore(dueDate, Math.floor(leadMinutes / MINUTES_PER_DAY), timeZone);
  // The due time always reminds too, because an edit or a snooze can leave the lead time in the past.
  return compareInstants(leadTime, dueTime) < 0 ? [leadTime, dueTime] : [dueTime];
}

function listItemReminders(item: Item, { from, to, timeZone }: DateRange): Reminder[] {
  if (!item.reminder || !isOpen(item)) return [];
  const { leadMinutes } = item.reminder;
  const kind = item.type === 'appointment' ? 'appointment' : 'task';
  const lastDueDate = leadMinutes > 0 ? addDays(to, Math.ceil(leadMinutes / MINUTES_PER_DAY)) : to;
  return listOccurrences(item, from, lastDueDate, timeZone).flatMap((occurrence) => {
    const dueDate = getDueDate(occurrence, timeZone);
    if (!dueDate) return [];
    const date = occurrence.recurrence?.occurrenceDate ?? dueDate;
    return listFireTimes(occurrence, dueDate, leadMinutes, timeZone).map((fireAt) => ({
      target: { kind, recordId: item.id, date },
      fireAt,
      name: item.title,
      dueDate,
      dueAt: occurrence.dueAt,
    }));
  });
}

function listBillReminders(records: AgendaRecords, { from, to, timeZone }: DateRange): Reminder[] {
  return listUnpaidBillPeriods(
    records.bills,
    records.billPayments,
    addDays(to, BILL_LEAD_DAYS),
    from,
  )
    .filter(({ dueDate }) => dueDate >= from)
    .flatMap(({ bill, dueDate }) =>
      [BILL_LEAD_DAYS, 0].map((leadDays) => ({
        target: { kind: 'bill', recordId: bill.id, date: dueDate },
        fireAt: getMorningBefore(dueDate, leadDays, timeZone),
        name: bill.name,
        dueDate,
        amountMinor: bill.amountMinor,
      })),
    );
}

function listReceivableReminders(
  records: AgendaRecords,
  { from, to, timeZone }: DateRange,
): Reminder[] {
  return listOpenReceivables(records.receivables, records.repayments).flatMap(
    ({ receivable: { id, personName, dueDate }, balanceMinor }) => {
      if (!dueDate || dueDate < from || dueDate > to) return [];
      return {
        target: { kind: 'receivable', recordId: id, date: dueDate },
        fireAt: getMorningBefore(dueDate, 0, timeZone),
        name: personName,
        dueDate,
        amountMinor: balanceMinor,
      };
    },
  );
}

/** Returns every reminder that fires within `range`, unsorted, and some that fire just outside it. */
export function listReminders(records: AgendaRecords, range: DateRange): Reminder[] {
  return [
    ...records.items.flatMap((item) => listItemReminders(item, range)),
    ...listBillReminders(records, range),
    ...listReceivableReminders(records, range),
  ];
}
