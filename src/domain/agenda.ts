import type { Bill, BillPayment, Goal, Item, Receivable, Repayment } from '@/generated/api';

import { getDueWindowEnd, listUnpaidBillPeriods, type BillPeriod } from './bills';
import { addDays, compareDates, NO_DATE_SORT_KEY, toLocalDate } from './dates';
import { getDueDate, isOpen, listOccurrences, localizeItem, sortByDue } from './occurrences';
import { listOpenReceivables, type ReceivableBalance } from './receivables';

const GOAL_WINDOW_DAYS = 7;

export interface AgendaRecords {
  items: readonly Item[];
  bills: readonly Bill[];
  billPayments: readonly BillPayment[];
  receivables: readonly Receivable[];
  repayments: readonly Repayment[];
  goals: readonly Goal[];
}

interface AgendaTasks {
  /** Open and due before the date. */
  overdueTasks: Item[];
  /** Open and due on the date, also when the time has passed. */
  dueTasks: Item[];
  /** Due on or before the date, and completed on it. */
  doneTasks: Item[];
}

/** What needs attention on one date. Its items are localized, and a dated grocery is a task. */
export interface Agenda extends AgendaTasks {
  doneCount: number;
  totalCount: number;
  appointments: Item[];
  /** Overdue, or due within 3 days. */
  bills: BillPeriod[];
  /** Due on or before the date. */
  receivables: ReceivableBalance[];
  /** Active, with a deadline within 7 days. */
  goals: Goal[];
}

function groupTasks(items: readonly Item[], date: string, timeZone: string): AgendaTasks {
  // In any offset, an instant on `date` sorts after this. Older ones need no zone conversion.
  const earliestCompletion = addDays(date, -2);
  const tasks = items.filter((item) => {
    if (item.type === 'appointment' || item.deletedAt) return false;
    const isDoneOnDate =
      item.status === 'done' &&
      item.completedAt &&
      item.completedAt > earliestCompletion &&
      toLocalDate(item.completedAt, timeZone) === date;
    return (
      (isOpen(item) || isDoneOnDate) && (getDueDate(item, timeZone) ?? NO_DATE_SORT_KEY) <= date
    );
  });
  const groups: AgendaTasks = { overdueTasks: [], dueTasks: [], doneTasks: [] };
  for (const task of sortByDue(tasks, timeZone)) {
    const openGroup = getDueDate(task, timeZone) === date ? groups.dueTasks : groups.overdueTasks;
    (isOpen(task) ? openGroup : groups.doneTasks).push(localizeItem(task, timeZone));
  }
  return groups;
}

function listGoalsNearDeadline(goals: readonly Goal[], date: string): Goal[] {
  const lastDate = addDays(date, GOAL_WINDOW_DAYS);
  const getDeadline = (goal: Goal): string => goal.deadline ?? NO_DATE_SORT_KEY;
  return goals
    .filter((goal) => goal.status === 'active' && !goal.deletedAt)
    .filter((goal) => getDeadline(goal) >= date && getDeadline(goal) <= lastDate)
    .sort((a, b) => compareDates(getDeadline(a), getDeadline(b)));
}

/** Returns the occurrences of the open appointments between `from` and `to`, inclusive, in order. */
export function listAppointments(
  items: readonly Item[],
  from: string,
  to: string,
  timeZone: string,
): Item[] {
  const occurrences = items
    .filter((item) => item.type === 'appointment' && isOpen(item))
    .flatMap((item) => listOccurrences(item, from, to, timeZone));
  return sortByDue(occurrences, timeZone);
}

export function buildAgenda(records: AgendaRecords, date: string, timeZone: string): Agenda {
  const tasks = groupTasks(records.items, date, timeZone);
  return {
    ...tasks,
    doneCount: tasks.doneTasks.length,
    totalCount: tasks.overdueTasks.length + tasks.dueTasks.length + tasks.doneTasks.length,
    appointments: listAppointments(records.items, date, date, timeZone),
    bills: listUnpaidBillPeriods(records.bills, records.billPayments, getDueWindowEnd(date), date),
    receivables: listOpenReceivables(records.receivables, records.repayments).filter(
      ({ receivable }) => receivable.dueDate !== null && receivable.dueDate <= date,
    ),
    goals: listGoalsNearDeadline(records.goals, date),
  };
}

/** Reports whether nothing is left to do. Done tasks do not count. */
export function isAgendaEmpty(agenda: Agenda): boolean {
  const { overdueTasks, dueTasks, appointments, bills, receivables, goals } = agenda;
  return [overdueTasks, dueTasks, appointments, bills, receivables, goals].every(
    (section) => section.length === 0,
  );
}
