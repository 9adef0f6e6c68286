import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import {
  Box,
  CHROME_MAX_FONT_SCALE,
  Column,
  durations,
  GUTTER,
  radii,
  Row,
  Text,
  useColors,
} from '@/design-system';
import { useTranslation } from '@/i18n';

import { IconButton } from '../controls/IconButton';
import { FooterContext } from '../feedback/Banner';
import { Scrim } from './Scrim';

const ENTRY_OFFSET = 240;
const DISMISS_DISTANCE = 96;

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Fixed under the scrolling content. */
  footer?: ReactNode;
  /** Mounted on each opening, so its state starts fresh. */
  children: ReactNode;
}

export function Sheet({ isOpen, ...panelProps }: SheetProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      aria-label={panelProps.title}
      visible={isOpen}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={panelProps.onClose}
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView
        // The content stays mounted while it fades out, when it must no longer be usable.
        aria-hidden={!isOpen}
        pointerEvents={isOpen ? 'auto' : 'none'}
      >
        <Scrim onPress={panelProps.onClose} />
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the panel's padding for the bottom safe area.
          keyboardVerticalOffset={-bottom}
          pointerEvents="box-none"
          style={[styles.container, { paddingTop: top + GUTTER }]}
        >
          <SheetPanel {...panelProps} />
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetPanel({
  title,
  onClose,
  footer,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: durations.slow, easing: Easing.out(Easing.cubic) }));
  }, [offset]);

  const gesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: (event) => {
      'worklet';
      offset.set(Math.max(0, event.translationY));
    },
    onDeactivate: () => {
      'worklet';
      if (offset.get() > DISMISS_DISTANCE) scheduleOnRN(onClose);
      offset.set(withTiming(0, { duration: durations.slow }));
    },
  });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.panel, { backgroundColor: colors.surface, paddingBottom: bottom }, panelStyle]}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          <Box background="border" radius="full" style={styles.handle} />
          <Row style={styles.header}>
            <Text
              role="heading"
              variant="heading"
              flex={1}
              numberOfLines={2}
              maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
            >
              {title}
            </Text>
            <IconButton icon={X} label={t('actions.close')} variant="plain" onPress={onClose} />
          </Row>
        </View>
      </GestureDetector>
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
        <Column paddingX={GUTTER} paddingTop={4} paddingBottom={footer ? 8 : 16}>
          {children}
        </Column>
      </ScrollView>
      {footer && (
        <Column gap={8} paddingX={GUTTER} paddingTop={8} paddingBottom={16}>
          <FooterContext value>{footer}</FooterContext>
        </Column>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: { alignSelf: 'center', width: 40, height: 4, marginTop: 8 },
  header: { paddingLeft: GUTTER, paddingRight: 4, paddingVertical: 4 },
});
