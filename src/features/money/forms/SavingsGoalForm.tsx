import type { ReactElement } from 'react';

import { FormScreen, useAppForm } from '@/components';
import { addMonthsToDate } from '@/domain/dates';
import type { RecordFormProps } from '@/features/records';
import type { SavingsGoal } from '@/generated/api';
import { zSavingsGoal } from '@/generated/api/zod.gen';
import { useTranslation } from '@/i18n';
import { useToday } from '@/services';

import { amountSchema, titleSchema, toAmountValue } from './fieldSchemas';

const DEADLINE_SHORTCUT_MONTHS = [6, 12, 24];

const schema = zSavingsGoal
  .pick({ deadline: true })
  .extend({ name: titleSchema, targetMinor: amountSchema });

export function SavingsGoalForm({
  record,
  isNew,
  onSubmit,
  onDelete,
}: RecordFormProps<SavingsGoal>): ReactElement {
  const { t } = useTranslation('money');
  const today = useToday();
  const form = useAppForm({
    defaultValues: {
      name: record.name,
      targetMinor: toAmountValue(record.targetMinor),
      deadline: record.deadline,
    },
    validators: { onChange: schema },
    onSubmit: ({ value }) => onSubmit({ ...record, ...schema.parse(value) }),
  });
  const shortcuts = DEADLINE_SHORTCUT_MONTHS.map((count) => ({
    label: t('savings.inMonths', { count }),
    value: addMonthsToDate(today, count),
  }));

  return (
    <FormScreen form={form} title={t(isNew ? 'savings.new' : 'savings.edit')} onDelete={onDelete}>
      <form.AppField name="name">
        {(field) => (
          <field.TextField
            label={t('fields.name')}
            placeholder={t('savings.namePlaceholder')}
            autoFocus={!record.name}
          />
        )}
      </form.AppField>
      <form.AppField name="targetMinor">
        {(field) => <field.AmountField label={t('savings.target')} />}
      </form.AppField>
      <form.AppField name="deadline">
        {(field) => (
          <field.DateField
            label={t('savings.deadline')}
            hint={t('savings.deadlineHint')}
            isOptional
            minDate={today}
            shortcuts={shortcuts}
          />
        )}
      </form.AppField>
    </FormScreen>
  );
}
