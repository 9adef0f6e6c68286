export { RoutineEditorScreen as default } from '@/features/routines';
