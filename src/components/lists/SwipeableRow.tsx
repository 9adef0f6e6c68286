import type { LucideIcon } from 'lucide-react-native';
import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  Column,
  durations,
  Icon,
  playHaptic,
  Row,
  Text,
  useColors,
  type Tone,
} from '@/design-system';

const ACTIVATION_DISTANCE = 16;
const TRIGGER_DISTANCE = 80;

interface SwipeAction {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  onTrigger: () => void;
}

interface SwipeableRowProps {
  /** Revealed at the left edge by a swipe to the right. */
  leftAction?: SwipeAction;
  /** Revealed at the right edge by a swipe to the left. */
  rightAction?: SwipeAction;
  children: ReactNode;
}

interface SwipeState extends Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  isSwiping: boolean;
}

/** Read by the ListRow inside, which is the element that is pressed and that has the focus. */
export const SwipeContext = createContext<SwipeState>({ isSwiping: false });

/** Triggers an action on release and always closes, so a recycled row holds no swipe state. */
export function SwipeableRow({
  leftAction,
  rightAction,
  children,
}: SwipeableRowProps): ReactElement {
  const { surface } = useColors();
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const minOffset = rightAction ? -Infinity : 0;
  const maxOffset = leftAction ? Infinity : 0;

  function triggerAction(distance: number): void {
    playHaptic('selection');
    (distance > 0 ? leftAction : rightAction)?.onTrigger();
  }

  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setIsSwiping, true);
    },
    onUpdate: (event) => {
      'worklet';
      offset.set(clamp(event.translationX, minOffset, maxOffset));
    },
    onDeactivate: (event) => {
      'worklet';
      if (!event.canceled && Math.abs(offset.get()) >= TRIGGER_DISTANCE)
        scheduleOnRN(triggerAction, offset.get());
      offset.set(
        withTiming(0, { duration: durations.normal }, (isFinished) => {
          if (isFinished) scheduleOnRN(setIsSwiping, false);
        }),
      );
    },
  });
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const actions = [leftAction, rightAction].filter((action) => action !== undefined);

  return (
    <SwipeContext
      value={{
        isSwiping,
        accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
        onAccessibilityAction: (event) =>
          actions.find(({ label }) => label === event.nativeEvent.actionName)?.onTrigger(),
      }}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false}>
          {isSwiping && leftAction && (
            <ActionPanel action={leftAction} direction={1} offset={offset} />
          )}
          {isSwiping && rightAction && (
            <ActionPanel action={rightAction} direction={-1} offset={offset} />
          )}
          <Animated.View style={[{ backgroundColor: surface }, rowStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </SwipeContext>
  );
}

interface ActionPanelProps {
  action: SwipeAction;
  /** The sign of `offset` at which the panel is visible. */
  direction: 1 | -1;
  offset: SharedValue<number>;
}

function ActionPanel({ action, direction, offset }: ActionPanelProps): ReactElement {
  const panelStyle = useAnimatedStyle(() => ({
    opacity: clamp((offset.get() * direction) / TRIGGER_DISTANCE, 0, 1),
  }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, panelStyle]}>
      <Row
        flex={1}
        paddingX={20}
        background={action.tone}
        justify={direction === 1 ? 'flex-start' : 'flex-end'}
      >
        <Column gap={2} align="center">
          <Icon icon={action.icon} color="onAccent" />
          <Text variant="caption" weight="semibold" color="onAccent">
            {action.label}
          </Text>
        </Column>
      </Row>
    </Animated.View>
  );
}
