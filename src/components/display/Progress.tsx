import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, {
  clamp,
  useAnimatedProps,
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Box, durations, radii, useColors, useEasedValue, type ColorName } from '@/design-system';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressProps {
  /** The accessibility label. */
  label: string;
  /** From 0 to 100. Values outside that range are clamped. */
  percent: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** Returns the animated fraction from 0 to 1 and the accessibility props of the indicator. */
function useProgress(
  label: string,
  percent: number,
): { fraction: DerivedValue<number>; accessibilityProps: ViewProps } {
  const clampedPercent = clamp(percent, 0, 100);
  return {
    fraction: useEasedValue(clampedPercent / 100, durations.slow),
    accessibilityProps: {
      accessible: true,
      role: 'progressbar',
      'aria-label': label,
      'aria-valuemin': 0,
      'aria-valuemax': 100,
      'aria-valuenow': Math.round(clampedPercent),
    },
  };
}

export function ProgressBar({
  label,
  percent,
  color = 'accent',
  trackColor = 'border',
}: ProgressProps): ReactElement {
  const colors = useColors();
  const { fraction, accessibilityProps } = useProgress(label, percent);
  const fillStyle = useAnimatedStyle(() => ({ width: `${fraction.get() * 100}%` }));
  return (
    <Box
      {...accessibilityProps}
      background={trackColor}
      radius="full"
      style={{ overflow: 'hidden' }}
    >
      <Animated.View
        style={[{ height: 8, borderRadius: radii.full, backgroundColor: colors[color] }, fillStyle]}
      />
    </Box>
  );
}

interface ProgressRingProps extends ProgressProps {
  size?: number;
  /** Centred inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  label,
  percent,
  color = 'accent',
  trackColor = 'border',
  size = 64,
  children,
}: ProgressRingProps): ReactElement {
  const colors = useColors();
  const { fraction, accessibilityProps } = useProgress(label, percent);
  const strokeWidth = size / 10;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fraction.get()),
  }));
  return (
    <Box
      {...accessibilityProps}
      align="center"
      justify="center"
      style={{ width: size, height: size }}
    >
      <Box style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors[trackColor]} />
          <AnimatedCircle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={arcProps}
          />
        </Svg>
      </Box>
      {children}
    </Box>
  );
}
