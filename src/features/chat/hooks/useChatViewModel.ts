import { useState } from 'react';

import { playHaptic } from '@/design-system';
import type { Message } from '@/generated/api';
import { useFormat } from '@/i18n';
import { getNow, useAccount, useRecord } from '@/services';

interface ChatViewModel {
  /** The failed message that the composer is editing. */
  editedMessage: Message | undefined;
  lastSentId: string | undefined;
  setEditedId(id: string | undefined): void;
  submitText(text: string): void;
}

export function useChatViewModel(): ChatViewModel {
  const { session, writer } = useAccount();
  const { language, timeZone } = useFormat();
  const [editedId, setEditedId] = useState<string>();
  const [lastSentId, setLastSentId] = useState<string>();
  const editedMessage = useRecord('message', editedId);

  function sendMessage(text: string): void {
    const baseFields = writer.createBaseFields();
    writer.createRecords('message', [
      {
        ...baseFields,
        role: 'user',
        text,
        status: 'queued',
        typedAt: baseFields.createdAt,
        timeZone,
        replyToId: null,
        fallbackReason: null,
      },
    ]);
    setLastSentId(baseFields.id);
  }

  function retryMessage(message: Message, text: string): void {
    // Relative dates count from when the text was written.
    const edit = text === message.text ? {} : { text, typedAt: getNow(), timeZone };
    writer.updateRecords('message', [message.id], { ...edit, status: 'queued' });
    setEditedId(undefined);
  }

  function submitText(text: string): void {
    playHaptic('selection');
    // The server replies in the profile's locale, which another device may have changed.
    writer.updateRecords('profile', [session.userId], { locale: language });
    if (editedMessage) retryMessage(editedMessage, text);
    else sendMessage(text);
  }

  return { editedMessage, lastSentId, setEditedId, submitText };
}
