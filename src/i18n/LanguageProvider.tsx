import {
  createContext,
  use,
  useEffect,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AppState } from 'react-native';

import { toLocalDate } from '@/domain/dates';

import { createFormatter, type Formatter } from './formatter';
import { i18n, type Language } from './i18n';

const DATE_CHECK_INTERVAL_MS = 15_000;

const FormatterContext = createContext<Formatter | null>(null);

/** Returns the local date, and re-renders when it changes at midnight or during a suspension. */
function useToday(timeZone: string): string {
  return useSyncExternalStore(subscribeToClock, () =>
    toLocalDate(new Date().toISOString(), timeZone),
  );
}

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, DATE_CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

interface LanguageProviderProps {
  language: Language;
  timeZone: string;
  children: ReactNode;
}

export function LanguageProvider({
  language,
  timeZone,
  children,
}: LanguageProviderProps): ReactElement {
  const formatter = createFormatter(language, timeZone, useToday(timeZone));

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

/** Returns the formatter for the user's language and the device's time zone and date. */
export function useFormat(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error('useFormat requires a LanguageProvider ancestor');
  return formatter;
}
