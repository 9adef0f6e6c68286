import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Banner, Button, EmptyState, RECORD_APPEARANCE } from '@/components';
import { Column } from '@/design-system';
import { getMonth } from '@/domain/dates';
import { getSpendingCategory, summarizeSpending } from '@/domain/spending';
import type { Category } from '@/generated/api';
import { useFormat, useTranslation } from '@/i18n';
import { useMonths, useRecords, useUnloadedMonths } from '@/services';

import { useCategoryLabel } from '../categories';
import { ImportButtons } from './ImportButtons';
import { SpendingChart } from './SpendingChart';
import { SpendingHero } from './SpendingHero';
import { TransactionList } from './TransactionList';

export interface MonthProps {
  month: string;
  onMonthChange: (month: string) => void;
}

export function MonthTransactions({ month, onMonthChange }: MonthProps): ReactElement {
  const { t } = useTranslation('money');
  const { formatMonth } = useFormat();
  const getCategoryLabel = useCategoryLabel();
  const monthsState = useMonths('transaction', [month]);
  const loadedTransactions = useRecords('transaction');
  const [selectedCategory, setSelectedCategory] = useState<Category | null>(null);
  // A `key` would also reset the selection, but would mount every row again.
  const [previousMonth, setPreviousMonth] = useState(month);
  if (month !== previousMonth) {
    setPreviousMonth(month);
    setSelectedCategory(null);
  }

  const transactions = loadedTransactions.filter(({ date }) => date.startsWith(month));
  const spending = summarizeSpending(transactions);
  // An edit can remove the selected category from the legend.
  const filterCategory =
    spending.categories.find(({ category }) => category === selectedCategory)?.category ?? null;

  return (
    <TransactionList
      resetKey={month}
      monthsState={monthsState}
      transactions={
        filterCategory
          ? transactions.filter(
              (transaction) => getSpendingCategory(transaction) === filterCategory,
            )
          : transactions
      }
      header={
        <Column>
          <SpendingHero
            month={month}
            transactions={transactions}
            spentMinor={spending.totalMinor}
          />
          <ImportButtons />
          {spending.totalMinor > 0 && (
            <SpendingChart
              spending={spending}
              selectedCategory={filterCategory}
              onSelect={setSelectedCategory}
            />
          )}
          {filterCategory && (
            <Banner
              tone="accent"
              icon={ListFilter}
              message={t('chart.filteredBy', { category: getCategoryLabel(filterCategory) })}
              onDismiss={() => setSelectedCategory(null)}
            />
          )}
        </Column>
      }
      empty={
        <EmptyState
          icon={RECORD_APPEARANCE.transaction.icon}
          title={t('transactions.emptyTitle', { month: formatMonth(month, 'long') })}
          message={t('transactions.emptyMessage')}
        >
          <ImportButtons />
          <LatestMonthButton month={month} onMonthChange={onMonthChange} />
        </EmptyState>
      }
    />
  );
}

/** Opens the latest month before `month` that has transactions. */
function LatestMonthButton({ month, onMonthChange }: MonthProps): ReactNode {
  const { t } = useTranslation('money');
  const { formatMonth } = useFormat();
  const loadedMonths = useRecords('transaction').map(({ date }) => getMonth(date));
  const latestMonth = [...new Set([...loadedMonths, ...useUnloadedMonths('transaction')])]
    .filter((other) => other < month)
    .sort()
    .at(-1);
  if (!latestMonth) return null;
  return (
    <Button
      variant="ghost"
      label={t('transactions.showMonth', { month: formatMonth(latestMonth) })}
      onPress={() => onMonthChange(latestMonth)}
    />
  );
}
