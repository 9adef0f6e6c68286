export { ReceivableScreen as default } from '@/features/money';
