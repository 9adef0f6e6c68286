import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ListRow, RowGroup, Sheet, useMaskAmounts, useToast } from '@/components';
import { playHaptic, Text } from '@/design-system';
import { useDeleteWithUndo } from '@/features/records';
import type { Message } from '@/generated/api';
import { useTranslation } from '@/i18n';

interface MessageSheetProps {
  message: Message;
  isOpen: boolean;
  onClose(): void;
}

export function MessageSheet({ message, isOpen, onClose }: MessageSheetProps): ReactElement {
  const { t } = useTranslation('chat');
  const { showToast } = useToast();
  const deleteWithUndo = useDeleteWithUndo();
  const maskAmounts = useMaskAmounts();

  async function copyMessage(): Promise<void> {
    const isCopied = await setStringAsync(message.text);
    onClose();
    showToast({
      message: t(isCopied ? 'message.copied' : 'message.copyFailed'),
      isError: !isCopied,
    });
  }

  function deleteMessage(): void {
    playHaptic('warning');
    onClose();
    deleteWithUndo('message', [message.id], t('message.deleted'));
  }

  return (
    <Sheet title={t('message.options')} isOpen={isOpen} onClose={onClose}>
      <Text color="textSecondary" numberOfLines={3}>
        {maskAmounts(message.text)}
      </Text>
      <RowGroup>
        <ListRow icon={Copy} tone="neutral" title={t('message.copy')} onPress={copyMessage} />
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('message.delete')}
          titleColor="danger"
          subtitle={message.role === 'user' && t('message.deleteHint')}
          onPress={deleteMessage}
        />
      </RowGroup>
    </Sheet>
  );
}
