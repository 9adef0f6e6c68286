import { useSelector } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { FormScreen, useAppForm } from '@/components';
import { getBillStartMonth } from '@/domain/bills';
import { getDateInMonth, getMonth } from '@/domain/dates';
import type { RecordFormProps } from '@/features/records';
import type { Bill } from '@/generated/api';
import { zBill } from '@/generated/api/zod.gen';
import { useFormat, useTranslation } from '@/i18n';

import { amountSchema, titleSchema, toAmountValue } from './fieldSchemas';

const schema = z.object({
  name: titleSchema,
  amountMinor: amountSchema,
  dueDay: z.number().nullable().pipe(zBill.shape.dueDay),
});

export function BillForm({
  record,
  isNew,
  onSubmit,
  onDelete,
}: RecordFormProps<Bill>): ReactElement {
  const { t } = useTranslation('money');
  const { today, formatLongDate } = useFormat();
  // Moving the startMonth of a bill that has started would rewrite its payment history.
  const hasStarted = !isNew && record.startMonth <= getMonth(today);

  function getStartMonth(dueDay: number): string {
    return hasStarted || dueDay === record.dueDay
      ? record.startMonth
      : getBillStartMonth(dueDay, today);
  }

  const form = useAppForm({
    defaultValues: {
      name: record.name,
      amountMinor: toAmountValue(record.amountMinor),
      dueDay: record.dueDay || null,
    },
    validators: { onChange: schema },
    onSubmit: ({ value }) => {
      const fields = schema.parse(value);
      onSubmit({ ...record, ...fields, startMonth: getStartMonth(fields.dueDay) });
    },
  });
  const dueDay = useSelector(form.store, (state) => state.values.dueDay);
  const firstDueHint =
    dueDay && !hasStarted
      ? t('bills.firstDue', { date: formatLongDate(getDateInMonth(getStartMonth(dueDay), dueDay)) })
      : undefined;

  return (
    <FormScreen form={form} title={t(isNew ? 'bills.new' : 'bills.edit')} onDelete={onDelete}>
      <form.AppField name="name">
        {(field) => (
          <field.TextField
            label={t('fields.name')}
            placeholder={t('bills.namePlaceholder')}
            autoFocus={!record.name}
          />
        )}
      </form.AppField>
      <form.AppField name="amountMinor">
        {(field) => <field.AmountField label={t('fields.amount')} />}
      </form.AppField>
      <form.AppField name="dueDay">
        {(field) => <field.DayOfMonthField label={t('bills.dueDay')} hint={firstDueHint} />}
      </form.AppField>
    </FormScreen>
  );
}
