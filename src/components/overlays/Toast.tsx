import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';

import {
  CHROME_MAX_FONT_SCALE,
  GUTTER,
  Icon,
  Row,
  shadows,
  sizes,
  Text,
  transitions,
} from '@/design-system';
import { useTranslation } from '@/i18n';

import { PressableScale } from '../controls/PressableScale';
import { touchTargetStyle } from '../controls/touchTarget';
import { useTabBarHeight } from '../screens/useTabBarHeight';
import { useUiContext } from '../useUiContext';

const TIMEOUT_MS = 3500;
const LONG_TIMEOUT_MS = 7000;
/** Allows for the announcement, and for moving the focus to Undo. */
const SCREEN_READER_TIMEOUT_MS = 30_000;

interface ToastOptions {
  message: string;
  isError?: boolean;
  /** Adds an Undo button. */
  onUndo?: () => void;
}

interface ToastApi {
  /** Replaces the visible toast, if any. */
  showToast: (options: ToastOptions) => void;
}

const ToastContext = createContext<ToastApi | null>(null);

export function useToast(): ToastApi {
  return useUiContext(ToastContext);
}

function getTimeoutMs({ onUndo, isError }: ToastOptions, isScreenReaderEnabled: boolean): number {
  if (isScreenReaderEnabled) return SCREEN_READER_TIMEOUT_MS;
  return onUndo || isError ? LONG_TIMEOUT_MS : TIMEOUT_MS;
}

interface ToastProviderProps {
  isScreenReaderEnabled: boolean;
  children: ReactNode;
}

export function ToastProvider({
  isScreenReaderEnabled,
  children,
}: ToastProviderProps): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const tabBarHeight = useTabBarHeight();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => setToast(null), getTimeoutMs(toast, isScreenReaderEnabled));
    return () => clearTimeout(timeout);
  }, [toast, isScreenReaderEnabled]);

  return (
    <ToastContext value={{ showToast: setToast }}>
      {children}
      <KeyboardStickyView
        offset={{ opened: tabBarHeight }}
        pointerEvents="box-none"
        style={[styles.host, { bottom: tabBarHeight + sizes.floatingButton + 28 }]}
      >
        {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
      </KeyboardStickyView>
    </ToastContext>
  );
}

function Toast({
  message,
  isError,
  onUndo,
  onDismiss,
}: ToastOptions & { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Animated.View entering={transitions.riseIn}>
      <Row role="status" gap={0} background="toast" radius="card" style={styles.toast}>
        <Pressable
          accessibilityHint={t('actions.dismiss')}
          onPress={onDismiss}
          style={styles.message}
        >
          <Icon
            icon={isError ? CircleAlert : CircleCheck}
            color={isError ? 'onHero' : 'heroAccent'}
          />
          <Text
            variant="small"
            weight="medium"
            color="onHero"
            numberOfLines={4}
            flex={1}
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          >
            {message}
          </Text>
        </Pressable>
        {onUndo && (
          <PressableScale
            onPress={() => {
              onDismiss();
              onUndo();
            }}
            style={[touchTargetStyle, styles.undo]}
          >
            <Text
              variant="small"
              weight="bold"
              color="heroAccent"
              maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
            >
              {t('actions.undo')}
            </Text>
          </PressableScale>
        )}
      </Row>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: GUTTER, right: GUTTER },
  toast: { boxShadow: shadows.floating },
  message: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16 },
  undo: { alignSelf: 'stretch', paddingRight: 16 },
});
