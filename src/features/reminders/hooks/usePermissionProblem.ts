import { useStore } from 'zustand';

import { useServices } from '@/services';

/** Why reminders would not arrive on time, or null if nothing is known to be wrong. */
export function usePermissionProblem(): 'requestable' | 'blocked' | 'inexact' | null {
  return useStore(useServices().reminders.store, ({ permission }) => {
    if (!permission) return null;
    if (permission.status !== 'granted') return permission.status;
    return permission.areAlarmsExact ? null : 'inexact';
  });
}
