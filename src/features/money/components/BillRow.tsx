import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Amount, DateTile, ListRow } from '@/components';
import type { Tone } from '@/design-system';
import type { BillPeriod, BillStatus } from '@/domain/bills';
import { getRecordHref } from '@/features/records';
import { useTranslation } from '@/i18n';

import { useDescribeDue } from '../hooks/useDescribeDue';
import { PaidCheckbox } from './PaidCheckbox';

export const BILL_STATUS_TONES: Record<BillStatus, Tone> = {
  overdue: 'danger',
  due: 'warning',
  upcoming: 'neutral',
  paid: 'accent',
};

export function BillRow({ period }: { period: BillPeriod }): ReactElement {
  const { t } = useTranslation('money');
  const describeDue = useDescribeDue();
  const { bill, dueDate, status } = period;
  const isPaid = status === 'paid';
  const due = describeDue(dueDate);
  return (
    <ListRow
      leading={<DateTile date={dueDate} caption="month" tone={BILL_STATUS_TONES[status]} />}
      title={bill.name}
      subtitle={isPaid ? t('bills.statuses.paid') : due.text}
      subtitleColor={isPaid ? 'accent' : due.color}
      value={
        <Amount
          amountMinor={bill.amountMinor}
          variant="small"
          color={isPaid ? 'textSecondary' : 'text'}
        />
      }
      trailingControl={<PaidCheckbox period={period} />}
      onPress={() => router.push(getRecordHref({ entity: 'bill', record: bill }))}
    />
  );
}
