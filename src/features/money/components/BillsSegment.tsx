import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  EmptyState,
  GroupedList,
  HeroFigure,
  RECORD_APPEARANCE,
  type ListSection,
} from '@/components';
import type { BillPeriod, BillStatus } from '@/domain/bills';
import { getPercent } from '@/domain/progress';
import { useTranslation } from '@/i18n';
import { useRecords, useToday } from '@/services';

import { buildBillOverview, sumBillAmounts } from '../billOverview';
import { BillRow } from './BillRow';
import { SectionTotal } from './SectionTotal';

const SECTION_ORDER: readonly BillStatus[] = ['overdue', 'due', 'upcoming', 'paid'];

export function BillsSegment(): ReactElement {
  const { t } = useTranslation('money');
  const { periods, unpaidMinor, paidCount, totalCount } = buildBillOverview(
    useRecords('bill'),
    useRecords('billPayment'),
    useToday(),
  );
  const sections = SECTION_ORDER.map((status): ListSection<BillPeriod> => {
    const items = periods.filter((period) => period.status === status);
    return {
      key: status,
      title: t(`bills.statuses.${status}`),
      color: status === 'overdue' ? 'danger' : undefined,
      trailing: <SectionTotal amountMinor={sumBillAmounts(items)} />,
      items,
    };
  });

  const hero = (
    <HeroFigure
      label={t('bills.total')}
      amountMinor={unpaidMinor}
      percent={totalCount > 0 ? getPercent(paidCount, totalCount) : undefined}
      caption={
        totalCount > 0 ? t('bills.paidCount', { paidCount, totalCount }) : t('bills.nothingDue')
      }
    />
  );
  return (
    <GroupedList
      header={periods.length > 0 ? hero : undefined}
      sections={sections}
      getItemKey={({ bill, month }) => `${bill.id}/${month}`}
      renderItem={(period) => <BillRow period={period} />}
      empty={
        <EmptyState
          {...RECORD_APPEARANCE.bill}
          title={t('bills.emptyTitle')}
          message={t('bills.emptyMessage')}
          action={{ label: t('bills.new'), onPress: () => router.push('/edit/bill') }}
        />
      }
    />
  );
}
