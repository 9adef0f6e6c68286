export { ReceivableEditorScreen as default } from '@/features/money';
