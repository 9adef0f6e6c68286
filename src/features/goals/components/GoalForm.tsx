import type { ReactElement } from 'react';

import { FormScreen, useAppForm } from '@/components';
import { addMonthsToDate } from '@/domain/dates';
import { titleAndNotesSchema } from '@/features/lists';
import type { RecordFormProps } from '@/features/records';
import type { Goal } from '@/generated/api';
import { zGoal } from '@/generated/api/zod.gen';
import { useTranslation } from '@/i18n';
import { useToday } from '@/services';

const SHORTCUT_MONTH_COUNTS = [1, 3, 6];

const goalFormSchema = titleAndNotesSchema.extend({ deadline: zGoal.shape.deadline });

interface GoalFormProps extends RecordFormProps<Goal> {
  onSaved?: () => void;
}

export function GoalForm({ record, isNew, onSubmit, ...screenProps }: GoalFormProps): ReactElement {
  const { t } = useTranslation('goals');
  const today = useToday();
  const form = useAppForm({
    defaultValues: { title: record.title, deadline: record.deadline, notes: record.notes ?? '' },
    validators: { onChange: goalFormSchema },
    onSubmit: ({ value }) => onSubmit({ ...record, ...goalFormSchema.parse(value) }),
  });
  const shortcuts = SHORTCUT_MONTH_COUNTS.map((count) => ({
    label: t('form.months', { count }),
    value: addMonthsToDate(today, count),
  }));

  return (
    <FormScreen {...screenProps} form={form} title={t(isNew ? 'form.new' : 'form.edit')}>
      <form.AppField name="title">
        {(field) => (
          <field.TextField
            label={t('form.title')}
            placeholder={t('form.placeholder')}
            autoFocus={record.title === ''}
          />
        )}
      </form.AppField>
      <form.AppField name="deadline">
        {(field) => (
          <field.DateField
            label={t('form.deadline')}
            minDate={today}
            shortcuts={shortcuts}
            isOptional
          />
        )}
      </form.AppField>
      <form.AppField name="notes">
        {(field) => (
          <field.MultilineField
            label={t('form.notes')}
            placeholder={t('form.notesPlaceholder')}
            isOptional
          />
        )}
      </form.AppField>
    </FormScreen>
  );
}
