export { ItemForm } from './components/ItemForm';
export { TaskRow } from './components/TaskRow';
export { useDescribeSchedule } from './hooks/useDescribeSchedule';
export { useItemActions } from './hooks/useItemActions';
export { titleAndNotesSchema } from './itemFormValues';
export { ItemEditorScreen } from './screens/ItemEditorScreen';
