/** Reanimated skips every animation here when the system asks for reduced motion. */
import {
  Easing,
  FadeIn,
  FadeInDown,
  useDerivedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

export const durations = { fast: 160, normal: 240, slow: 320 } as const;

const easing = Easing.out(Easing.cubic);

/** Values for the `entering` prop of an animated view. */
export const transitions = {
  fadeIn: FadeIn.duration(durations.normal),
  riseIn: FadeInDown.duration(durations.normal),
};

/** Returns a shared value that starts at `target` and eases to each later one. */
export function useEasedValue(
  target: number,
  duration: number = durations.normal,
): DerivedValue<number> {
  return useDerivedValue(() => withTiming(target, { duration, easing }));
}
