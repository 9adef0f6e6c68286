import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';

import { Card, IconButton, MonthSwitcher, SearchField, useBackButton } from '@/components';
import { Box, GUTTER, Row } from '@/design-system';
import { useTranslation } from '@/i18n';
import { useValueAfterPaint } from '@/services';

import { MonthTransactions, type MonthProps } from './MonthTransactions';
import { TransactionSearch } from './TransactionSearch';

export function TransactionsSegment({ month, onMonthChange }: MonthProps): ReactElement {
  const { t } = useTranslation('money');
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const deferredQuery = useValueAfterPaint(query?.trim() ?? '');
  useBackButton(query === null ? undefined : () => setQuery(null));

  if (query !== null) {
    return (
      <>
        <Row paddingX={GUTTER} paddingBottom={8}>
          <IconButton
            icon={ArrowLeft}
            label={t('transactions.closeSearch')}
            onPress={() => setQuery(null)}
          />
          <Box flex={1}>
            <SearchField
              label={t('transactions.search')}
              value={query}
              onChange={setQuery}
              autoFocus
            />
          </Box>
        </Row>
        <TransactionSearch query={deferredQuery} />
      </>
    );
  }
  return (
    <>
      <Row paddingX={GUTTER} paddingBottom={8}>
        <Card flex={1} padding={0} radius="full">
          <MonthSwitcher month={month} onChange={onMonthChange} />
        </Card>
        <IconButton icon={Search} label={t('transactions.search')} onPress={() => setQuery('')} />
      </Row>
      <MonthTransactions month={month} onMonthChange={onMonthChange} />
    </>
  );
}
