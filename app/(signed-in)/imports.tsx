export { ImportHistoryScreen as default } from '@/features/statements';
