import type { Item, SavingsDeposit, SavingsGoal } from '@/generated/api';

import { countMonthsBetween, getDayOfMonth, getMonth } from './dates';
import { getInstallment, subtractAmounts, sumAmounts } from './money';
import { isOpen, sortByDue } from './occurrences';

export interface GoalProgress {
  /** Sorted by due date, open before done, with one occurrence for each series. */
  tasks: Item[];
  nextTask: Item | null;
  doneCount: number;
  totalCount: number;
  percent: number;
}

export interface SavingsProgress {
  savedMinor: number;
  remainingMinor: number;
  percent: number;
  /** Null when there is no deadline or the target is reached. */
  monthlyNeededMinor: number | null;
}

/** Returns an integer from 0 to 100. It rounds down, so that 100 means complete. */
export function getPercent(part: number, total: number): number {
  return total > 0 ? Math.max(0, Math.min(100, Math.floor((part * 100) / total))) : 0;
}

/** Ignores cancelled tasks. A series counts once, and is done when it has no open occurrence. */
export function getGoalProgress(
  goalId: string,
  items: readonly Item[],
  timeZone: string,
): GoalProgress {
  const linkedItems = items.filter(
    (item) => item.goalId === goalId && item.status !== 'cancelled' && !item.deletedAt,
  );
  const taskBySeriesId = new Map<string, Item>();
  for (const item of sortByDue(linkedItems, timeZone)) {
    const seriesId = item.recurrence?.seriesId ?? item.id;
    if (taskBySeriesId.get(seriesId)?.status !== 'open') taskBySeriesId.set(seriesId, item);
  }
  const tasks = sortByDue([...taskBySeriesId.values()], timeZone);
  const openTasks = tasks.filter(isOpen);
  const doneTasks = tasks.filter((task) => !isOpen(task));
  return {
    tasks: [...openTasks, ...doneTasks],
    nextTask: openTasks[0] ?? null,
    doneCount: doneTasks.length,
    totalCount: tasks.length,
    percent: getPercent(doneTasks.length, tasks.length),
  };
}

/** A partial month counts as a month, and a past deadline leaves one. */
function countMonthsLeft(today: string, deadline: string): number {
  const partialMonthCount = getDayOfMonth(deadline) > getDayOfMonth(today) ? 1 : 0;
  return Math.max(1, countMonthsBetween(getMonth(today), getMonth(deadline)) + partialMonthCount);
}

export function getSavingsProgress(
  goal: SavingsGoal,
  deposits: readonly SavingsDeposit[],
  today: string,
): SavingsProgress {
  const savedMinor = sumAmounts(
    deposits
      .filter((deposit) => deposit.savingsGoalId === goal.id && !deposit.deletedAt)
      .map((deposit) => deposit.amountMinor),
  );
  const remainingMinor = Math.max(0, subtractAmounts(goal.targetMinor, savedMinor));
  return {
    savedMinor,
    remainingMinor,
    percent: getPercent(savedMinor, goal.targetMinor),
    monthlyNeededMinor:
      goal.deadline && remainingMinor > 0
        ? getInstallment(remainingMinor, countMonthsLeft(today, goal.deadline))
        : null,
  };
}
