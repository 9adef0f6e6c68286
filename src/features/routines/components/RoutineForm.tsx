import { useSelector } from '@tanstack/react-form';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';

import { FormScreen, useAppForm } from '@/components';
import { WEEKDAYS_FROM_MONDAY } from '@/domain/dates';
import type { RecordFormProps } from '@/features/records';
import type { Routine } from '@/generated/api';
import { zRepeat } from '@/generated/api/zod.gen';
import { useFormat, useTranslation } from '@/i18n';
import { useIsOffline } from '@/services';

import { useDescribeNextRun } from '../hooks/useDescribeNextRun';
import { useInstructionCheck } from '../hooks/useInstructionCheck';
import { buildSchedule, getScheduleValues, routineFormSchema } from '../routineFormValues';
import { InstructionExamples } from './InstructionExamples';

const REPEATS = zRepeat.exclude(['none']).options;

export function RoutineForm({
  record,
  isNew,
  onSubmit,
  onDelete,
}: RecordFormProps<Routine>): ReactElement {
  const { t } = useTranslation('routines');
  const { today, formatRepeat, formatWeekday } = useFormat();
  const isOffline = useIsOffline();
  const { checkInstruction, resolveSchedule } = useInstructionCheck();
  const describeNextRun = useDescribeNextRun();
  const form = useAppForm({
    defaultValues: { instruction: record.instruction, ...getScheduleValues(record.schedule) },
    validators: {
      onChange: routineFormSchema,
      onSubmitAsync: async ({ value }) => {
        const { instruction } = routineFormSchema.parse(value);
        if (instruction === record.instruction) return undefined;
        const error = await checkInstruction(instruction);
        return error ? { fields: { instruction: error } } : undefined;
      },
    },
    onSubmit: async ({ value }) => {
      const { instruction } = routineFormSchema.parse(value);
      const schedule = await resolveSchedule(buildSchedule(record.schedule, value, today));
      onSubmit({ ...record, instruction, schedule });
    },
  });
  const values = useSelector(form.store, (state) => state.values);
  const isValid = useSelector(form.store, (state) => state.isValid);
  const nextRun = describeNextRun({
    ...record,
    schedule: buildSchedule(record.schedule, values, today),
  });

  return (
    <FormScreen form={form} title={t(isNew ? 'form.new' : 'form.edit')} onDelete={onDelete}>
      <form.AppField name="instruction">
        {(field) => (
          <>
            <field.MultilineField
              label={t('form.instruction')}
              placeholder={t('form.placeholder')}
              hint={t(isOffline ? 'form.offlineHint' : 'form.hint')}
            />
            {(values.instruction === '' || !isValid) && (
              <InstructionExamples onSelect={field.handleChange} />
            )}
          </>
        )}
      </form.AppField>
      <form.AppField name="repeat">
        {(field) => (
          <field.SelectField
            label={t('form.repeat')}
            icon={Repeat}
            options={REPEATS.map((value) => ({ value, label: formatRepeat(value) }))}
          />
        )}
      </form.AppField>
      {values.repeat === 'weekly' && (
        <form.AppField name="weekday">
          {(field) => (
            <field.ChipsField
              label={t('form.weekday')}
              options={WEEKDAYS_FROM_MONDAY.map((value) => ({
                value,
                label: formatWeekday(value),
              }))}
            />
          )}
        </form.AppField>
      )}
      {values.repeat === 'monthly' && (
        <form.AppField name="dayOfMonth">
          {(field) => <field.DayOfMonthField label={t('form.date')} />}
        </form.AppField>
      )}
      {values.repeat === 'yearly' && (
        <form.AppField name="yearlyDate">
          {(field) => <field.DateField label={t('form.date')} />}
        </form.AppField>
      )}
      <form.AppField name="time">
        {(field) => <field.TimeField label={t('form.time')} hint={nextRun} />}
      </form.AppField>
    </FormScreen>
  );
}
