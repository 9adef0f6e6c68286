import type { ReactElement } from 'react';

import { Checkbox } from '@/components';
import type { BillPeriod } from '@/domain/bills';
import { useFormat, useTranslation } from '@/i18n';

import { useBillActions } from '../hooks/useBillActions';

export function PaidCheckbox({ period }: { period: BillPeriod }): ReactElement {
  const { t } = useTranslation('money');
  const { formatMonth } = useFormat();
  const { setPaid } = useBillActions();
  return (
    <Checkbox
      label={t('bills.paidToggle', { name: period.bill.name, month: formatMonth(period.month) })}
      isChecked={period.status === 'paid'}
      onChange={(isPaid) => setPaid(period, isPaid)}
    />
  );
}
