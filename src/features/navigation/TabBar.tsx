import type { BottomTabBarProps, BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { PressableScale } from '@/components';
import { Box, CHROME_MAX_FONT_SCALE, Row, sizes, Text, useColors } from '@/design-system';
import { useHasPendingCards } from '@/features/chat';
import { useTranslation } from '@/i18n';

const CHAT_ROUTE_NAME = 'index';

export function TabBar({
  state,
  descriptors,
  emitter,
  navigateToTab,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const colors = useColors();
  const hasPendingCards = useHasPendingCards();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible) return null;

  function selectTab(routeKey: string): void {
    emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigateToTab(routeKey);
  }

  return (
    <Box background="surface" style={{ paddingBottom: insets.bottom }}>
      <Row
        role="tablist"
        gap={0}
        align="stretch"
        style={[styles.bar, { borderColor: colors.border }]}
      >
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={name}
            title={descriptors[key]?.options.title}
            tabBarIcon={descriptors[key]?.options.tabBarIcon}
            badgeLabel={
              name === CHAT_ROUTE_NAME && hasPendingCards ? t('cards.unsaved') : undefined
            }
            isSelected={index === state.index}
            onPress={() => selectTab(key)}
          />
        ))}
      </Row>
    </Box>
  );
}

interface TabButtonProps extends Pick<BottomTabNavigationOptions, 'title' | 'tabBarIcon'> {
  /** Adds a dot with this accessibility label while the tab is not selected. */
  badgeLabel: string | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({
  title,
  tabBarIcon,
  badgeLabel,
  isSelected,
  onPress,
}: TabButtonProps): ReactElement {
  const colors = useColors();
  const color = isSelected ? 'accent' : 'textSecondary';
  const hasBadge = badgeLabel !== undefined && !isSelected;
  return (
    <PressableScale
      role="tab"
      aria-label={hasBadge ? `${title}, ${badgeLabel}` : undefined}
      aria-selected={isSelected}
      hasHaptic
      onPress={onPress}
      style={styles.tab}
    >
      <Box
        align="center"
        justify="center"
        radius="full"
        background={isSelected ? 'accentTint' : 'surface'}
        style={styles.indicator}
      >
        {tabBarIcon?.({ focused: isSelected, color: colors[color], size: 20 })}
        {hasBadge && (
          <Box
            background="danger"
            radius="full"
            style={[styles.badge, { borderColor: colors.surface }]}
          />
        )}
      </Box>
      <Text
        variant="caption"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
      >
        {title}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  bar: { height: sizes.tabBar, borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  indicator: { width: 52, height: 30 },
  badge: { position: 'absolute', top: 2, right: 12, width: 12, height: 12, borderWidth: 2 },
});
