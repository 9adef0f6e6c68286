import { router } from 'expo-router';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Card, IconTile, ProgressBar, RECORD_APPEARANCE } from '@/components';
import { Column, Icon, Row, Text } from '@/design-system';
import { getRecordHref } from '@/features/records';
import type { Goal } from '@/generated/api';
import { useTranslation } from '@/i18n';

import { useGoalProgress } from '../hooks/useGoalProgress';
import { DeadlineLine } from './DeadlineLine';

const TONE_BY_STATUS = { active: 'violet', achieved: 'accent', dropped: 'neutral' } as const;

export function GoalCard({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation('goals');
  const { doneCount, totalCount, percent, nextTask } = useGoalProgress(goal.id);
  const tone = TONE_BY_STATUS[goal.status];
  const hasNextStep = goal.status === 'active' && (nextTask !== null || totalCount === 0);
  return (
    <Card gap={16} onPress={() => router.navigate(getRecordHref({ entity: 'goal', record: goal }))}>
      <Row gap={12} align="flex-start">
        <IconTile icon={RECORD_APPEARANCE.goal.icon} tone={tone} />
        <Column flex={1} gap={4}>
          <Text variant="subheading" numberOfLines={3}>
            {goal.title}
          </Text>
          <DeadlineLine goal={goal} color="textSecondary" />
        </Column>
      </Row>
      {totalCount > 0 && (
        <Row gap={12}>
          <Column flex={1}>
            <ProgressBar
              label={t('progressLabel', { title: goal.title })}
              percent={percent}
              color={tone}
            />
          </Column>
          <Text variant="small" weight="semibold">
            {t('progress', { doneCount, totalCount, percent })}
          </Text>
        </Row>
      )}
      {hasNextStep && (
        <Row paddingX={12} paddingY={8} radius="control" background="background">
          <Icon icon={nextTask ? CornerDownRight : Plus} size={16} color={tone} />
          <Text variant="small" flex={1} numberOfLines={2}>
            {nextTask ? t('nextTask', { title: nextTask.title }) : t('addFirstTask')}
          </Text>
        </Row>
      )}
    </Card>
  );
}
