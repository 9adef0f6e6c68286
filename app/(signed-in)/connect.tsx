export { ConnectScreen as default } from '@/features/connections';
