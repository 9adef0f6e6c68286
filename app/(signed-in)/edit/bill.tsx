export { BillEditorScreen as default } from '@/features/money';
