export { RepaymentEditorScreen as default } from '@/features/money';
