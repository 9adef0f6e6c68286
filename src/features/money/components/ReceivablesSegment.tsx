import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  EmptyState,
  GroupedList,
  HeroFigure,
  RECORD_APPEARANCE,
  useFormatAmount,
} from '@/components';
import { compareNewestFirst } from '@/domain/comparators';
import { sumAmounts } from '@/domain/money';
import {
  getReceivableBalance,
  groupBalancesByPerson,
  listOpenReceivables,
  type ReceivableBalance,
} from '@/domain/receivables';
import { useTranslation } from '@/i18n';
import { useRecords, useToday } from '@/services';

import { ReceivableRow } from './ReceivableRow';
import { SectionTotal } from './SectionTotal';

function sumBalances(balances: readonly ReceivableBalance[]): number {
  return sumAmounts(balances.map(({ balanceMinor }) => balanceMinor));
}

export function ReceivablesSegment(): ReactElement {
  const { t } = useTranslation('money');
  const formatAmount = useFormatAmount();
  const today = useToday();
  const receivables = useRecords('receivable');
  const repayments = useRecords('repayment');
  const openBalances = listOpenReceivables(receivables, repayments);
  const people = groupBalancesByPerson(openBalances);
  const settledBalances = receivables
    .map((receivable) => getReceivableBalance(receivable, repayments))
    .filter(({ balanceMinor }) => balanceMinor === 0)
    .sort((a, b) => compareNewestFirst(a.receivable, b.receivable));

  function describeTotal(): string {
    if (people.length === 0) return t('receivables.allSettled');
    const personCount = t('receivables.personCount', { count: people.length });
    const overdueMinor = sumBalances(
      openBalances.filter(({ receivable: { dueDate } }) => dueDate !== null && dueDate < today),
    );
    if (overdueMinor === 0) return personCount;
    return `${personCount} · ${t('receivables.overdueAmount', { amount: formatAmount(overdueMinor) })}`;
  }

  const hero = (
    <HeroFigure
      label={t('receivables.total')}
      amountMinor={sumBalances(openBalances)}
      caption={describeTotal()}
    />
  );
  return (
    <GroupedList
      header={receivables.length > 0 ? hero : undefined}
      sections={[
        ...people.map((person) => ({
          key: `person/${person.personName}`,
          title: person.personName,
          trailing: <SectionTotal amountMinor={person.balanceMinor} />,
          items: person.receivables,
        })),
        {
          key: 'settled',
          title: t('receivables.settled'),
          count: settledBalances.length,
          isCollapsible: true,
          items: settledBalances,
        },
      ]}
      getItemKey={({ receivable }) => receivable.id}
      renderItem={(balance) => (
        <ReceivableRow balance={balance} isGroupedByPerson={balance.balanceMinor > 0} />
      )}
      empty={
        <EmptyState
          {...RECORD_APPEARANCE.receivable}
          title={t('receivables.emptyTitle')}
          message={t('receivables.emptyMessage')}
          action={{ label: t('receivables.new'), onPress: () => router.push('/edit/receivable') }}
        />
      }
    />
  );
}
