import { getGoalProgress, type GoalProgress } from '@/domain/progress';
import { useRecords, useTimeZone } from '@/services';

export function useGoalProgress(goalId: string): GoalProgress {
  return getGoalProgress(goalId, useRecords('item'), useTimeZone());
}
