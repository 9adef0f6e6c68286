import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type PressableProps,
} from 'react-native';

import { Box, Icon, Row, Text, type ColorName, type Tone } from '@/design-system';

import { IconTile } from '../display/IconTile';
import { SwipeContext } from './SwipeableRow';

/** The value wraps under the title when less than this width would remain for the title. */
const MIN_TITLE_WIDTH = 88;
const MAX_TITLE_LINES = 3;

interface RowContentProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  subtitleColor?: ColorName;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the icon tile, for example with an Avatar or a DateTile. */
  leading?: ReactNode;
  /** Text or a non-interactive element at the right. */
  value?: ReactNode;
  hasChevron?: boolean;
  /** Dims the title and strikes it through. */
  isDone?: boolean;
}

interface ListRowProps
  extends RowContentProps, Pick<PressableProps, 'role' | 'aria-label' | 'aria-checked' | 'testID'> {
  onPress?: () => void;
  /** Controls render beside the pressable area, so that screen readers reach them separately. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
}

export function ListRow({
  onPress,
  leadingControl,
  trailingControl,
  role = 'button',
  'aria-label': ariaLabel,
  'aria-checked': ariaChecked,
  testID,
  ...contentProps
}: ListRowProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const { isSwiping, ...swipeActionProps } = use(SwipeContext);
  const bodyProps = {
    ...swipeActionProps,
    'aria-label': ariaLabel,
    style: [
      styles.body,
      { paddingLeft: leadingControl ? 2 : 16, paddingRight: trailingControl ? 8 : 16 },
    ],
    children: <RowContent {...contentProps} />,
  };
  return (
    <Row
      gap={0}
      testID={testID}
      background={isPressed && !isSwiping ? 'surfaceMuted' : undefined}
      style={{ paddingLeft: leadingControl ? 6 : 0, paddingRight: trailingControl ? 12 : 0 }}
    >
      {leadingControl}
      {onPress ? (
        <Pressable
          {...bodyProps}
          role={role}
          disabled={isSwiping}
          aria-checked={ariaChecked}
          onPress={() => onPress()}
          onPressIn={() => setIsPressed(true)}
          onPressOut={() => setIsPressed(false)}
        />
      ) : (
        <View {...bodyProps} accessible />
      )}
      {trailingControl}
    </Row>
  );
}

function RowContent({
  title,
  titleColor,
  subtitle,
  subtitleColor,
  icon,
  tone,
  leading,
  value,
  hasChevron,
  isDone,
}: RowContentProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Row flex={1} wrap style={{ rowGap: 2 }}>
        <Box style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_TITLE_WIDTH * fontScale }}>
          <Text
            weight="medium"
            color={isDone ? 'textSecondary' : titleColor}
            numberOfLines={Math.ceil(MAX_TITLE_LINES * fontScale)}
            style={[styles.title, isDone && styles.done]}
          >
            {title}
          </Text>
          <RowDetail color={subtitleColor}>{subtitle}</RowDetail>
        </Box>
        <RowDetail>{value}</RowDetail>
      </Row>
      {hasChevron && <Icon icon={ChevronRight} size={18} color="borderStrong" />}
    </>
  );
}

/** Renders a string as secondary text and any other node unchanged. */
function RowDetail({
  color = 'textSecondary',
  children,
}: {
  color?: ColorName;
  children: ReactNode;
}): ReactNode {
  if (typeof children !== 'string' && typeof children !== 'number') return children;
  return children === '' ? null : (
    <Text variant="small" color={color}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingVertical: 12,
  },
  title: { lineHeight: 22 },
  done: { textDecorationLine: 'line-through' },
});
