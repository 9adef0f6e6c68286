import { compareNewestFirst } from '@/domain/comparators';
import { compareDates } from '@/domain/dates';

/** Returns a copy of `records`, sorted by date and then by creation time, both descending. */
export function sortNewestFirst<R extends { date: string; createdAt: string }>(
  records: readonly R[],
): R[] {
  return [...records].sort((a, b) => compareDates(b.date, a.date) || compareNewestFirst(a, b));
}
