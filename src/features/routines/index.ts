export { RoutineForm } from './components/RoutineForm';
export { RoutineEditorScreen } from './screens/RoutineEditorScreen';
export { RoutinesScreen } from './screens/RoutinesScreen';
