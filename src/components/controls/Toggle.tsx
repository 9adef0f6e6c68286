import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Box, durations, radii, useColors, useEasedValue } from '@/design-system';

import { PressableScale } from './PressableScale';
import { touchTargetStyle } from './touchTarget';
import type { CheckableProps } from './types';

const THUMB_TRAVEL = 20;

export function Toggle({ label, isChecked, onChange, disabled }: CheckableProps): ReactElement {
  const colors = useColors();
  const offset = useEasedValue(isChecked ? THUMB_TRAVEL : 0, durations.fast);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      hasHaptic
      onPress={() => onChange(!isChecked)}
      style={touchTargetStyle}
    >
      <Box background={isChecked ? 'accent' : 'borderStrong'} radius="full" style={styles.track}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.surface }, thumbStyle]} />
      </Box>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, marginHorizontal: 4 },
  thumb: { width: 22, height: 22, borderRadius: radii.full },
});
