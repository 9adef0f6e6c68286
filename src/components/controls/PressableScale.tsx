import { useState, type ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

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
  const [isPressed, setIsPressed] = useState(false);
  const isAnimated = !useReducedMotion();
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={() => {
        if (hasHaptic) playHaptic('selection');
        onPress();
      }}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        isAnimated && styles.transition,
        isPressed ? styles.pressed : styles.resting,
        disabled && styles.disabled,
      ]}
    />
  );
}

// A transition is cheaper to mount than a shared value, and a list holds one for each row.
const styles = css.create({
  resting: { opacity: 1 },
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }], transitionDuration: 0 },
  transition: { transitionProperty: ['opacity', 'transform'], transitionDuration: durations.fast },
  disabled: { opacity: DISABLED_OPACITY },
});
