import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Button, DateTile, GroupedList, HeroFigure, ListRow } from '@/components';
import {
  getBillPaymentId,
  getCurrentBillPeriod,
  listBillPeriods,
  type BillPeriod,
} from '@/domain/bills';
import { addMonths, getMonth, toLocalDate } from '@/domain/dates';
import { RecordDetail } from '@/features/records';
import type { Bill } from '@/generated/api';
import { useFormat, useTranslation } from '@/i18n';
import { useRecord, useRecords } from '@/services';

import { BILL_STATUS_TONES } from '../components/BillRow';
import { MoneyDetailScreen } from '../components/MoneyDetailScreen';
import { PaidCheckbox } from '../components/PaidCheckbox';
import { useBillActions } from '../hooks/useBillActions';
import { useDescribeDue } from '../hooks/useDescribeDue';

export function BillScreen(): ReactElement {
  return <RecordDetail entity="bill" View={BillView} />;
}

function BillView({ record: bill }: { record: Bill }): ReactElement {
  const { t } = useTranslation(['money', 'common']);
  const { today, formatMonth } = useFormat();
  const { setPaid } = useBillActions();
  const payments = useRecords('billPayment');
  const currentPeriod = getCurrentBillPeriod(bill, payments, today);
  // Next month is listed so that it can be paid early.
  const nextMonth = addMonths(getMonth(today), 1);
  const lastMonth = bill.startMonth > nextMonth ? bill.startMonth : nextMonth;
  const periods = listBillPeriods(bill, payments, lastMonth, today).reverse();

  return (
    <MoneyDetailScreen
      title={bill.name}
      editHref={`/edit/bill?id=${bill.id}`}
      footer={
        currentPeriod.status !== 'paid' && (
          <Button
            icon={Check}
            label={t('bills.markPaid', { month: formatMonth(currentPeriod.month, 'long') })}
            onPress={() => setPaid(currentPeriod, true)}
          />
        )
      }
    >
      <GroupedList
        header={
          <HeroFigure
            label={t('common:recordKinds.bill')}
            amountMinor={bill.amountMinor}
            caption={t('common:repeat.monthlyOn', { day: bill.dueDay })}
          />
        }
        sections={[{ key: 'history', title: t('bills.history'), items: periods }]}
        getItemKey={({ month }) => month}
        renderItem={(period) => <PeriodRow period={period} />}
      />
    </MoneyDetailScreen>
  );
}

function PeriodRow({ period }: { period: BillPeriod }): ReactElement {
  const { t } = useTranslation('money');
  const { timeZone, formatDate, formatMonth } = useFormat();
  const describeDue = useDescribeDue();
  const { bill, month, dueDate, status } = period;
  const payment = useRecord('billPayment', getBillPaymentId(bill.id, month));
  const due = describeDue(dueDate);
  return (
    <ListRow
      leading={<DateTile date={dueDate} tone={BILL_STATUS_TONES[status]} />}
      title={formatMonth(month)}
      subtitle={
        payment
          ? t('bills.paidOn', { date: formatDate(toLocalDate(payment.createdAt, timeZone)) })
          : due.text
      }
      subtitleColor={payment ? 'accent' : due.color}
      trailingControl={<PaidCheckbox period={period} />}
    />
  );
}
