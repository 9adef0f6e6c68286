import type { ReactElement } from 'react';
import { LayoutAnimationConfig } from 'react-native-reanimated';

import { Divider } from '@/components';
import { Box, Column, GUTTER, Row, Text } from '@/design-system';
import { toLocalDate } from '@/domain/dates';
import type { Message } from '@/generated/api';
import { useFormat } from '@/i18n';

import { CardGroup } from './CardGroup';
import { MessageBubble } from './MessageBubble';
import { MessageState } from './MessageState';

export interface MessageHandlers {
  onEdit(messageId: string): void;
  onSelect(message: Message): void;
}

interface MessageRowProps extends MessageHandlers {
  message: Message;
  previousCreatedAt: string | undefined;
}

export function MessageRow({
  message,
  previousCreatedAt,
  onEdit,
  onSelect,
}: MessageRowProps): ReactElement {
  const { formatDay, timeZone } = useFormat();
  const date = toLocalDate(message.createdAt, timeZone);
  const startsDay = !previousCreatedAt || toLocalDate(previousCreatedAt, timeZone) !== date;
  return (
    <Column gap={8} paddingX={GUTTER} paddingBottom={12}>
      {startsDay && <DaySeparator label={formatDay(date)} />}
      <MessageBubble message={message} onLongPress={() => onSelect(message)} />
      {message.role === 'user' && (
        <>
          <MessageState message={message} onEdit={() => onEdit(message.id)} />
          {/* Only cards that arrive after their message fade in. */}
          <LayoutAnimationConfig skipEntering>
            <CardGroup messageId={message.id} />
          </LayoutAnimationConfig>
        </>
      )}
    </Column>
  );
}

function DaySeparator({ label }: { label: string }): ReactElement {
  const line = (
    <Box flex={1}>
      <Divider />
    </Box>
  );
  return (
    <Row gap={12} paddingY={8}>
      {line}
      <Text role="heading" variant="caption" weight="semibold" color="textSecondary">
        {label}
      </Text>
      {line}
    </Row>
  );
}
