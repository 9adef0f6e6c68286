export { Box, Column, Row, type BoxProps } from './Box';
export type { ColorName, Tone } from './colors';
export { playHaptic } from './haptics';
export { Icon } from './Icon';
export { durations, transitions, useEasedValue } from './motion';
export { Text, type TextProps } from './Text';
export { ThemeContext, useChartColors, useColors, useThemeName } from './theme';
export { DISABLED_OPACITY, GUTTER, radii, shadows, sizes } from './tokens';
export { CHROME_MAX_FONT_SCALE, fonts, textStyles, useAppFonts } from './typography';
