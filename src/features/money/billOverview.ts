import {
  getCurrentBillPeriod,
  getDueWindowEnd,
  listBillPeriods,
  type BillPeriod,
} from '@/domain/bills';
import { compareDates, getMonth } from '@/domain/dates';
import { sumAmounts } from '@/domain/money';
import type { Bill, BillPayment } from '@/generated/api';

interface BillOverview {
  /** Sorted by due date. Each bill has at least one. */
  periods: BillPeriod[];
  /** The amount and the counts cover this month and unpaid earlier months. */
  unpaidMinor: number;
  paidCount: number;
  totalCount: number;
}

export function sumBillAmounts(periods: readonly BillPeriod[]): number {
  return sumAmounts(periods.map(({ bill }) => bill.amountMinor));
}

/** Returns this month's period, overdue ones, and next month's once it is in the due window. */
function listVisiblePeriods(
  bill: Bill,
  payments: readonly BillPayment[],
  today: string,
): BillPeriod[] {
  const currentMonth = getMonth(today);
  const windowEnd = getDueWindowEnd(today);
  const periods = listBillPeriods(bill, payments, getMonth(windowEnd), today).filter(
    ({ month, dueDate, status }) =>
      month < currentMonth ? status !== 'paid' : month === currentMonth || dueDate <= windowEnd,
  );
  return periods.length > 0 ? periods : [getCurrentBillPeriod(bill, payments, today)];
}

export function buildBillOverview(
  bills: readonly Bill[],
  payments: readonly BillPayment[],
  today: string,
): BillOverview {
  const periods = bills
    .flatMap((bill) => listVisiblePeriods(bill, payments, today))
    .sort((a, b) => compareDates(a.dueDate, b.dueDate));
  const countedPeriods = periods.filter(({ month }) => month <= getMonth(today));
  const unpaidPeriods = countedPeriods.filter(({ status }) => status !== 'paid');
  return {
    periods,
    unpaidMinor: sumBillAmounts(unpaidPeriods),
    paidCount: countedPeriods.length - unpaidPeriods.length,
    totalCount: countedPeriods.length,
  };
}
