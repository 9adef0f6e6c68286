import { useSelector } from '@tanstack/react-form';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { z } from 'zod';

import { FormScreen, RECORD_APPEARANCE, useAppForm, useFormatAmount } from '@/components';
import { getSavingsProgress } from '@/domain/progress';
import type { RecordFormProps } from '@/features/records';
import type { SavingsDeposit } from '@/generated/api';
import { zSavingsDeposit } from '@/generated/api/zod.gen';
import { useTranslation } from '@/i18n';
import { useRecords, useToday } from '@/services';

import { amountSchema, signSchema, toAmountValue } from './fieldSchemas';
import { usePastDateProps } from './usePastDateProps';

const fieldsSchema = zSavingsDeposit
  .pick({ savingsGoalId: true, date: true })
  .extend({ sign: signSchema, amountMinor: amountSchema });

interface SavingsDepositFormProps extends RecordFormProps<SavingsDeposit> {
  /** Preselects the type of a draft, whose amount of 0 has no sign. */
  isWithdrawal?: boolean;
}

export function SavingsDepositForm({
  record,
  isWithdrawal,
  onSubmit,
  onDelete,
}: SavingsDepositFormProps): ReactElement {
  const { t } = useTranslation(['money', 'common']);
  const formatAmount = useFormatAmount();
  const dateProps = usePastDateProps();
  const today = useToday();
  const goals = useRecords('savingsGoal');
  const otherDeposits = useRecords('savingsDeposit').filter(({ id }) => id !== record.id);

  const schema = fieldsSchema.superRefine(({ sign, amountMinor, savingsGoalId }, context) => {
    const goal = goals.find(({ id }) => id === savingsGoalId);
    if (sign > 0 || !goal) return;
    const { savedMinor } = getSavingsProgress(goal, otherDeposits, today);
    if (amountMinor <= savedMinor) return;
    const message = t('deposits.exceedsSaved', { amount: formatAmount(savedMinor) });
    context.addIssue({ code: 'custom', path: ['amountMinor'], message });
  });
  const defaultValues: z.input<typeof schema> = {
    sign: isWithdrawal || record.amountMinor < 0 ? -1 : 1,
    amountMinor: toAmountValue(record.amountMinor),
    savingsGoalId: record.savingsGoalId,
    date: record.date,
  };
  const form = useAppForm({
    defaultValues,
    validators: { onChange: schema },
    onSubmit: ({ value }) => {
      const { sign, amountMinor, ...fields } = schema.parse(value);
      onSubmit({ ...record, ...fields, amountMinor: sign * amountMinor });
    },
  });
  const isDeposit = useSelector(form.store, (state) => state.values.sign > 0);
  const signOptions = [
    { value: 1, label: t('deposits.deposit'), icon: Plus },
    { value: -1, label: t('deposits.withdrawal'), icon: Minus },
  ];
  const goalOptions = goals.map(({ id, name }) => ({
    value: id,
    label: name,
    ...RECORD_APPEARANCE.savingsGoal,
  }));

  return (
    <FormScreen
      form={form}
      title={t(isDeposit ? 'deposits.deposit' : 'deposits.withdrawal')}
      onDelete={onDelete}
    >
      <form.AppField name="sign">
        {(field) => <field.ChipsField label={t('fields.type')} options={signOptions} />}
      </form.AppField>
      <form.AppField name="amountMinor">
        {(field) => (
          <field.AmountField label={t('fields.amount')} autoFocus={!record.amountMinor} />
        )}
      </form.AppField>
      {goalOptions.length > 0 && (
        <form.AppField name="savingsGoalId">
          {(field) => (
            <field.SelectField label={t('common:recordKinds.savingsGoal')} options={goalOptions} />
          )}
        </form.AppField>
      )}
      <form.AppField name="date">{(field) => <field.DateField {...dateProps} />}</form.AppField>
    </FormScreen>
  );
}
