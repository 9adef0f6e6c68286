import type { ReactElement } from 'react';

import { Chip, FormScreen, useAppForm, useFormatAmount } from '@/components';
import { Column, Row } from '@/design-system';
import { getReceivableBalance } from '@/domain/receivables';
import type { RecordFormProps } from '@/features/records';
import type { Repayment } from '@/generated/api';
import { zRepayment } from '@/generated/api/zod.gen';
import { useTranslation } from '@/i18n';
import { useRecord, useRecords } from '@/services';

import { amountSchema, toAmountValue } from './fieldSchemas';
import { usePastDateProps } from './usePastDateProps';

export function RepaymentForm({
  record,
  isNew,
  onSubmit,
  onDelete,
}: RecordFormProps<Repayment>): ReactElement {
  const { t } = useTranslation('money');
  const formatAmount = useFormatAmount();
  const dateProps = usePastDateProps();
  const receivable = useRecord('receivable', record.receivableId);
  const otherRepayments = useRecords('repayment').filter(({ id }) => id !== record.id);
  // `settled` is ignored, so that the repayments of a settled receivable stay editable.
  const unpaidMinor = receivable
    ? getReceivableBalance({ ...receivable, settled: false }, otherRepayments).balanceMinor
    : 0;
  const unpaidAmount = formatAmount(unpaidMinor);

  const schema = zRepayment.pick({ date: true }).extend({
    amountMinor: amountSchema.refine(
      (amountMinor) => !receivable || amountMinor <= unpaidMinor,
      t('repayments.exceedsBalance', { amount: unpaidAmount }),
    ),
  });
  const form = useAppForm({
    defaultValues: { amountMinor: toAmountValue(record.amountMinor), date: record.date },
    validators: { onChange: schema },
    onSubmit: ({ value }) => onSubmit({ ...record, ...schema.parse(value) }),
  });

  return (
    <FormScreen
      form={form}
      title={t(isNew ? 'repayments.add' : 'repayments.edit')}
      onDelete={onDelete}
    >
      <Column gap={4}>
        <form.AppField name="amountMinor">
          {(field) => (
            <field.AmountField label={t('fields.amount')} autoFocus={!record.amountMinor} />
          )}
        </form.AppField>
        {unpaidMinor > 0 && (
          <Row>
            <Chip
              label={t('repayments.fullAmount', { amount: unpaidAmount })}
              onPress={() => form.setFieldValue('amountMinor', unpaidMinor)}
            />
          </Row>
        )}
      </Column>
      <form.AppField name="date">{(field) => <field.DateField {...dateProps} />}</form.AppField>
    </FormScreen>
  );
}
