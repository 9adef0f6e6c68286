import { useToast } from '@/components';
import { playHaptic } from '@/design-system';
import type { Goal, GoalStatus } from '@/generated/api';
import { useTranslation } from '@/i18n';
import { useAccount } from '@/services';

interface GoalActions {
  setStatus: (status: GoalStatus) => void;
  linkTasks: (taskIds: readonly string[]) => void;
  unlinkTask: (taskId: string) => void;
}

export function useGoalActions(goal: Goal): GoalActions {
  const { t } = useTranslation('goals');
  const { database, writer } = useAccount();
  const { showToast } = useToast();

  /** Includes the other occurrences of each series, or a done one would remain in the goal. */
  function setGoalId(taskIds: readonly string[], goalId: string | null): void {
    const seriesIds = taskIds.map(
      (id) => database.getRecord('item', id)?.recurrence?.seriesId ?? id,
    );
    const occurrenceIds = database
      .listRecords('item')
      .filter((item) => seriesIds.includes(item.recurrence?.seriesId ?? item.id))
      .map((item) => item.id);
    writer.updateRecords('item', occurrenceIds, { goalId });
  }

  return {
    setStatus: (status) => {
      writer.updateRecords('goal', [goal.id], { status });
      playHaptic('success');
      showToast({
        message: t(`toasts.${status}`),
        onUndo: () => writer.updateRecords('goal', [goal.id], { status: goal.status }),
      });
    },
    linkTasks: (taskIds) => setGoalId(taskIds, goal.id),
    unlinkTask: (taskId) => {
      setGoalId([taskId], null);
      showToast({ message: t('toasts.unlinked'), onUndo: () => setGoalId([taskId], goal.id) });
    },
  };
}
