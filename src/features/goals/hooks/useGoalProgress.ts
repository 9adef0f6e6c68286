import { getGoalProgress, type GoalProgress } from '@/domain/progress';
import { useDeferredRecords, useTimeZone } from '@/services';

export function useGoalProgress(goalId: string): GoalProgress {
  return getGoalProgress(goalId, useDeferredRecords('item'), useTimeZone());
}
