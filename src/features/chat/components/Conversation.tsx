import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ErrorState, LoadingState } from '@/components';
import { Box, GUTTER, playHaptic } from '@/design-system';
import type { Message } from '@/generated/api';
import { useTranslation } from '@/i18n';

import { useChatHistory } from '../hooks/useChatHistory';
import { ChatEmptyState } from './ChatEmptyState';
import { MessageList } from './MessageList';
import { MessageSheet } from './MessageSheet';

interface ConversationProps {
  lastSentId: string | undefined;
  onEdit(messageId: string): void;
  onSendExample(text: string): void;
}

export function Conversation({
  lastSentId,
  onEdit,
  onSendExample,
}: ConversationProps): ReactElement {
  const { t } = useTranslation('chat');
  const history = useChatHistory();
  // The message stays selected while its sheet fades out.
  const [selection, setSelection] = useState<{ message: Message; isOpen: boolean }>();

  function selectMessage(message: Message): void {
    playHaptic('selection');
    Keyboard.dismiss();
    setSelection({ message, isOpen: true });
  }

  function renderPlaceholder(): ReactElement {
    if (history.status === 'ready') return <ChatEmptyState onSendExample={onSendExample} />;
    if (history.status === 'failed')
      return <ErrorState title={t('list.historyFailed')} onRetry={history.retry} />;
    return (
      <Box flex={1} justify="flex-end" padding={GUTTER}>
        <LoadingState rowCount={3} />
      </Box>
    );
  }

  return (
    <>
      {history.messages.length > 0 ? (
        <MessageList
          history={history}
          lastSentId={lastSentId}
          onEdit={onEdit}
          onSelect={selectMessage}
        />
      ) : (
        renderPlaceholder()
      )}
      {selection && (
        <MessageSheet
          {...selection}
          onClose={() => setSelection({ ...selection, isOpen: false })}
        />
      )}
    </>
  );
}
