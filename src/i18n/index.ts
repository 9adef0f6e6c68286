export { useTranslation } from 'react-i18next';

export { createFormatter, type Formatter } from './formatter';
export { getDeviceLanguage, i18n, type Language } from './i18n';
export { LanguageProvider, useFormat } from './LanguageProvider';
