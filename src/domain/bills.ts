import { v5 as uuidV5 } from 'uuid';

import type { Bill, BillPayment } from '@/generated/api';

import {
  addDays,
  addMonths,
  compareDates,
  countMonthsBetween,
  getDateInMonth,
  getMonth,
} from './dates';

const DUE_WINDOW_DAYS = 3;
/** Bounds the work for a bill whose startMonth is far in the past. */
const MAX_BILL_MONTHS = 120;

/** `due` is today or within the next 3 days. */
export type BillStatus = 'paid' | 'overdue' | 'due' | 'upcoming';

/** One month of a bill. */
export interface BillPeriod {
  bill: Bill;
  month: string;
  dueDate: string;
  status: BillStatus;
}

/** Returns the last date on which a bill counts as due. */
export function getDueWindowEnd(today: string): string {
  return addDays(today, DUE_WINDOW_DAYS);
}

/** Returns the first month whose due date is not past, so that a new bill is never overdue. */
export function getBillStartMonth(dueDay: number, today: string): string {
  const month = getMonth(today);
  return getDateInMonth(month, dueDay) >= today ? month : addMonths(month, 1);
}

/** The id is derived, so that two devices that pay the same month create the same record. */
export function getBillPaymentId(billId: string, month: string): string {
  return uuidV5(month, billId);
}

export function createBillPayment(billId: string, month: string, now: string): BillPayment {
  return { id: getBillPaymentId(billId, month), billId, month, createdAt: now, deletedAt: null };
}

function getUnpaidStatus(dueDate: string, today: string): BillStatus {
  if (dueDate < today) return 'overdue';
  return dueDate <= getDueWindowEnd(today) ? 'due' : 'upcoming';
}

export function getBillPeriod(
  bill: Bill,
  payments: readonly BillPayment[],
  month: string,
  today: string,
): BillPeriod {
  const dueDate = getDateInMonth(month, bill.dueDay);
  const isPaid = payments.some(
    (payment) => payment.billId === bill.id && payment.month === month && !payment.deletedAt,
  );
  return { bill, month, dueDate, status: isPaid ? 'paid' : getUnpaidStatus(dueDate, today) };
}

/** Returns the periods of `bill` from its startMonth to `lastMonth`, oldest first. */
export function listBillPeriods(
  bill: Bill,
  payments: readonly BillPayment[],
  lastMonth: string,
  today: string,
): BillPeriod[] {
  const ownPayments = payments.filter((payment) => payment.billId === bill.id);
  const length = Math.min(countMonthsBetween(bill.startMonth, lastMonth) + 1, MAX_BILL_MONTHS);
  return Array.from({ length }, (_, index) =>
    getBillPeriod(bill, ownPayments, addMonths(lastMonth, index + 1 - length), today),
  );
}

/** Returns the unpaid periods due on or before `lastDate`, sorted by due date. */
export function listUnpaidBillPeriods(
  bills: readonly Bill[],
  payments: readonly BillPayment[],
  lastDate: string,
  today: string,
): BillPeriod[] {
  return bills
    .filter((bill) => !bill.deletedAt)
    .flatMap((bill) => listBillPeriods(bill, payments, getMonth(lastDate), today))
    .filter(({ status, dueDate }) => status !== 'paid' && dueDate <= lastDate)
    .sort((a, b) => compareDates(a.dueDate, b.dueDate));
}

/**
 * Returns the period that the paid toggle shows and changes: the oldest unpaid one, else the
 * latest. Next month counts once it is due within 3 days.
 */
export function getCurrentBillPeriod(
  bill: Bill,
  payments: readonly BillPayment[],
  today: string,
): BillPeriod {
  const nextMonth = addMonths(getMonth(today), 1);
  const isNextMonthDue = getDateInMonth(nextMonth, bill.dueDay) <= getDueWindowEnd(today);
  const lastMonth = isNextMonthDue ? nextMonth : getMonth(today);
  const periods = listBillPeriods(bill, payments, lastMonth, today);
  return (
    periods.find(({ status }) => status !== 'paid') ??
    periods.at(-1) ??
    getBillPeriod(bill, payments, bill.startMonth, today)
  );
}
