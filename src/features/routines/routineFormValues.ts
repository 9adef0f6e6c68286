import { z } from 'zod';

import { addDays, getDateInMonth, getDayOfMonth, getWeekday } from '@/domain/dates';
import type { Routine, Series } from '@/generated/api';
import { zCalendarDate, zInstruction, zRepeat, zTimeOfDay } from '@/generated/api/zod.gen';

export const DEFAULT_RUN_TIME = '08:00';

export const routineFormSchema = z.object({
  instruction: z.string().trim().pipe(zInstruction),
  repeat: zRepeat,
  weekday: z.int(),
  dayOfMonth: z.int(),
  yearlyDate: zCalendarDate,
  time: zTimeOfDay,
});

type RoutineFormValues = z.input<typeof routineFormSchema>;

export function getRoutineFormValues({ instruction, schedule }: Routine): RoutineFormValues {
  return {
    instruction,
    repeat: schedule.repeat,
    weekday: getWeekday(schedule.startDate),
    dayOfMonth: getDayOfMonth(schedule.startDate),
    yearlyDate: schedule.startDate,
    time: schedule.startTime ?? DEFAULT_RUN_TIME,
  };
}

/** A Series takes its weekday and day of month from its start date, which may be in the past. */
function getStartDate(values: RoutineFormValues, today: string): string {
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

/** Keeps the start date of `routine` unless `values` select other days. */
export function buildSchedule(routine: Routine, values: RoutineFormValues, today: string): Series {
  const startDate = getStartDate(values, today);
  const hasSameDays =
    values.repeat === routine.schedule.repeat &&
    startDate === getStartDate(getRoutineFormValues(routine), today);
  return {
    repeat: values.repeat,
    startDate: hasSameDays ? routine.schedule.startDate : startDate,
    startTime: values.time,
  };
}
