export { ImportHistoryScreen } from './screens/ImportHistoryScreen';
export { ImportScreen } from './screens/ImportScreen';
