import { z } from 'zod';

import { addDays, getDateInMonth, getDayOfMonth, getWeekday } from '@/domain/dates';
import type { Series } from '@/generated/api';
import { zCalendarDate, zInstruction, zRepeat, zTimeOfDay } from '@/generated/api/zod.gen';

/** Also the time that the server returns for an instruction that states none. */
export const DEFAULT_RUN_TIME = '09:00';

export const routineFormSchema = z.object({
  instruction: z.string().trim().pipe(zInstruction),
  repeat: zRepeat,
  weekday: z.int(),
  dayOfMonth: z.int(),
  yearlyDate: zCalendarDate,
  time: zTimeOfDay,
});

type ScheduleValues = Omit<z.input<typeof routineFormSchema>, 'instruction'>;

export function getScheduleValues(schedule: Series): ScheduleValues {
  return {
    repeat: schedule.repeat,
    weekday: getWeekday(schedule.startDate),
    dayOfMonth: getDayOfMonth(schedule.startDate),
    yearlyDate: schedule.startDate,
    time: schedule.startTime ?? DEFAULT_RUN_TIME,
  };
}

/** A Series takes its weekday and day of month from its start date, which may be in the past. */
function getStartDate(values: ScheduleValues, today: string): string {
  switch (values.repeat) {
    case 'weekly':
      return addDays(today, values.weekday - getWeekday(today));
    case 'monthly':
      // January has 31 days. A shorter month would clamp the day of every later run.
      return getDateInMonth(`${today.slice(0, 4)}-01`, values.dayOfMonth);
    case 'yearly':
      return values.yearlyDate;
    default:
      return today;
  }
}

function hasSameDays(first: Series, second: Series, today: string): boolean {
  return (
    first.repeat === second.repeat &&
    getStartDate(getScheduleValues(first), today) === getStartDate(getScheduleValues(second), today)
  );
}

/** Keeps the start date of `original` unless `values` select other days. */
export function buildSchedule(original: Series, values: ScheduleValues, today: string): Series {
  const { repeat, time: startTime } = values;
  const schedule = { repeat, startDate: getStartDate(values, today), startTime };
  return hasSameDays(original, schedule, today) ? { ...original, startTime } : schedule;
}

/** Returns the first of the schedules that an instruction states, unless one equals `selected`. */
export function findDifferingSchedule(
  stated: readonly Series[],
  selected: Series,
  today: string,
): Series | undefined {
  const schedules = stated.map((schedule) =>
    schedule.startTime === DEFAULT_RUN_TIME
      ? { ...schedule, startTime: selected.startTime }
      : schedule,
  );
  const isSelected = schedules.some(
    (schedule) =>
      schedule.startTime === selected.startTime && hasSameDays(schedule, selected, today),
  );
  return isSelected ? undefined : schedules[0];
}
