export { AiScreen as default } from '@/features/ai';
