import { useColorScheme } from 'react-native';

import { chartPalettes, palettes, type Colors } from './colors';

export function useThemeName(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return palettes[useThemeName()];
}

export function useChartColors(): readonly string[] {
  return chartPalettes[useThemeName()];
}
