import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCalendars } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { AccessibilityInfo, AppState } from 'react-native';

import { expoBackgroundWork } from '../reminders/expoBackgroundWork';
import { expoNotifications } from '../reminders/expoNotifications';
import { createLocalPushGateway } from '../reminders/localPushGateway';
import { expoCryptography } from './expoCryptography';
import { expoFiles } from './expoFiles';
import { createExpoNetwork } from './expoNetwork';
import { toIanaTimeZone } from './timeZone';
import type { DeviceServices } from './types';

// Background sync needs the secrets while the phone is locked.
const SECRET_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createExpoDeviceServices(apiUrl: string): DeviceServices {
  return {
    storage: AsyncStorage,
    secrets: {
      get: (name) => SecureStore.getItemAsync(name, SECRET_OPTIONS),
      set: (name, value) => SecureStore.setItemAsync(name, value, SECRET_OPTIONS),
      delete: (name) => SecureStore.deleteItemAsync(name, SECRET_OPTIONS),
    },
    cryptography: expoCryptography,
    network: createExpoNetwork(apiUrl),
    files: expoFiles,
    notifications: expoNotifications,
    backgroundWork: expoBackgroundWork,
    pushGateway: createLocalPushGateway(expoNotifications, expoCryptography.generateId),
    getTimeZone: () => toIanaTimeZone(getCalendars()[0].timeZone),
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
    watchScreenReader(listener) {
      void AccessibilityInfo.isScreenReaderEnabled().then(listener);
      const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
      return () => subscription.remove();
    },
  };
}
