import { buildAgenda, type AgendaRecords } from '@/domain/agenda';
import {
  addDays,
  addMinutes,
  compareInstants,
  NO_DATE_SORT_KEY,
  toEpochMs,
  toInstant,
  toLocalDate,
} from '@/domain/dates';
import { formatRupiah } from '@/domain/money';
import { getDueDate, isOpen } from '@/domain/occurrences';
import type { Locale } from '@/generated/api';
import { createFormatter, i18n } from '@/i18n';

import { listReminders, type Reminder } from './listReminders';
import { describeAgenda, formatSectionLine } from './summaryText';
import type { ScheduledNotification } from './types';

/** iOS keeps at most 64 pending notifications. */
const MAX_NOTIFICATION_COUNT = 60;
const SUMMARY_COUNT = 7;
const MAX_REMINDER_COUNT = MAX_NOTIFICATION_COUNT - SUMMARY_COUNT;

/** The search widens only until it has enough reminders, so that few repeats are expanded. */
const SEARCH_DAY_COUNTS = [1, 7, 60, 400];

/** Android may deliver an inexact alarm this long after its time. */
const MAX_DELIVERY_DELAY_MINUTES = 60;

/** The instant at which the summary of each date was, or will be, announced on this device. */
type SummaryFireTimes = Record<string, string>;

interface PlanInput {
  records: AgendaRecords;
  summaryTime: string;
  /** From the previous plan. */
  summaryFireTimes: SummaryFireTimes;
  areAmountsMasked: boolean;
  language: Locale;
  now: string;
  timeZone: string;
}

export interface NotificationPlan {
  upcoming: ScheduledNotification[];
  /** Recently due and still valid. They are neither scheduled again nor cancelled. */
  dueIds: string[];
  summaryFireTimes: SummaryFireTimes;
}

function getNotificationId({
  target,
  fireAt,
}: Pick<ScheduledNotification, 'target' | 'fireAt'>): string {
  return [...Object.values(target), toEpochMs(fireAt)].join('_');
}

/** Returns the reminders that fired since `since`, and the nearest ones that fire after `now`. */
function findNearestReminders(
  { records, now, timeZone }: PlanInput,
  since: string,
): { due: Reminder[]; upcoming: Reminder[] } {
  const from = toLocalDate(since, timeZone);
  let due: Reminder[] = [];
  let upcoming: Reminder[] = [];
  for (const dayCount of SEARCH_DAY_COUNTS) {
    const to = addDays(from, dayCount - 1);
    const reminders = listReminders(records, { from, to, timeZone }).filter(
      ({ fireAt }) => compareInstants(fireAt, since) > 0 && toLocalDate(fireAt, timeZone) <= to,
    );
    due = reminders.filter(({ fireAt }) => compareInstants(fireAt, now) <= 0);
    upcoming = reminders.filter(({ fireAt }) => compareInstants(fireAt, now) > 0);
    if (upcoming.length >= MAX_REMINDER_COUNT) break;
  }
  upcoming.sort((a, b) => compareInstants(a.fireAt, b.fireAt));
  return { due, upcoming: upcoming.slice(0, MAX_REMINDER_COUNT) };
}

function buildReminderNotification(
  reminder: Reminder,
  { language, timeZone, areAmountsMasked }: PlanInput,
): ScheduledNotification {
  const { target, fireAt, name, dueDate, dueAt, amountMinor } = reminder;
  const t = i18n.getFixedT(language, 'reminders');
  // "Today" and "Tomorrow" count from the day on which the notification is read.
  const format = createFormatter(language, timeZone, toLocalDate(fireAt, timeZone));
  const due = dueAt ? format.formatInstant(dueAt) : format.formatDay(dueDate);
  return {
    id: getNotificationId(reminder),
    title: t(`titles.${target.kind}`, { name }),
    body: amountMinor && !areAmountsMasked ? `${due} · ${formatRupiah(amountMinor)}` : due,
    target,
    fireAt,
  };
}

/** A day has exactly one summary: its time moves only from one future instant to another. */
function planSummaryFireTimes({
  summaryTime,
  summaryFireTimes,
  now,
  timeZone,
}: PlanInput): SummaryFireTimes {
  const isUpcoming = (instant: string): boolean => compareInstants(instant, now) > 0;
  const fireTimes: SummaryFireTimes = {};
  // Yesterday is kept, because a flight to the west can make it today again.
  let date = addDays(toLocalDate(now, timeZone), -1);
  while (Object.values(fireTimes).filter(isUpcoming).length < SUMMARY_COUNT) {
    const previous = summaryFireTimes[date];
    const chosen = toInstant(date, summaryTime, timeZone);
    if (isUpcoming(chosen) && (!previous || isUpcoming(previous))) fireTimes[date] = chosen;
    else if (previous) fireTimes[date] = previous;
    date = addDays(date, 1);
  }
  return fireTimes;
}

/** Drops the items that no planned summary can mention, because each summary scans the rest. */
function selectSummaryRecords({ records, now, timeZone }: PlanInput): AgendaRecords {
  const lastDate = addDays(toLocalDate(now, timeZone), SUMMARY_COUNT + 1);
  const items = records.items.filter(
    (item) =>
      isOpen(item) &&
      (item.recurrence || (getDueDate(item, timeZone) ?? NO_DATE_SORT_KEY) <= lastDate),
  );
  return { ...records, items };
}

function describeSummary(
  date: string,
  { records, language, timeZone }: PlanInput,
): { title: string; body: string } {
  const format = createFormatter(language, timeZone, date);
  const sections = describeAgenda(buildAgenda(records, date, timeZone), format);
  return {
    title: i18n.getFixedT(language, 'reminders')('summary.title'),
    body: sections.map(formatSectionLine).join('\n'),
  };
}

/** Returns what the system should hold: the nearest 53 reminders and the next 7 summaries. */
export function planNotifications(input: PlanInput): NotificationPlan {
  const since = addMinutes(input.now, -MAX_DELIVERY_DELAY_MINUTES);
  const reminders = findNearestReminders(input, since);
  const upcoming = reminders.upcoming.map((reminder) => buildReminderNotification(reminder, input));
  const dueIds = reminders.due.map(getNotificationId);

  const summaryFireTimes = planSummaryFireTimes(input);
  const summaryInput = { ...input, records: selectSummaryRecords(input) };
  for (const [date, fireAt] of Object.entries(summaryFireTimes)) {
    const target = { kind: 'summary', date } as const;
    const id = getNotificationId({ target, fireAt });
    if (compareInstants(fireAt, input.now) <= 0) dueIds.push(id);
    else upcoming.push({ id, target, fireAt, ...describeSummary(date, summaryInput) });
  }
  return { upcoming, dueIds, summaryFireTimes };
}
