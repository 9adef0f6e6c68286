export { SavingsDepositEditorScreen as default } from '@/features/money';
