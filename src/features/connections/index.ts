export { ConnectionsScreen } from './screens/ConnectionsScreen';
export { ConnectScreen } from './screens/ConnectScreen';
