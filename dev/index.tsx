import '@expo/metro-runtime';

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';
import { createExpoDeviceServices } from '@/services/device/expoDeviceServices';

import { addPhoneStyles, createBrowserStandIns } from './standIns/browser';
import { followBrowserFontSize } from './standIns/browserFontScale';

const DEV_SERVER_PORT = 8080;

const isBrowser = Platform.OS === 'web';

/** The dev server runs on the computer that serves the bundle, and serves an exported preview. */
function findDevServerUrl(): string {
  if (isBrowser && !__DEV__) return location.origin;
  const host = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${host}:${DEV_SERVER_PORT}`;
}

const device = createExpoDeviceServices(Constants.expoConfig?.extra?.apiUrl ?? findDevServerUrl());

if (isBrowser) {
  addPhoneStyles();
  followBrowserFontSize();
}
registerApp(isBrowser ? { ...device, ...createBrowserStandIns() } : device);
