export { ItemEditorScreen as default } from '@/features/lists';
