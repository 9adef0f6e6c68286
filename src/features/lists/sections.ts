import { toEpochMs, toLocalDate } from '@/domain/dates';
import { getCurrentOccurrence, getDueDate, isOpen, sortByDue } from '@/domain/occurrences';
import type { Item, ItemStatus } from '@/generated/api';

type TaskGroups = Record<'overdue' | 'today' | 'upcoming' | 'undated' | 'done', Item[]>;

interface GroceryGroups {
  toBuy: Item[];
  /** Due after today, such as the next occurrence of a repeating grocery. */
  later: Item[];
  done: Item[];
}

interface AppointmentGroups {
  /** The open appointments from today on, in date order. */
  itemsByDate: Map<string, Item[]>;
  undated: Item[];
  /** Done or before today, latest first. */
  past: Item[];
}

/** Sorted by completion, or else creation, latest first. */
export function listByStatus(items: readonly Item[], status: ItemStatus): Item[] {
  return items
    .filter((item) => item.status === status)
    .map((item) => ({ item, epochMs: toEpochMs(item.completedAt ?? item.createdAt) }))
    .sort((first, second) => second.epochMs - first.epochMs)
    .map(({ item }) => item);
}

/** Reports whether `item` is still to do, buy or attend. A one-time appointment expires with its day. */
export function isPending(item: Item, today: string, timeZone: string): boolean {
  if (!isOpen(item)) return false;
  if (item.type !== 'appointment' || item.recurrence) return true;
  return (getDueDate(item, timeZone) ?? today) >= today;
}

export function groupTasks(tasks: readonly Item[], today: string, timeZone: string): TaskGroups {
  const groups: TaskGroups = {
    overdue: [],
    today: [],
    upcoming: [],
    undated: [],
    done: listByStatus(tasks, 'done'),
  };
  for (const task of sortByDue(tasks.filter(isOpen), timeZone)) {
    const date = getDueDate(task, timeZone);
    if (date === null) groups.undated.push(task);
    else if (date < today) groups.overdue.push(task);
    else if (date === today) groups.today.push(task);
    else groups.upcoming.push(task);
  }
  return groups;
}

/** The newest grocery comes first, so that it appears directly under the add field. */
export function groupGroceries(
  groceries: readonly Item[],
  today: string,
  timeZone: string,
): GroceryGroups {
  const openGroceries = listByStatus(groceries, 'open');
  const isDueLater = (item: Item): boolean => (getDueDate(item, timeZone) ?? today) > today;
  return {
    toBuy: openGroceries.filter((item) => !isDueLater(item)),
    later: sortByDue(openGroceries.filter(isDueLater), timeZone),
    done: listByStatus(groceries, 'done'),
  };
}

/** A repeating appointment appears once, as its current occurrence. */
export function groupAppointments(
  appointments: readonly Item[],
  now: string,
  timeZone: string,
): AppointmentGroups {
  const today = toLocalDate(now, timeZone);
  const occurrences = appointments
    .filter((item) => item.status !== 'cancelled')
    .map((item) => getCurrentOccurrence(item, now, timeZone));
  const itemsByDate = new Map<string, Item[]>();
  const undated: Item[] = [];
  const past: Item[] = [];
  for (const item of sortByDue(occurrences, timeZone)) {
    const date = getDueDate(item, timeZone);
    if (!isPending(item, today, timeZone)) past.push(item);
    else if (date === null) undated.push(item);
    else itemsByDate.set(date, [...(itemsByDate.get(date) ?? []), item]);
  }
  return { itemsByDate, undated, past: past.reverse() };
}
