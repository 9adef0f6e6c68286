export { SignedInLayout as default, CrashScreen as ErrorBoundary } from '@/features/shell';

// A screen opened by a link or a notification has the tabs under it.
export const unstable_settings = { anchor: '(tabs)' };
