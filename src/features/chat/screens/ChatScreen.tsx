import type { ReactElement } from 'react';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';

import { TabScreen, useTabBarHeight } from '@/components';
import { Box } from '@/design-system';
import { SyncStatus } from '@/features/sync';
import { useTranslation } from '@/i18n';

import { Composer } from '../components/Composer';
import { Conversation } from '../components/Conversation';
import { useChatViewModel } from '../hooks/useChatViewModel';

export function ChatScreen(): ReactElement {
  const { t } = useTranslation();
  const { editedMessage, lastSentId, setEditedId, submitText } = useChatViewModel();
  const tabBarHeight = useTabBarHeight();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  return (
    <TabScreen title={t('tabs.chat')} status={<SyncStatus />}>
      <Box flex={1}>
        <Conversation lastSentId={lastSentId} onEdit={setEditedId} onSendExample={submitText} />
      </Box>
      <KeyboardStickyView offset={{ opened: tabBarHeight }}>
        <Composer
          editedMessage={editedMessage}
          onSubmit={submitText}
          onCancelEdit={() => setEditedId(undefined)}
        />
      </KeyboardStickyView>
      {/* Replaces the hidden tab bar, so that the layout does not jump while the keyboard moves. */}
      {isKeyboardVisible && <Box style={{ height: tabBarHeight }} />}
    </TabScreen>
  );
}
