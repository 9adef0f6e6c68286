import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type NativeScrollEvent } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Banner, Divider, IconButton, useTabBarHeight } from '@/components';
import { Box, GUTTER, radii, shadows, sizes, transitions } from '@/design-system';
import type { Message } from '@/generated/api';
import { useTranslation } from '@/i18n';

import type { ChatHistory } from '../hooks/useChatHistory';
import { ChatScrollView } from './ChatScrollView';
import { MessageRow, type MessageHandlers } from './MessageRow';

/** Within this many screen heights of its end, the list follows new messages. */
const FOLLOW_THRESHOLD = 0.25;

interface MessageListProps extends MessageHandlers {
  history: ChatHistory;
  /** The list scrolls to its end when this changes. */
  lastSentId: string | undefined;
}

export function MessageList({
  history,
  lastSentId,
  onEdit,
  onSelect,
}: MessageListProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { messages } = history;
  const listRef = useRef<FlashListRef<Message>>(null);
  const tabBarHeight = useTabBarHeight();
  const isAnimated = !useReducedMotion();
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  useEffect(() => {
    if (lastSentId) listRef.current?.scrollToEnd({ animated: isAnimated });
  }, [lastSentId, isAnimated]);

  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    setIsFarFromEnd(contentSize.height - contentOffset.y > 2 * layoutMeasurement.height);
  }

  return (
    <>
      <Divider />
      {history.status === 'failed' && (
        <Box paddingX={GUTTER}>
          <Banner
            tone="danger"
            message={t('list.loadFailed')}
            action={{ label: t('common:actions.retry'), onPress: history.retry }}
          />
        </Box>
      )}
      <FlashList
        ref={listRef}
        testID="message-list"
        data={messages}
        keyExtractor={({ id }) => id}
        getItemType={({ role }) => role}
        renderItem={({ item, index }) => (
          <MessageRow
            message={item}
            previousCreatedAt={messages[index - 1]?.createdAt}
            onEdit={onEdit}
            onSelect={onSelect}
          />
        )}
        drawDistance={sizes.listDrawDistance}
        renderScrollComponent={ChatScrollView}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
          animateAutoScrollToBottom: isAnimated,
        }}
        onStartReached={history.loadEarlier}
        onStartReachedThreshold={1}
        onScroll={(event) => trackScroll(event.nativeEvent)}
      />
      {isFarFromEnd && (
        <KeyboardStickyView offset={{ opened: tabBarHeight }} style={styles.latestAnchor}>
          <Animated.View entering={transitions.fadeIn} style={styles.latestButton}>
            <IconButton
              icon={ArrowDown}
              label={t('list.latest')}
              onPress={() => listRef.current?.scrollToEnd({ animated: isAnimated })}
            />
          </Animated.View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  latestAnchor: { position: 'absolute', bottom: 8, alignSelf: 'center' },
  latestButton: { borderRadius: radii.full, boxShadow: shadows.floating },
});
