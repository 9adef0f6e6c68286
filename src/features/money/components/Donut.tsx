import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Box } from '@/design-system';

const SIZE = 132;
const STROKE_WIDTH = 18;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GAP_LENGTH = 2;
const DIMMED_OPACITY = 0.2;

interface DonutSlice {
  key: string;
  /** The fractions of all slices add up to 1. */
  fraction: number;
  color: string | undefined;
  isDimmed: boolean;
}

interface DonutProps {
  slices: readonly DonutSlice[];
  /** Centred inside the ring. */
  children: ReactNode;
}

/** Hidden from screen readers, which read the same values in the legend. */
export function Donut({ slices, children }: DonutProps): ReactElement {
  return (
    <Box aria-hidden align="center" justify="center" padding={24} style={styles.frame}>
      <Box style={[StyleSheet.absoluteFill, styles.ring]}>
        <Svg width={SIZE} height={SIZE}>
          {slices.map(({ key, fraction, color, isDimmed }, index) => {
            const startFraction = slices
              .slice(0, index)
              .reduce((sum, slice) => sum + slice.fraction, 0);
            const arcLength = fraction * CIRCUMFERENCE;
            const gapLength = slices.length > 1 ? Math.min(GAP_LENGTH, arcLength / 2) : 0;
            return (
              <Circle
                key={key}
                cx={SIZE / 2}
                cy={SIZE / 2}
                r={RADIUS}
                fill="none"
                stroke={color}
                strokeWidth={STROKE_WIDTH}
                strokeOpacity={isDimmed ? DIMMED_OPACITY : 1}
                strokeDasharray={[arcLength - gapLength, CIRCUMFERENCE]}
                strokeDashoffset={-startFraction * CIRCUMFERENCE}
              />
            );
          })}
        </Svg>
      </Box>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE },
  // An SVG circle starts at 3 o'clock.
  ring: { transform: [{ rotate: '-90deg' }] },
});
