export { MemoryForm } from './components/MemoryForm';
export { MemoryEditorScreen } from './screens/MemoryEditorScreen';
export { MemoryScreen } from './screens/MemoryScreen';
