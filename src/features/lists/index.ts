export { ItemForm } from './components/ItemForm';
export { QuickAddField } from './components/QuickAddField';
export { TaskRow } from './components/TaskRow';
export { useDescribeSchedule } from './hooks/useDescribeSchedule';
export { titleAndNotesSchema } from './itemFormValues';
export { ItemEditorScreen } from './screens/ItemEditorScreen';
export { ListsScreen } from './screens/ListsScreen';
export { searchItems } from './searchItems';
