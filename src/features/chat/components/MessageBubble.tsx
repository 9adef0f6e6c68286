import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Row, Text, useColors, type BoxProps } from '@/design-system';
import type { Message, MessageRole } from '@/generated/api';
import { useFormat, useTranslation } from '@/i18n';

export function Bubble({
  author,
  style,
  ...boxProps
}: BoxProps & { author: MessageRole }): ReactElement {
  const colors = useColors();
  const isUser = author === 'user';
  return (
    <Row
      wrap
      paddingX={12}
      paddingY={8}
      background={isUser ? 'hero' : 'surface'}
      {...boxProps}
      style={[
        styles.bubble,
        styles[author],
        { borderColor: colors[isUser ? 'hero' : 'border'] },
        style,
      ]}
    />
  );
}

interface MessageBubbleProps {
  message: Message;
  onLongPress(): void;
}

export function MessageBubble({ message, onLongPress }: MessageBubbleProps): ReactElement {
  const { t } = useTranslation('chat');
  const { role, text, createdAt } = message;
  const time = useFormat().formatInstantTime(createdAt);
  const isUser = role === 'user';
  return (
    <Pressable
      aria-label={t(`message.${role}`, { time, text })}
      accessibilityActions={[{ name: 'longpress', label: t('message.options') }]}
      onAccessibilityAction={onLongPress}
      onLongPress={onLongPress}
      delayLongPress={350}
      style={({ pressed }) => [styles.pressable, styles[role], pressed && styles.pressed]}
    >
      <Bubble author={role} align="flex-end">
        <Text color={isUser ? 'onHero' : 'text'}>{text}</Text>
        <Text
          variant="caption"
          color={isUser ? 'onHeroSecondary' : 'textSecondary'}
          isTabular
          style={styles.time}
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
  bubble: { minHeight: 44, alignContent: 'center', rowGap: 0, borderWidth: 1, borderRadius: 18 },
  user: { alignSelf: 'flex-end', borderBottomRightRadius: 4 },
  assistant: { alignSelf: 'flex-start', borderBottomLeftRadius: 4 },
  time: { marginLeft: 'auto' },
});
