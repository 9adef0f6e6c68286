import { compareDates, compareInstants, NO_DATE_SORT_KEY } from './dates';

interface CreatedRecord {
  createdAt: string;
}

interface DeadlineRecord extends CreatedRecord {
  deadline: string | null;
}

export function compareNewestFirst(first: CreatedRecord, second: CreatedRecord): number {
  return compareInstants(second.createdAt, first.createdAt);
}

/** Sorts by deadline, then by creation. No deadline sorts last. */
export function compareDeadlines(first: DeadlineRecord, second: DeadlineRecord): number {
  return (
    compareDates(first.deadline ?? NO_DATE_SORT_KEY, second.deadline ?? NO_DATE_SORT_KEY) ||
    compareInstants(first.createdAt, second.createdAt)
  );
}
