import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { Badge } from '@/components';
import { countDaysBetween } from '@/domain/dates';
import type { Goal } from '@/generated/api';
import { useTranslation } from '@/i18n';
import { useToday } from '@/services';

/** A deadline within this many days has the warning tone. */
const NEAR_DEADLINE_DAYS = 7;

/** Shows the days left until an active goal's deadline, or the status of any other goal. */
export function GoalBadge({ goal }: { goal: Goal }): ReactElement | null {
  const { t } = useTranslation('goals');
  const today = useToday();
  if (goal.status === 'achieved')
    return <Badge label={t('statuses.achieved')} tone="accent" icon={Trophy} />;
  if (goal.status === 'dropped') return <Badge label={t('statuses.dropped')} />;
  if (!goal.deadline) return null;

  const dayCount = countDaysBetween(today, goal.deadline);
  if (dayCount < 0)
    return <Badge label={t('deadline.overdue', { count: -dayCount })} tone="danger" />;
  return (
    <Badge
      label={dayCount === 0 ? t('deadline.today') : t('deadline.left', { count: dayCount })}
      tone={dayCount <= NEAR_DEADLINE_DAYS ? 'warning' : 'violet'}
    />
  );
}
