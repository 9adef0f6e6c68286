import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useMaskAmounts } from '@/components';
import { Box, Text, useColors, type BoxProps } from '@/design-system';
import type { Message, MessageRole } from '@/generated/api';
import { useFormat, useTranslation } from '@/i18n';

import { hasList, ReplyText } from './ReplyText';

/** The space that the time needs after the last word, at the default text size. */
const TIME_WIDTH = 44;

export function Bubble({
  author,
  style,
  ...boxProps
}: BoxProps & { author: MessageRole }): ReactElement {
  const colors = useColors();
  const isUser = author === 'user';
  const borderColor = isUser ? colors.hero : colors.border;
  return (
    <Box
      background={isUser ? 'hero' : 'surface'}
      {...boxProps}
      style={[styles.bubble, styles[author], { borderColor }, style]}
    />
  );
}

interface MessageBubbleProps {
  message: Message;
  onLongPress(): void;
}

export function MessageBubble({ message, onLongPress }: MessageBubbleProps): ReactElement {
  const { t } = useTranslation('chat');
  const { fontScale } = useWindowDimensions();
  const maskAmounts = useMaskAmounts();
  const { role, createdAt } = message;
  const text = maskAmounts(message.text);
  const time = useFormat().formatInstantTime(createdAt);
  const isUser = role === 'user';
  const isList = !isUser && hasList(text);
  return (
    <Pressable
      aria-label={t(`message.${role}`, { time, text })}
      accessibilityActions={[{ name: 'longpress', label: t('message.options') }]}
      onAccessibilityAction={onLongPress}
      onLongPress={onLongPress}
      delayLongPress={350}
      style={({ pressed }) => [styles.pressable, styles[role], pressed && styles.pressed]}
    >
      <Bubble author={role}>
        {isList ? (
          <ReplyText text={text} />
        ) : (
          <Text color={isUser ? 'onHero' : 'text'}>
            {text}
            <View style={{ width: TIME_WIDTH * fontScale, height: 1 }} />
          </Text>
        )}
        <Text
          variant="caption"
          color={isUser ? 'onHeroSecondary' : 'textSecondary'}
          align="right"
          isTabular
          style={!isList && styles.inlineTime}
        >
          {time}
        </Text>
      </Bubble>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressable: { maxWidth: '88%' },
  pressed: { opacity: 0.8 },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderWidth: 1,
    borderRadius: 18,
  },
  user: { alignSelf: 'flex-end', borderBottomRightRadius: 4 },
  assistant: { alignSelf: 'flex-start', borderBottomLeftRadius: 4 },
  inlineTime: { position: 'absolute', right: 12, bottom: 8 },
});
