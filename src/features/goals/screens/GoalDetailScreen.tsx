import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';

import { DetailScreen, EmptyState, GroupedList, IconButton, RECORD_APPEARANCE } from '@/components';
import { Column } from '@/design-system';
import { QuickAddField, TaskRow } from '@/features/lists';
import { RecordDetail } from '@/features/records';
import type { Goal } from '@/generated/api';
import { useTranslation } from '@/i18n';

import { GoalStatusRows } from '../components/GoalStatusRows';
import { GoalSummary } from '../components/GoalSummary';
import { LinkTasksButton } from '../components/LinkTasksButton';
import { useGoalActions } from '../hooks/useGoalActions';
import { useGoalProgress } from '../hooks/useGoalProgress';

const TASK_STATUSES = ['open', 'done'] as const;

export function GoalDetailScreen(): ReactElement {
  return <RecordDetail entity="goal" View={GoalView} />;
}

function GoalView({ record: goal }: { record: Goal }): ReactElement {
  const { t } = useTranslation(['goals', 'common']);
  const progress = useGoalProgress(goal.id);
  const { setStatus, linkTasks, unlinkTask } = useGoalActions(goal);
  const isActive = goal.status === 'active';
  const sections = TASK_STATUSES.map((status) => {
    const items = progress.tasks.filter((task) => task.status === status);
    return { key: status, title: t(`tasks.${status}`), count: items.length, items };
  });

  return (
    <DetailScreen
      title={t('common:recordKinds.goal')}
      isScrollable={false}
      actions={
        <IconButton
          icon={Pencil}
          label={t('form.edit')}
          onPress={() => router.navigate(`/edit/goal?id=${goal.id}`)}
        />
      }
      footer={isActive && <QuickAddField type="task" goalId={goal.id} label={t('tasks.add')} />}
    >
      <GroupedList
        sections={sections}
        getItemKey={(task) => task.id}
        renderItem={(task) => (
          <TaskRow
            item={task}
            isGoalHidden
            trailingControl={
              <IconButton
                icon={Unlink}
                label={t('tasks.unlink', { title: task.title })}
                variant="plain"
                onPress={() => unlinkTask(task.id)}
              />
            }
          />
        )}
        header={
          <GoalSummary goal={goal} progress={progress} onAchieve={() => setStatus('achieved')} />
        }
        empty={
          isActive ? (
            <EmptyState
              {...RECORD_APPEARANCE.task}
              title={t('tasks.firstTitle')}
              message={t('tasks.firstMessage')}
            />
          ) : undefined
        }
        footer={
          <Column gap={16}>
            {isActive && <LinkTasksButton onLink={linkTasks} />}
            <GoalStatusRows status={goal.status} onChange={setStatus} />
          </Column>
        }
      />
    </DetailScreen>
  );
}
