import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { shallow } from 'zustand/vanilla/shallow';

import { Box, GUTTER, Icon, radii, sizes, useColors } from '@/design-system';

import { PressableScale } from '../controls/PressableScale';
import { Divider } from './Divider';
import { flattenSections, type ListSection, type LabelEntry, type ListEntry } from './listEntries';
import { SectionLabel } from './SectionLabel';

interface GroupedListProps<Item> {
  sections: readonly ListSection<Item>[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** `rows` joins a section's items on one card. `cards` spaces items that draw their own. */
  variant?: 'rows' | 'cards';
  header?: ReactElement;
  footer?: ReactElement;
  /** Shown under the header when no section has items. */
  empty?: ReactElement;
  /** A new value scrolls to the top. Unlike a new `key`, it lets the rows be recycled. */
  resetKey?: string;
}

/** A virtualized list of sections that fills the screen and includes the gutters. */
export function GroupedList<Item>({
  sections,
  getItemKey,
  renderItem,
  variant = 'rows',
  header,
  footer,
  empty,
  resetKey,
}: GroupedListProps<Item>): ReactElement {
  const [expandedKeys, setExpandedKeys] = useState<readonly string[]>([]);
  const listRef = useRef<FlashListRef<ListEntry<Item>>>(null);
  const hasHeader = header !== undefined;

  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  function toggleSection(key: string): void {
    setExpandedKeys((keys) =>
      keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key],
    );
  }

  function renderEntry({ item: entry, index }: ListRenderItemInfo<ListEntry<Item>>): ReactElement {
    if (entry.type === 'label') {
      return (
        <SectionHeader
          entry={entry}
          isAtTop={index === 0 && !hasHeader}
          onToggle={() => toggleSection(entry.key)}
        />
      );
    }
    return (
      <MemoizedItemCell
        item={entry.item}
        isFirst={entry.isFirst}
        isLast={entry.isLast}
        variant={variant}
        renderItem={renderItem}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={flattenSections(sections, expandedKeys, getItemKey)}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      drawDistance={sizes.listDrawDistance}
      ListHeaderComponent={header}
      ListFooterComponent={<ListFooter>{footer}</ListFooter>}
      ListEmptyComponent={empty}
      // With scroll anchoring, a row inserted at the top would be outside the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

/** Adds the keyboard's height to the content, so that the last rows can scroll above it. */
function ListFooter({ children }: { children: ReactNode }): ReactElement {
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return (
    <Box paddingTop={children ? 16 : 0} style={{ paddingBottom: keyboardHeight }}>
      {children}
    </Box>
  );
}

interface SectionHeaderProps {
  entry: LabelEntry;
  isAtTop: boolean;
  onToggle: () => void;
}

function SectionHeader({
  entry: { label, isExpanded },
  isAtTop,
  onToggle,
}: SectionHeaderProps): ReactElement {
  const { title } = label;
  if (title === undefined) return <Box paddingTop={isAtTop ? 0 : 16} />;
  if (isExpanded === undefined) {
    return (
      <Box paddingTop={isAtTop ? 4 : 20} paddingBottom={8}>
        <SectionLabel {...label} title={title} />
      </Box>
    );
  }
  return (
    <PressableScale aria-expanded={isExpanded} onPress={onToggle} style={styles.toggle}>
      <SectionLabel
        {...label}
        title={title}
        trailing={
          <>
            {label.trailing}
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textSecondary" />
          </>
        }
      />
    </PressableScale>
  );
}

interface ItemCellProps<Item> extends Pick<GroupedListProps<Item>, 'renderItem' | 'variant'> {
  item: Item;
  isFirst: boolean;
  isLast: boolean;
}

function ItemCell<Item>({
  item,
  isFirst,
  isLast,
  variant,
  renderItem,
}: ItemCellProps<Item>): ReactElement {
  if (variant === 'cards') return <Box paddingTop={isFirst ? 0 : 12}>{renderItem(item)}</Box>;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {renderItem(item)}
    </CardSegment>
  );
}

// FlashList creates each cell's element again when the data changes, so the compiler cannot skip it.
// A list that wraps its records creates each item again too.
const MemoizedItemCell = memo(
  ItemCell,
  ({ item: previousItem, ...previousProps }, { item, ...props }) =>
    shallow(previousItem, item) && shallow(previousProps, props),
) as typeof ItemCell;

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Draws one row's part of the card outline, because virtualized rows share no parent view. */
function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const colors = useColors();
  return (
    <Box
      background="surface"
      style={[
        styles.segment,
        { borderColor: colors.border },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {children}
      {!isFirst && <Divider inset={GUTTER} style={styles.divider} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: GUTTER,
    paddingTop: 4,
    paddingBottom: sizes.floatingButtonClearance,
  },
  toggle: { minHeight: sizes.touchTarget, justifyContent: 'center', marginTop: 8 },
  segment: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  // FlashList ignores a one-pixel height change, so the lines add no height to a recycled row.
  divider: { position: 'absolute', top: 0, left: 0, right: 0 },
  first: {
    marginTop: -1,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    marginBottom: -1,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
