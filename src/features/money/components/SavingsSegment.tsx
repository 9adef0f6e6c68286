import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  EmptyState,
  GroupedList,
  HeroFigure,
  RECORD_APPEARANCE,
  useFormatAmount,
} from '@/components';
import { compareDeadlines } from '@/domain/comparators';
import { subtractAmounts, sumAmounts } from '@/domain/money';
import { getPercent, getSavingsProgress } from '@/domain/progress';
import { useTranslation } from '@/i18n';
import { useRecords, useToday } from '@/services';

import { SavingsCard } from './SavingsCard';

export function SavingsSegment(): ReactElement {
  const { t } = useTranslation('money');
  const formatAmount = useFormatAmount();
  const today = useToday();
  const goals = useRecords('savingsGoal');
  const deposits = useRecords('savingsDeposit');
  const cards = [...goals]
    .sort(compareDeadlines)
    .map((goal) => ({ goal, progress: getSavingsProgress(goal, deposits, today) }));
  const targetMinor = sumAmounts(goals.map((goal) => goal.targetMinor));
  // One goal's surplus does not count towards another's target.
  const remainingMinor = sumAmounts(cards.map(({ progress }) => progress.remainingMinor));

  const hero = (
    <HeroFigure
      label={t('savings.total')}
      amountMinor={sumAmounts(cards.map(({ progress }) => progress.savedMinor))}
      percent={getPercent(subtractAmounts(targetMinor, remainingMinor), targetMinor)}
      caption={
        remainingMinor > 0
          ? t('savings.toGo', { amount: formatAmount(remainingMinor) })
          : t('savings.reached')
      }
    />
  );
  return (
    <GroupedList
      variant="cards"
      header={goals.length > 0 ? hero : undefined}
      sections={[
        { key: 'active', items: cards.filter(({ progress }) => progress.remainingMinor > 0) },
        {
          key: 'reached',
          title: t('savings.reachedSection'),
          items: cards.filter(({ progress }) => progress.remainingMinor === 0),
        },
      ]}
      getItemKey={({ goal }) => goal.id}
      renderItem={(card) => <SavingsCard {...card} />}
      empty={
        <EmptyState
          {...RECORD_APPEARANCE.savingsGoal}
          title={t('savings.emptyTitle')}
          message={t('savings.emptyMessage')}
          action={{ label: t('savings.new'), onPress: () => router.push('/edit/savings-goal') }}
        />
      }
    />
  );
}
