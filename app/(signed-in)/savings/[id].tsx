export { SavingsGoalScreen as default } from '@/features/money';
