import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box, GUTTER, Icon, Row, shadows, sizes, Text, transitions } from '@/design-system';
import { useTranslation } from '@/i18n';

import { PressableScale } from '../controls/PressableScale';
import { touchTargetStyle } from '../controls/touchTarget';
import { useUiContext } from '../useUiContext';

const TIMEOUT_MS = 3500;
const LONG_TIMEOUT_MS = 7000;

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

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const tabBarHeight = useSafeAreaInsets().bottom + sizes.tabBar;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      () => setToast(null),
      toast.onUndo || toast.isError ? LONG_TIMEOUT_MS : TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast]);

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
    <Animated.View
      entering={transitions.riseIn}
      style={{ pointerEvents: onUndo ? 'auto' : 'none' }}
    >
      <Row
        role="status"
        gap={12}
        paddingX={16}
        background="toast"
        radius="card"
        style={styles.toast}
      >
        <Icon
          icon={isError ? CircleAlert : CircleCheck}
          color={isError ? 'onHero' : 'heroAccent'}
        />
        <Box flex={1} paddingY={16}>
          <Text variant="small" weight="medium" color="onHero" numberOfLines={4}>
            {message}
          </Text>
        </Box>
        {onUndo && (
          <PressableScale
            onPress={() => {
              onDismiss();
              onUndo();
            }}
            style={touchTargetStyle}
          >
            <Text variant="small" weight="bold" color="heroAccent">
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
});
