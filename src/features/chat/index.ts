export { CardEditorScreen } from './screens/CardEditorScreen';
export { ChatScreen } from './screens/ChatScreen';
