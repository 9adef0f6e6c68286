export type { SessionEndReason } from './api/createApi';
export { getFailureCode, type FailureCode } from './api/failures';
export { useRequest, type Request } from './api/useRequest';
export { getNow } from './clock';
export type { PickedFile } from './device/types';
export { useNow, useTimeZone, useToday } from './hooks/clock';
export { AccountContext, ServicesContext, useAccount, useServices } from './hooks/contexts';
export { useMonths, useUnloadedMonths, type MonthsState } from './hooks/months';
export {
  useDatabaseState,
  useDeferredRecords,
  useIsOffline,
  useProfile,
  useRecord,
  useRecords,
} from './hooks/records';
export { useValueAfterPaint } from './hooks/useValueAfterPaint';
export { resolveLanguage } from './preferences';
export type { Account } from './session/account';
export { startServices } from './startServices';
