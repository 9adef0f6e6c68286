import { useSelector } from '@tanstack/react-form';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Landmark from 'lucide-react-native/icons/landmark';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { Banner, FormScreen, useAppForm } from '@/components';
import type { RecordFormProps } from '@/features/records';
import type { Transaction } from '@/generated/api';
import { zCategory, zTransaction } from '@/generated/api/zod.gen';
import { useTranslation } from '@/i18n';
import { useRecord } from '@/services';

import { CATEGORY_APPEARANCE, useCategoryLabel } from '../categories';
import type { CategoryRuleRequest } from '../hooks/useSaveCategoryRule';
import { amountSchema, signSchema, toAmountValue } from './fieldSchemas';
import { usePastDateProps } from './usePastDateProps';

const schema = zTransaction.pick({ date: true, category: true }).extend({
  sign: signSchema,
  amountMinor: amountSchema,
  description: z.string().trim().min(1).pipe(zTransaction.shape.description),
  ruleScope: z.enum(['single', 'future', 'all']),
});

interface TransactionFormProps extends RecordFormProps<Transaction> {
  /** Enables the offer to apply a corrected category to the merchant. */
  onRuleRequest?: (request: CategoryRuleRequest) => void;
}

export function TransactionForm({
  record,
  isNew,
  onSubmit,
  onDelete,
  onRuleRequest,
}: TransactionFormProps): ReactElement {
  const { t } = useTranslation('money');
  const getCategoryLabel = useCategoryLabel();
  const dateProps = usePastDateProps();
  const defaultValues: z.input<typeof schema> = {
    sign: record.amountMinor > 0 ? 1 : -1,
    amountMinor: toAmountValue(record.amountMinor),
    description: record.description,
    category: record.category,
    ruleScope: 'single',
    date: record.date,
  };
  const form = useAppForm({
    defaultValues,
    validators: { onChange: schema },
    onSubmit: ({ value }) => {
      const { sign, amountMinor, ruleScope, ...fields } = schema.parse(value);
      const transaction = { ...record, ...fields, amountMinor: sign * amountMinor };
      onSubmit(transaction);
      const { category, description } = fields;
      if (ruleScope === 'single' || !category || category === record.category) return;
      // The stored merchant key is stale once the description has changed.
      const merchant = (description === record.description && record.merchant) || description;
      onRuleRequest?.({
        merchant,
        category,
        isMoneyIn: sign > 0,
        includesPast: ruleScope === 'all',
      });
    },
  });
  const category = useSelector(form.store, (state) => state.values.category);
  const isCorrected = !isNew && category !== null && category !== record.category;

  /** A category chosen for the other sign would turn spending into income or a refund. */
  function resetCategory(): void {
    if (category !== 'transfer') form.setFieldValue('category', null);
  }

  const signOptions = [
    { value: -1, label: t('transactions.moneyOut'), icon: ArrowUpRight },
    { value: 1, label: t('transactions.moneyIn'), icon: ArrowDownLeft },
  ];
  const categoryOptions = zCategory.options.map((value) => ({
    value,
    label: getCategoryLabel(value),
    description: value === 'transfer' ? t('transferHint') : undefined,
    ...CATEGORY_APPEARANCE[value],
  }));
  const scopeOptions = schema.shape.ruleScope.options.map((value) => ({
    value,
    label: t(`categoryRules.scopes.${value}`),
  }));

  return (
    <FormScreen
      form={form}
      title={t(isNew ? 'transactions.new' : 'transactions.edit')}
      onDelete={onDelete}
    >
      <form.AppField name="sign" listeners={{ onChange: resetCategory }}>
        {(field) => <field.ChipsField label={t('fields.type')} options={signOptions} />}
      </form.AppField>
      <form.AppField name="amountMinor">
        {(field) => (
          <field.AmountField label={t('fields.amount')} autoFocus={!record.amountMinor} />
        )}
      </form.AppField>
      <form.AppField name="description">
        {(field) => (
          <field.TextField
            label={t('transactions.description')}
            placeholder={t('transactions.descriptionPlaceholder')}
            multiline={record.statementId !== null}
          />
        )}
      </form.AppField>
      <form.AppField name="category">
        {(field) => (
          <field.SelectField
            label={t('transactions.category')}
            placeholder={t('transactions.automaticCategory')}
            icon={Tag}
            options={categoryOptions}
            isOptional
          />
        )}
      </form.AppField>
      {onRuleRequest && isCorrected && (
        <form.AppField name="ruleScope">
          {(field) => <field.ChipsField label={t('categoryRules.scope')} options={scopeOptions} />}
        </form.AppField>
      )}
      <form.AppField name="date">{(field) => <field.DateField {...dateProps} />}</form.AppField>
      <ImportSource statementId={record.statementId} />
    </FormScreen>
  );
}

function ImportSource({ statementId }: Pick<Transaction, 'statementId'>): ReactElement | null {
  const { t } = useTranslation('money');
  const statement = useRecord('statement', statementId);
  const bankAccount = useRecord('bankAccount', statement?.bankAccountId);
  if (!statement) return null;
  const source = bankAccount?.name ?? statement.fileName;
  return (
    <Banner tone="neutral" icon={Landmark} message={t('transactions.importedFrom', { source })} />
  );
}
