import { DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ThemeContext, useColors, useThemeName } from '@/design-system';
import { LanguageProvider, type Language } from '@/i18n';

import { AmountMaskContext, type AmountMask } from './display/Amount';
import { DialogProvider } from './overlays/DialogProvider';
import { ToastProvider } from './overlays/Toast';

interface UiProviderProps extends AmountMask {
  language: Language;
  timeZone: string;
  isScreenReaderEnabled: boolean;
  children: ReactNode;
}

/** Supplies every context that the shared components need. */
export function UiProvider({
  language,
  timeZone,
  isScreenReaderEnabled,
  areAmountsMasked,
  onAmountsMaskedChange,
  children,
}: UiProviderProps): ReactElement {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeContext value={themeName}>
          <NavigationThemeProvider>
            <LanguageProvider language={language} timeZone={timeZone}>
              <AmountMaskContext value={{ areAmountsMasked, onAmountsMaskedChange }}>
                <StatusBar style="auto" />
                <DialogProvider>
                  <ToastProvider isScreenReaderEnabled={isScreenReaderEnabled}>
                    {children}
                  </ToastProvider>
                </DialogProvider>
              </AmountMaskContext>
            </LanguageProvider>
          </NavigationThemeProvider>
        </ThemeContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function NavigationThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { accent, background, surface, text, border, danger } = useColors();
  const theme: Theme = {
    ...DefaultTheme,
    dark: useThemeName() === 'dark',
    colors: { primary: accent, background, card: surface, text, border, notification: danger },
  };
  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}
