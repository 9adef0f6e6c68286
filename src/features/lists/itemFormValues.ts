import { z } from 'zod';

import { getDefaultReminder, getSchedule, moveOccurrence, setSchedule } from '@/domain/schedule';
import type { Item } from '@/generated/api';
import { zItem, zNotes, zReminder, zRepeat, zSeries, zTitle } from '@/generated/api/zod.gen';

/** The text fields that items and goals share. Blank notes are stored as null. */
export const titleAndNotesSchema = z.object({
  title: z.string().trim().pipe(zTitle),
  notes: z
    .string()
    .trim()
    .transform((notes) => notes || null)
    .pipe(zNotes),
});

export const itemFormSchema = titleAndNotesSchema.extend({
  type: zItem.shape.type,
  goalId: zItem.shape.goalId,
  date: zItem.shape.dueDate,
  time: zSeries.shape.startTime,
  endTime: zSeries.shape.startTime,
  repeat: zRepeat,
  hasReminder: z.boolean(),
  leadMinutes: zReminder.unwrap().shape.leadMinutes,
  /** What a changed date or time of a repeating item applies to. */
  scope: z.enum(['occurrence', 'series']),
});

export type ItemFormValues = z.input<typeof itemFormSchema>;

export function getItemFormValues(item: Item, now: string, timeZone: string): ItemFormValues {
  const schedule = getSchedule(item, now, timeZone);
  return {
    ...schedule,
    type: item.type,
    title: item.title,
    notes: item.notes ?? '',
    goalId: item.goalId,
    // An item with no date has no reminder yet, and gets one with its first date.
    hasReminder: item.reminder !== null || schedule.date === null,
    leadMinutes: (item.reminder ?? getDefaultReminder(item.type)).leadMinutes,
    scope: 'series',
  };
}

export function applyItemFormValues(
  item: Item,
  values: ItemFormValues,
  now: string,
  timeZone: string,
): Item {
  const { type, title, notes, goalId, hasReminder, leadMinutes, scope, ...schedule } =
    itemFormSchema.parse(values);
  const applySchedule = scope === 'occurrence' ? moveOccurrence : setSchedule;
  return {
    ...applySchedule({ ...item, type, title, notes, goalId }, schedule, now, timeZone),
    reminder: schedule.date && hasReminder ? { leadMinutes } : null,
  };
}
