import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import type { ColorName } from './colors';
import { getCachedStyle } from './getCachedStyle';
import { useColors } from './theme';
import { radii, type Space } from './tokens';

export interface BoxProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  paddingX?: Space;
  paddingY?: Space;
  paddingTop?: Space;
  paddingBottom?: Space;
  flex?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  background?: ColorName;
  radius?: keyof typeof radii;
}

export function Box({
  gap,
  padding,
  paddingX,
  paddingY,
  paddingTop,
  paddingBottom,
  flex,
  align,
  justify,
  background,
  radius,
  style,
  ...viewProps
}: BoxProps): ReactElement {
  const colors = useColors();
  return (
    <View
      {...viewProps}
      style={[
        getCachedStyle({
          gap,
          padding,
          paddingHorizontal: paddingX,
          paddingVertical: paddingY,
          paddingTop,
          paddingBottom,
          flex,
          alignItems: align,
          justifyContent: justify,
          backgroundColor: background && colors[background],
          borderRadius: radius && radii[radius],
        }),
        style,
      ]}
    />
  );
}

/** Stacks its children vertically, 12 points apart by default. */
export function Column(props: BoxProps): ReactElement {
  return <Box gap={12} {...props} />;
}

/** Lays out its children horizontally, centred and 8 points apart by default. */
export function Row({ wrap, style, ...boxProps }: BoxProps & { wrap?: boolean }): ReactElement {
  return (
    <Box
      align="center"
      gap={8}
      {...boxProps}
      style={[wrap ? styles.wrappingRow : styles.row, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap' },
});
