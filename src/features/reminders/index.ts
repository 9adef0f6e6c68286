export { NotificationNavigator } from './components/NotificationNavigator';
export { NotificationsRow } from './components/NotificationsRow';
export { PermissionBanner } from './components/PermissionBanner';
export { usePermissionProblem } from './hooks/usePermissionProblem';
