export { GoalForm } from './components/GoalForm';
export { GoalDetailScreen } from './screens/GoalDetailScreen';
export { GoalEditorScreen } from './screens/GoalEditorScreen';
export { GoalsScreen } from './screens/GoalsScreen';
