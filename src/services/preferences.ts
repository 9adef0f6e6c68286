import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/data/EncryptedStorage';
import { TaskQueue } from '@/data/TaskQueue';
import type { Locale } from '@/generated/api';
import { getDeviceLanguage } from '@/i18n';

/** This device's settings. They hold nothing that the user wrote, so they are not encrypted. */
export interface Preferences {
  language: Locale | 'system';
  areAmountsMasked: boolean;
  /** The values that this device last wrote to the profile. */
  reportedProfile: { userId: string; timeZone: string; locale: Locale } | null;
  /** The instant at which this device announces the summary of each date. */
  summaryFireTimes: Record<string, string>;
  /** How far a user has come through onboarding on this device. */
  onboarding: { userId: string; completedStepCount: number } | null;
}

const DEFAULT_PREFERENCES: Preferences = {
  language: 'system',
  areAmountsMasked: false,
  reportedProfile: null,
  summaryFireTimes: {},
  onboarding: null,
};

export function resolveLanguage(language: Preferences['language']): Locale {
  return language === 'system' ? getDeviceLanguage() : language;
}

export function createPreferences(storage: KeyValueStorage): {
  store: StoreApi<Preferences>;
  load(): Promise<void>;
} {
  let wasRead = false;
  const store = createStore(
    persist(() => DEFAULT_PREFERENCES, {
      name: 'preferences',
      version: 1,
      skipHydration: true,
      storage: createJSONStorage(() => ({
        async getItem(key) {
          const [entry] = await storage.multiGet([key]);
          wasRead = true;
          return entry?.[1] ?? null;
        },
        async setItem(key, value) {
          // After a failed read, this would replace the stored settings with the defaults.
          if (wasRead) await storage.multiSet([[key, value]]);
        },
        removeItem: (key) => storage.multiRemove([key]),
      })),
    }),
  );
  const loads = new TaskQueue();
  return {
    store,
    load: () =>
      loads.add(async () => {
        if (!wasRead) await store.persist.rehydrate();
      }),
  };
}
