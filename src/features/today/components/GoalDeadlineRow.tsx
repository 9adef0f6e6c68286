import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow, RECORD_APPEARANCE } from '@/components';
import { GoalBadge, useGoalProgress } from '@/features/goals';
import { getRecordHref } from '@/features/records';
import type { Goal } from '@/generated/api';
import { useTranslation } from '@/i18n';

export function GoalDeadlineRow({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation('today');
  const { doneCount, totalCount } = useGoalProgress(goal.id);
  return (
    <ListRow
      {...RECORD_APPEARANCE.goal}
      title={goal.title}
      subtitle={totalCount > 0 ? t('progress', { doneCount, count: totalCount }) : undefined}
      value={<GoalBadge goal={goal} />}
      onPress={() => router.navigate(getRecordHref({ entity: 'goal', record: goal }))}
    />
  );
}
