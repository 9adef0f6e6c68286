export { useHasPendingCards } from './hooks/useHasPendingCards';
export { CardEditorScreen } from './screens/CardEditorScreen';
export { ChatScreen } from './screens/ChatScreen';
