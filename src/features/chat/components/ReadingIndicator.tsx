import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durations, radii, sizes, useColors } from '@/design-system';
import { useTranslation } from '@/i18n';

import { Bubble } from './MessageBubble';

const DOT_DELAYS_MS = [0, durations.fast, 2 * durations.fast];
const PULSE_MS = 3 * durations.fast;

export function ReadingIndicator(): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <Bubble
      author="assistant"
      accessible
      role="progressbar"
      aria-label={t('message.reading')}
      style={styles.dots}
    >
      {DOT_DELAYS_MS.map((delayMs) => (
        <PulsingDot key={delayMs} delayMs={delayMs} />
      ))}
    </Bubble>
  );
}

function PulsingDot({ delayMs }: { delayMs: number }): ReactElement {
  const colors = useColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(0.3, { duration: PULSE_MS }), -1, true)));
  }, [opacity, delayMs]);

  return <Animated.View style={[styles.dot, { backgroundColor: colors.accent }, pulseStyle]} />;
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', alignItems: 'center', gap: 4, height: sizes.touchTarget },
  dot: { width: 8, height: 8, borderRadius: radii.full },
});
