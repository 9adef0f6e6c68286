import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from './colors';
import { getCachedStyle } from './getCachedStyle';
import { useColors } from './theme';
import { fonts, MAX_FONT_SCALES, textStyles } from './typography';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles;
  weight?: keyof typeof fonts;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, so that numbers align in a column. */
  isTabular?: boolean;
  flex?: number;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  isTabular,
  flex,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        getCachedStyle({
          ...textStyles[variant],
          ...(weight && { fontFamily: fonts[weight] }),
          fontVariant: isTabular ? ['tabular-nums'] : undefined,
          color: colors[color],
          textAlign: align,
          flex,
          flexShrink: 1,
        }),
        style,
      ]}
    />
  );
}
