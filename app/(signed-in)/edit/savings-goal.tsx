export { SavingsGoalEditorScreen as default } from '@/features/money';
