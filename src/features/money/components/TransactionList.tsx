import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ErrorState, GroupedList, LoadingState } from '@/components';
import { summarizeSpending } from '@/domain/spending';
import { getRecordHref } from '@/features/records';
import type { Transaction } from '@/generated/api';
import { useFormat, useTranslation } from '@/i18n';
import type { MonthsState } from '@/services';

import { formatMerchant } from '../formatMerchant';
import { groupByDate } from '../transactionQueries';
import { SectionTotal } from './SectionTotal';
import { TransactionRow } from './TransactionRow';

const REFERENCE_NUMBER_PATTERN = /\d{5}/;

interface TransactionListProps {
  transactions: readonly Transaction[];
  /** Nothing is listed until the months are ready, because partial totals would be wrong. */
  monthsState: MonthsState;
  header: ReactElement;
  empty: ReactElement;
  /** A new value scrolls to the top. */
  resetKey?: string;
}

/** Returns `merchant` if an imported `description` contains a reference number. */
function getTitle({ statementId, merchant, description }: Transaction): string {
  if (!statementId || !merchant || !REFERENCE_NUMBER_PATTERN.test(description)) return description;
  return formatMerchant(merchant);
}

export function TransactionList({
  transactions,
  monthsState,
  header,
  empty,
  resetKey,
}: TransactionListProps): ReactElement {
  const { formatDay } = useFormat();
  const isReady = monthsState.status === 'ready';
  const sections = groupByDate(isReady ? transactions : []).map(([date, items]) => ({
    key: date,
    title: formatDay(date),
    trailing: <DaySpending transactions={items} />,
    items,
  }));
  return (
    <GroupedList
      resetKey={resetKey}
      header={sections.length > 0 ? header : undefined}
      sections={sections}
      getItemKey={({ id }) => id}
      renderItem={(record) => (
        <TransactionRow
          transaction={record}
          title={getTitle(record)}
          onPress={() => router.push(getRecordHref({ entity: 'transaction', record }))}
        />
      )}
      empty={isReady ? empty : <MonthsFallback {...monthsState} />}
    />
  );
}

export function MonthsFallback({ status, retry }: MonthsState): ReactElement {
  const { t } = useTranslation('money');
  if (status !== 'failed') return <LoadingState />;
  return <ErrorState title={t('transactions.loadFailed')} onRetry={retry} />;
}

function DaySpending({ transactions }: Pick<TransactionListProps, 'transactions'>): ReactElement {
  return <SectionTotal amountMinor={-summarizeSpending(transactions).totalMinor} />;
}
