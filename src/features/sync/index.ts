export { SyncAlerts } from './components/SyncAlerts';
export { SyncStatus } from './components/SyncStatus';
export { useDescribeFailure } from './hooks/useDescribeFailure';
