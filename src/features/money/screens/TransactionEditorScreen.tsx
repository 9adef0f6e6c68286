import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DetailScreen } from '@/components';
import { getDateInMonth, getMonth } from '@/domain/dates';
import { RecordEditor, type RecordFormProps } from '@/features/records';
import type { Transaction } from '@/generated/api';
import { zCalendarMonth } from '@/generated/api/zod.gen';
import { useTranslation } from '@/i18n';
import { useAccount, useMonths, useToday } from '@/services';

import { MonthsFallback } from '../components/TransactionList';
import { TransactionForm } from '../forms/TransactionForm';
import { useSaveCategoryRule } from '../hooks/useSaveCategoryRule';

const LAST_DAY_OF_MONTH = 31;

/** The `date` parameter locates a stored transaction. `month` is the month that a draft belongs in. */
export function TransactionEditorScreen(): ReactElement {
  const { t } = useTranslation('money');
  const { writer } = useAccount();
  const today = useToday();
  const params = useLocalSearchParams<{ date?: string; month?: string }>();
  const monthsState = useMonths('transaction', [getMonth(params.date ?? today)]);

  function createDraft(): Transaction {
    const month = zCalendarMonth.safeParse(params.month).data;
    return {
      ...writer.createBaseFields(),
      date: month && month < getMonth(today) ? getDateInMonth(month, LAST_DAY_OF_MONTH) : today,
      description: '',
      amountMinor: 0,
      category: null,
      merchant: null,
      statementId: null,
    };
  }

  if (monthsState.status !== 'ready') {
    return (
      <DetailScreen title={t('segments.transactions')}>
        <MonthsFallback {...monthsState} />
      </DetailScreen>
    );
  }
  return (
    <RecordEditor
      entity="transaction"
      Form={FormWithRuleOffer}
      createDraft={createDraft}
      deletedMessage={t('transactions.deleted')}
    />
  );
}

function FormWithRuleOffer(props: RecordFormProps<Transaction>): ReactElement {
  return <TransactionForm {...props} onRuleRequest={useSaveCategoryRule()} />;
}
