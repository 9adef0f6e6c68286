import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DISABLED_OPACITY, durations, playHaptic } from '@/design-system';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress: () => void;
  /** Plays the selection haptic on press. */
  hasHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PressableScale({
  onPress,
  hasHaptic,
  disabled,
  style,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const restingOpacity = disabled ? DISABLED_OPACITY : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - 0.02 * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={() => {
        if (hasHaptic) playHaptic('selection');
        onPress();
      }}
      onPressIn={() => pressProgress.set(1)}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: durations.fast }))}
      style={[style, pressStyle]}
    />
  );
}
