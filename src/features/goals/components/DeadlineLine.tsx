import type { ReactElement } from 'react';

import { Row, Text, type ColorName } from '@/design-system';
import type { Goal } from '@/generated/api';
import { useFormat, useTranslation } from '@/i18n';

import { GoalBadge } from './GoalBadge';

export function DeadlineLine({ goal, color }: { goal: Goal; color: ColorName }): ReactElement {
  const { t } = useTranslation('goals');
  const { formatDate } = useFormat();
  return (
    <Row wrap style={{ rowGap: 4 }}>
      <GoalBadge goal={goal} />
      <Text variant="small" color={color}>
        {goal.deadline
          ? t('deadline.date', { date: formatDate(goal.deadline) })
          : t('deadline.none')}
      </Text>
    </Row>
  );
}
