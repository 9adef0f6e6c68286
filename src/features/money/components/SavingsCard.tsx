import { router } from 'expo-router';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';

import { Card, IconTile, ProgressBar, RECORD_APPEARANCE, useFormatAmount } from '@/components';
import { CHROME_MAX_FONT_SCALE, Column, Row, Text } from '@/design-system';
import type { SavingsProgress } from '@/domain/progress';
import { getRecordHref } from '@/features/records';
import type { SavingsGoal } from '@/generated/api';
import { useFormat, useTranslation } from '@/i18n';

interface SavingsCardProps {
  goal: SavingsGoal;
  progress: SavingsProgress;
}

export function SavingsCard({ goal, progress }: SavingsCardProps): ReactElement {
  const { t } = useTranslation('money');
  const { today, formatDate } = useFormat();
  const formatAmount = useFormatAmount();
  const { savedMinor, remainingMinor, percent, monthlyNeededMinor } = progress;
  const isReached = remainingMinor === 0;
  const isLate = !isReached && goal.deadline !== null && goal.deadline < today;

  function describeStatus(): string {
    if (isReached) return t('savings.reached');
    if (!goal.deadline) return t('savings.noDeadline');
    return t(isLate ? 'savings.deadlinePassed' : 'savings.byDate', {
      date: formatDate(goal.deadline),
    });
  }

  return (
    <Card onPress={() => router.push(getRecordHref({ entity: 'savingsGoal', record: goal }))}>
      <Row gap={12}>
        <IconTile icon={isReached ? PartyPopper : RECORD_APPEARANCE.savingsGoal.icon} />
        <Column flex={1} gap={0}>
          <Text weight="semibold" numberOfLines={3}>
            {goal.name}
          </Text>
          <Text variant="small" color={isLate ? 'danger' : 'textSecondary'}>
            {describeStatus()}
          </Text>
        </Column>
        <Text
          variant="subheading"
          weight="bold"
          color="accent"
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        >
          {percent}%
        </Text>
      </Row>
      <ProgressBar label={goal.name} percent={percent} />
      <Row wrap justify="space-between" style={{ rowGap: 2 }}>
        <Text variant="caption" weight="medium">
          {t('amountOfTotal', {
            amount: formatAmount(savedMinor),
            total: formatAmount(goal.targetMinor),
          })}
        </Text>
        {monthlyNeededMinor !== null && !isLate && (
          <Text variant="caption" color="textSecondary">
            {t('savings.perMonth', { amount: formatAmount(monthlyNeededMinor) })}
          </Text>
        )}
      </Row>
    </Card>
  );
}
