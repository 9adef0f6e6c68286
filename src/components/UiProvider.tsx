import { DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useColors, useThemeName } from '@/design-system';
import { LanguageProvider, type Language } from '@/i18n';

import { AmountMaskContext, type AmountMask } from './display/Amount';
import { DialogProvider } from './overlays/DialogProvider';
import { ToastProvider } from './overlays/Toast';

interface UiProviderProps extends AmountMask {
  language: Language;
  timeZone: string;
  children: ReactNode;
}

/** Supplies every context that the shared components need. */
export function UiProvider({
  language,
  timeZone,
  areAmountsMasked,
  onAmountsMaskedChange,
  children,
}: UiProviderProps): ReactElement {
  const navigationTheme = useNavigationTheme();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>
          <LanguageProvider language={language} timeZone={timeZone}>
            <AmountMaskContext value={{ areAmountsMasked, onAmountsMaskedChange }}>
              <StatusBar style="auto" />
              <DialogProvider>
                <ToastProvider>{children}</ToastProvider>
              </DialogProvider>
            </AmountMaskContext>
          </LanguageProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function useNavigationTheme(): Theme {
  const { accent, background, surface, text, border, danger } = useColors();
  return {
    ...DefaultTheme,
    dark: useThemeName() === 'dark',
    colors: { primary: accent, background, card: surface, text, border, notification: danger },
  };
}
