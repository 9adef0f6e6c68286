import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { EmptyState, NoSearchResults, useFormatAmount } from '@/components';
import { Box, Text } from '@/design-system';
import { summarizeSpending } from '@/domain/spending';
import { useTranslation } from '@/i18n';
import { useMonths, useRecords } from '@/services';

import { useCategoryLabel } from '../categories';
import { searchTransactions } from '../transactionQueries';
import { TransactionList } from './TransactionList';

export function TransactionSearch({ query }: { query: string }): ReactElement {
  const { t } = useTranslation('money');
  const formatAmount = useFormatAmount();
  const monthsState = useMonths('transaction', 'all');
  const results = searchTransactions(useRecords('transaction'), query, useCategoryLabel());
  const amount = formatAmount(summarizeSpending(results).totalMinor);
  return (
    <TransactionList
      monthsState={monthsState}
      transactions={results}
      header={
        <Box padding={4}>
          <Text aria-live="polite" variant="small" weight="medium">
            {t('transactions.results', { count: results.length, amount })}
          </Text>
        </Box>
      }
      empty={
        query ? (
          <NoSearchResults query={query} />
        ) : (
          <EmptyState
            icon={Search}
            tone="neutral"
            title={t('transactions.searchTitle')}
            message={t('transactions.searchMessage')}
          />
        )
      }
    />
  );
}
