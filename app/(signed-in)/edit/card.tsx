export { CardEditorScreen as default } from '@/features/chat';
