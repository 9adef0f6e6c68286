import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  EmptyState,
  FloatingAddButton,
  GroupedList,
  RECORD_APPEARANCE,
  TabScreen,
} from '@/components';
import { compareDeadlines } from '@/domain/comparators';
import { SyncStatus } from '@/features/sync';
import { zGoalStatus } from '@/generated/api/zod.gen';
import { useTranslation } from '@/i18n';
import { useRecords } from '@/services';

import { GoalCard } from '../components/GoalCard';

function openNewGoalForm(): void {
  router.navigate('/edit/goal');
}

export function GoalsScreen(): ReactElement {
  const { t } = useTranslation(['goals', 'common']);
  const goals = useRecords('goal');
  const hasActiveGoal = goals.some((goal) => goal.status === 'active');
  const sections = zGoalStatus.options.map((status) => {
    const items = goals.filter((goal) => goal.status === status).sort(compareDeadlines);
    const isCollapsible = hasActiveGoal && status !== 'active';
    return {
      key: status,
      title: t(`statuses.${status}`),
      count: items.length,
      items,
      isCollapsible,
    };
  });

  return (
    <TabScreen title={t('common:tabs.goals')} status={<SyncStatus />}>
      <GroupedList
        variant="cards"
        sections={sections}
        getItemKey={(goal) => goal.id}
        renderItem={(goal) => <GoalCard goal={goal} />}
        empty={
          <EmptyState
            {...RECORD_APPEARANCE.goal}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{ label: t('form.new'), onPress: openNewGoalForm }}
          />
        }
      />
      <FloatingAddButton label={t('add')} onPress={openNewGoalForm} />
    </TabScreen>
  );
}
