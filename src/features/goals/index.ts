export { GoalForm } from './components/GoalForm';
