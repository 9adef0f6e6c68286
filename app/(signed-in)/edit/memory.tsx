export { MemoryEditorScreen as default } from '@/features/memory';
