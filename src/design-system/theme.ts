import { createContext, use } from 'react';

import { chartPalettes, palettes, type Colors } from './colors';

type ThemeName = 'light' | 'dark';

/** A context, so that each text and box does not subscribe to the system's setting by itself. */
export const ThemeContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return use(ThemeContext);
}

export function useColors(): Colors {
  return palettes[useThemeName()];
}

export function useChartColors(): readonly string[] {
  return chartPalettes[useThemeName()];
}
