export { SyncAlerts } from './components/SyncAlerts';
export { SyncStatus } from './components/SyncStatus';
export { getRecordName } from './getRecordName';
export { useDescribeFailure } from './hooks/useDescribeFailure';
