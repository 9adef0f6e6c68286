export { BillScreen as default } from '@/features/money';
