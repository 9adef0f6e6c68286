import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import {
  Amount,
  Avatar,
  Button,
  GroupedList,
  HeroFigure,
  ListRow,
  RECORD_APPEARANCE,
  RowGroup,
  Toggle,
  useFormatAmount,
} from '@/components';
import { Column } from '@/design-system';
import { getPercent } from '@/domain/progress';
import { getReceivableBalance, type ReceivableBalance } from '@/domain/receivables';
import { getRecordHref, RecordDetail } from '@/features/records';
import type { Receivable } from '@/generated/api';
import { useFormat, useTranslation } from '@/i18n';
import { useRecord, useRecords } from '@/services';

import { EmptyHistory } from '../components/EmptyHistory';
import { MoneyDetailScreen } from '../components/MoneyDetailScreen';
import { useDescribeDue } from '../hooks/useDescribeDue';
import { useSettledToggle } from '../hooks/useSettledToggle';
import { sortNewestFirst } from '../sortNewestFirst';

export function ReceivableScreen(): ReactElement {
  return <RecordDetail entity="receivable" View={ReceivableView} />;
}

function ReceivableView({ record: receivable }: { record: Receivable }): ReactElement {
  const { t } = useTranslation('money');
  const { formatDay } = useFormat();
  const formatAmount = useFormatAmount();
  const repayments = useRecords('repayment').filter(
    ({ receivableId }) => receivableId === receivable.id,
  );
  const balance = getReceivableBalance(receivable, repayments);
  const { repaidMinor, balanceMinor } = balance;

  return (
    <MoneyDetailScreen
      title={receivable.personName}
      editHref={`/edit/receivable?id=${receivable.id}`}
      footer={
        balanceMinor > 0 && (
          <Button
            icon={Plus}
            label={t('repayments.add')}
            onPress={() => router.push(`/edit/repayment?receivableId=${receivable.id}`)}
          />
        )
      }
    >
      <GroupedList
        header={
          <Column>
            <HeroFigure
              label={t('receivables.balance')}
              amountMinor={balanceMinor}
              percent={getPercent(repaidMinor, receivable.amountMinor)}
              caption={t('receivables.repaid', {
                amount: formatAmount(repaidMinor),
                total: formatAmount(receivable.amountMinor),
              })}
            />
            <ReceivableFacts balance={balance} />
          </Column>
        }
        sections={[
          { key: 'history', title: t('repayments.history'), items: sortNewestFirst(repayments) },
        ]}
        getItemKey={({ id }) => id}
        renderItem={({ id, date, amountMinor }) => (
          <ListRow
            {...RECORD_APPEARANCE.repayment}
            title={formatDay(date)}
            value={<Amount amountMinor={amountMinor} variant="small" color="accent" hasPlusSign />}
            onPress={() => router.push(`/edit/repayment?id=${id}`)}
          />
        )}
        empty={balanceMinor > 0 ? <EmptyHistory message={t('repayments.noHistory')} /> : undefined}
      />
    </MoneyDetailScreen>
  );
}

function ReceivableFacts({ balance }: { balance: ReceivableBalance }): ReactElement {
  const { t } = useTranslation('money');
  const { formatDate } = useFormat();
  const describeDue = useDescribeDue();
  const settledToggle = useSettledToggle(balance);
  const { personId, purpose, dueDate } = balance.receivable;
  const person = useRecord('memoryEntry', personId);
  const due = dueDate && !settledToggle.isChecked ? describeDue(dueDate) : undefined;
  return (
    <RowGroup>
      {purpose !== '' && <ListRow title={t('receivables.purpose')} value={purpose} />}
      <ListRow
        title={t('receivables.dueDate')}
        subtitle={due?.text}
        subtitleColor={due?.color}
        value={dueDate ? formatDate(dueDate) : t('receivables.noDueDate')}
      />
      <ListRow
        title={t('receivables.settled')}
        subtitle={t(
          settledToggle.disabled ? 'receivables.repaidInFull' : 'receivables.settledHint',
        )}
        trailingControl={<Toggle {...settledToggle} />}
      />
      {person && (
        <ListRow
          leading={<Avatar name={person.name} />}
          title={person.name}
          subtitle={t('receivables.remembered')}
          hasChevron
          onPress={() => router.push(getRecordHref({ entity: 'memoryEntry', record: person }))}
        />
      )}
    </RowGroup>
  );
}
