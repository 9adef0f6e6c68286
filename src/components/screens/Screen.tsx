import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box, Column, GUTTER } from '@/design-system';

import { FooterContext } from '../feedback/Banner';

/** The space that a focused input needs above the keyboard for its error and the footer. */
const FOCUSED_INPUT_OFFSET = 120;

interface ScreenProps {
  header?: ReactNode;
  /** Fixed at the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  /** Set to false when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of a screen outside the tabs: safe areas, scrolling and keyboard handling. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  return (
    <Box flex={1} background="background" style={{ paddingTop: top, paddingBottom: bottom }}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={FOCUSED_INPUT_OFFSET * Math.max(fontScale, 1)}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <Box flex={1}>{children}</Box>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <Column gap={8} paddingX={GUTTER} paddingY={12} background="background">
            <FooterContext value>{footer}</FooterContext>
          </Column>
        </KeyboardStickyView>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 20, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 24 },
});
