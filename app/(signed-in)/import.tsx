export { ImportScreen as default } from '@/features/statements';
