import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { Banner, HeroCard, ProgressBar } from '@/components';
import { Column, Row, Text } from '@/design-system';
import type { GoalProgress } from '@/domain/progress';
import type { Goal } from '@/generated/api';
import { useTranslation } from '@/i18n';

import { DeadlineLine } from './DeadlineLine';

interface GoalSummaryProps {
  goal: Goal;
  progress: GoalProgress;
  onAchieve: () => void;
}

export function GoalSummary({ goal, progress, onAchieve }: GoalSummaryProps): ReactElement {
  const { t } = useTranslation('goals');
  const { doneCount, totalCount, percent } = progress;
  return (
    <Column>
      <HeroCard>
        <Column gap={4}>
          <Text role="heading" variant="title" color="onHero">
            {goal.title}
          </Text>
          {goal.notes ? (
            <Text variant="small" color="onHeroSecondary" selectable>
              {goal.notes}
            </Text>
          ) : null}
        </Column>
        <DeadlineLine goal={goal} color="onHeroSecondary" />
        <Row wrap justify="space-between" align="baseline">
          <Text variant="display" color="onHero">
            {percent}%
          </Text>
          <Text variant="small" color="onHeroSecondary">
            {totalCount > 0 ? t('doneOfTotal', { doneCount, totalCount }) : t('noTasks')}
          </Text>
        </Row>
        <ProgressBar
          label={t('progressLabel', { title: goal.title })}
          percent={percent}
          color="heroAccent"
          trackColor="heroMuted"
        />
      </HeroCard>
      {goal.status === 'active' && percent === 100 && (
        <Banner
          tone="accent"
          icon={Trophy}
          message={t('tasks.allDone')}
          action={{ label: t('tasks.confirmAchieved'), onPress: onAchieve }}
        />
      )}
    </Column>
  );
}
