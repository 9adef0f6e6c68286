export { GoalBadge } from './components/GoalBadge';
export { GoalForm } from './components/GoalForm';
export { useGoalProgress } from './hooks/useGoalProgress';
export { GoalDetailScreen } from './screens/GoalDetailScreen';
export { GoalEditorScreen } from './screens/GoalEditorScreen';
export { GoalsScreen } from './screens/GoalsScreen';
