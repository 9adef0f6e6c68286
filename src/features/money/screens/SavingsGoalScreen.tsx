import { router } from 'expo-router';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import {
  Amount,
  Button,
  GroupedList,
  HeroFigure,
  ListRow,
  RowGroup,
  useFormatAmount,
} from '@/components';
import { Column, Row } from '@/design-system';
import { getSavingsProgress } from '@/domain/progress';
import { RecordDetail } from '@/features/records';
import type { SavingsDeposit, SavingsGoal } from '@/generated/api';
import { useFormat, useTranslation } from '@/i18n';
import { useRecords } from '@/services';

import { EmptyHistory } from '../components/EmptyHistory';
import { MoneyDetailScreen } from '../components/MoneyDetailScreen';
import { sortNewestFirst } from '../sortNewestFirst';

export function SavingsGoalScreen(): ReactElement {
  return <RecordDetail entity="savingsGoal" View={SavingsGoalView} />;
}

function SavingsGoalView({ record: goal }: { record: SavingsGoal }): ReactElement {
  const { t } = useTranslation('money');
  const { today, formatDate } = useFormat();
  const formatAmount = useFormatAmount();
  const deposits = useRecords('savingsDeposit').filter(
    ({ savingsGoalId }) => savingsGoalId === goal.id,
  );
  const { savedMinor, remainingMinor, percent, monthlyNeededMinor } = getSavingsProgress(
    goal,
    deposits,
    today,
  );
  const depositHref = `/edit/deposit?savingsGoalId=${goal.id}`;

  return (
    <MoneyDetailScreen
      title={goal.name}
      editHref={`/edit/savings-goal?id=${goal.id}`}
      footer={
        <Row wrap>
          <Button
            isFlexible
            variant="secondary"
            icon={Minus}
            label={t('deposits.withdraw')}
            disabled={savedMinor <= 0}
            onPress={() => router.push(`${depositHref}&type=withdrawal`)}
          />
          <Button
            isFlexible
            icon={Plus}
            label={t('deposits.add')}
            onPress={() => router.push(depositHref)}
          />
        </Row>
      }
    >
      <GroupedList
        header={
          <Column>
            <HeroFigure
              label={t(remainingMinor > 0 ? 'savings.total' : 'savings.reached')}
              amountMinor={savedMinor}
              percent={percent}
              caption={t('amountOfTotal', {
                amount: `${percent}%`,
                total: formatAmount(goal.targetMinor),
              })}
            />
            <RowGroup>
              {remainingMinor > 0 && (
                <ListRow
                  title={t('savings.remaining')}
                  value={<Amount amountMinor={remainingMinor} />}
                />
              )}
              {monthlyNeededMinor !== null && (
                <ListRow
                  title={t('savings.monthlyNeeded')}
                  value={<Amount amountMinor={monthlyNeededMinor} color="accent" />}
                />
              )}
              <ListRow
                title={t('savings.deadline')}
                value={goal.deadline ? formatDate(goal.deadline) : t('savings.noDeadline')}
              />
            </RowGroup>
          </Column>
        }
        sections={[
          { key: 'history', title: t('savings.history'), items: sortNewestFirst(deposits) },
        ]}
        getItemKey={({ id }) => id}
        renderItem={(deposit) => <DepositRow deposit={deposit} />}
        empty={<EmptyHistory message={t('savings.noHistory')} />}
      />
    </MoneyDetailScreen>
  );
}

function DepositRow({ deposit }: { deposit: SavingsDeposit }): ReactElement {
  const { t } = useTranslation('money');
  const { formatDay } = useFormat();
  const isDeposit = deposit.amountMinor > 0;
  return (
    <ListRow
      icon={isDeposit ? Plus : Minus}
      tone={isDeposit ? 'accent' : 'danger'}
      title={t(isDeposit ? 'deposits.deposit' : 'deposits.withdrawal')}
      subtitle={formatDay(deposit.date)}
      value={
        <Amount
          amountMinor={deposit.amountMinor}
          variant="small"
          hasPlusSign
          color={isDeposit ? 'accent' : 'text'}
        />
      }
      onPress={() => router.push(`/edit/deposit?id=${deposit.id}`)}
    />
  );
}
