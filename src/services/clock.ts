import { createStore, type StoreApi } from 'zustand/vanilla';

import { MS_PER_MINUTE } from '@/domain/dates';

import type { DeviceServices, Unsubscribe } from './device/types';

export interface ClockState {
  now: string;
  timeZone: string;
}

export interface Clock {
  /** Updated each minute and on return to the foreground. */
  store: StoreApi<ClockState>;
  stop: Unsubscribe;
}

/** The exact time, for an edit. Rendering reads the clock's store instead. */
export function getNow(): string {
  return new Date().toISOString();
}

export function startClock(device: DeviceServices): Clock {
  const readClock = (): ClockState => ({ now: getNow(), timeZone: device.getTimeZone() });
  const store = createStore(readClock);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateClock(): void {
    store.setState(readClock());
    clearTimeout(timer);
    timer = setTimeout(updateClock, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
  }

  updateClock();
  const unsubscribe = device.subscribeToForeground(updateClock);
  return {
    store,
    stop() {
      unsubscribe();
      clearTimeout(timer);
    },
  };
}
