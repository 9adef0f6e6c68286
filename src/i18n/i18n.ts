import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { id } from './id';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export type Language = 'en' | 'id';

export function getDeviceLanguage(): Language {
  const { languageCode } = getLocales()[0];
  // Android before version 15 reports Indonesian by its legacy ISO 639 code, "in".
  return languageCode === 'id' || languageCode === 'in' ? 'id' : 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, id },
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});
