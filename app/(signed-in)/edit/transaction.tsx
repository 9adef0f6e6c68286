export { TransactionEditorScreen as default } from '@/features/money';
