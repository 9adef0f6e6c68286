import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Amount, Avatar, Checkbox, ListRow } from '@/components';
import { Text } from '@/design-system';
import { getPercent } from '@/domain/progress';
import type { ReceivableBalance } from '@/domain/receivables';
import { getRecordHref } from '@/features/records';
import { useTranslation } from '@/i18n';

import { useDescribeDue } from '../hooks/useDescribeDue';
import { useSettledToggle } from '../hooks/useSettledToggle';

interface ReceivableRowProps {
  balance: ReceivableBalance;
  /** The section label names the person, so the purpose becomes the title. */
  isGroupedByPerson?: boolean;
}

export function ReceivableRow({ balance, isGroupedByPerson }: ReceivableRowProps): ReactElement {
  const { t } = useTranslation('money');
  const describeDue = useDescribeDue();
  const settledToggle = useSettledToggle(balance);
  const { receivable, repaidMinor, balanceMinor } = balance;
  const { personName, purpose, dueDate, amountMinor } = receivable;
  const isSettled = settledToggle.isChecked;
  const due = dueDate && !isSettled ? describeDue(dueDate) : null;
  return (
    <ListRow
      leading={<Avatar name={personName} />}
      title={isGroupedByPerson ? purpose || t('receivables.noPurpose') : personName}
      subtitle={
        <>
          {!isGroupedByPerson && purpose !== '' && (
            <Text variant="small" color="textSecondary" numberOfLines={2}>
              {purpose}
            </Text>
          )}
          {!isSettled && repaidMinor > 0 && (
            <Text variant="small" color="textSecondary">
              {t('receivables.percentRepaid', { percent: getPercent(repaidMinor, amountMinor) })}
            </Text>
          )}
          {due && (
            <Text variant="small" color={due.color}>
              {due.text}
            </Text>
          )}
        </>
      }
      value={
        <Amount
          amountMinor={isSettled ? amountMinor : balanceMinor}
          variant="small"
          color={isSettled ? 'textSecondary' : 'text'}
        />
      }
      trailingControl={<Checkbox {...settledToggle} />}
      onPress={() => router.push(getRecordHref({ entity: 'receivable', record: receivable }))}
    />
  );
}
