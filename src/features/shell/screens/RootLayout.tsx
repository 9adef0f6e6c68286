import { useLocales } from 'expo-localization';
import { Stack } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { UiProvider } from '@/components';
import { useAppFonts } from '@/design-system';
import { stackScreenOptions } from '@/features/navigation';
import { resolveLanguage, useServices, useTimeZone } from '@/services';

export function RootLayout(): ReactElement | null {
  const { device, preferences, session } = useServices();
  // Renders again when the phone's language changes, which `resolveLanguage` then reads.
  useLocales();
  const language = useStore(preferences, (state) => resolveLanguage(state.language));
  const areAmountsMasked = useStore(preferences, (state) => state.areAmountsMasked);
  const timeZone = useTimeZone();
  const isSessionKnown = useStore(session.store, ({ status }) => status !== 'loading');
  const isReady = useAppFonts() && isSessionKnown;
  const [isScreenReaderEnabled, setIsScreenReaderEnabled] = useState(false);

  useEffect(() => device.watchScreenReader(setIsScreenReaderEnabled), [device]);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <UiProvider
      language={language}
      timeZone={timeZone}
      isScreenReaderEnabled={isScreenReaderEnabled}
      areAmountsMasked={areAmountsMasked}
      onAmountsMaskedChange={(isMasked) => preferences.setState({ areAmountsMasked: isMasked })}
    >
      <Stack screenOptions={stackScreenOptions} />
    </UiProvider>
  );
}
