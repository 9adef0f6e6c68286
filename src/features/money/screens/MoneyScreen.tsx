import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';

import {
  AmountMaskButton,
  FloatingAddButton,
  SegmentedControl,
  TabScreen,
  useRouteParamState,
} from '@/components';
import { getMonth } from '@/domain/dates';
import { SyncStatus } from '@/features/sync';
import { zCalendarMonth } from '@/generated/api/zod.gen';
import { useTranslation } from '@/i18n';
import { useToday } from '@/services';

import { BillsSegment } from '../components/BillsSegment';
import { ReceivablesSegment } from '../components/ReceivablesSegment';
import { SavingsSegment } from '../components/SavingsSegment';
import { TransactionsSegment } from '../components/TransactionsSegment';

const segmentSchema = z.enum(['savings', 'bills', 'receivables', 'transactions']);

export function MoneyScreen(): ReactElement {
  const { t } = useTranslation(['money', 'common']);
  const today = useToday();
  const [segment, setSegment] = useRouteParamState('segment', segmentSchema, 'savings');
  const [month, setMonth] = useRouteParamState('month', zCalendarMonth, getMonth(today));
  const addHrefs = {
    savings: '/edit/savings-goal',
    bills: '/edit/bill',
    receivables: '/edit/receivable',
    transactions: `/edit/transaction?month=${month}`,
  };

  return (
    <TabScreen
      title={t('common:tabs.money')}
      status={<SyncStatus />}
      actions={<AmountMaskButton />}
      toolbar={
        <SegmentedControl
          segments={segmentSchema.options.map((value) => ({
            value,
            label: t(`segments.${value}`),
          }))}
          value={segment}
          onChange={setSegment}
        />
      }
    >
      {segment === 'savings' && <SavingsSegment />}
      {segment === 'bills' && <BillsSegment />}
      {segment === 'receivables' && <ReceivablesSegment />}
      {segment === 'transactions' && <TransactionsSegment month={month} onMonthChange={setMonth} />}
      <FloatingAddButton
        label={t(`${segment}.add`)}
        onPress={() => router.push(addHrefs[segment])}
      />
    </TabScreen>
  );
}
