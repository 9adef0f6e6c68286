import { useStore } from 'zustand';

import { toLocalDate } from '@/domain/dates';

import { useServices } from './contexts';

/** The current instant. The component renders again each minute. */
export function useNow(): string {
  return useStore(useServices().clock, ({ now }) => now);
}

export function useTimeZone(): string {
  return useStore(useServices().clock, ({ timeZone }) => timeZone);
}

/** The local date. The component renders again at midnight. */
export function useToday(): string {
  return useStore(useServices().clock, ({ now, timeZone }) => toLocalDate(now, timeZone));
}
