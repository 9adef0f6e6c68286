import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect, useState, type ReactElement } from 'react';

import { Banner, Button } from '@/components';
import { Box, Icon, Row, Text } from '@/design-system';
import type { Message } from '@/generated/api';
import { useTranslation } from '@/i18n';
import { useIsOffline } from '@/services';

import { ReadingIndicator } from './ReadingIndicator';

/** A message that is still queued after this delay is on a slow connection. */
const SLOW_SEND_MS = 3000;

interface MessageStateProps {
  message: Message;
  onEdit(): void;
}

/** Says why a user's message has no answer yet, or why the built-in model answered it. */
export function MessageState({ message, onEdit }: MessageStateProps): ReactElement | null {
  const { t } = useTranslation('chat');
  switch (message.status) {
    case 'queued':
      return <QueuedState key={message.id} />;
    case 'parsing':
      return <ReadingIndicator />;
    case 'failed':
      return (
        <Box role="alert" align="flex-end">
          <Button
            icon={CircleAlert}
            label={t('message.failed')}
            variant="dangerSecondary"
            size="small"
            onPress={onEdit}
          />
        </Box>
      );
    case 'parsed':
      return (
        message.fallbackReason && (
          <Banner
            icon={KeyRound}
            message={t(`fallback.${message.fallbackReason}`)}
            action={{ label: t('fallback.openSettings'), onPress: () => router.navigate('/ai') }}
          />
        )
      );
  }
}

function QueuedState(): ReactElement {
  const { t } = useTranslation('chat');
  const isOffline = useIsOffline();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsSlow(true), SLOW_SEND_MS);
    return () => clearTimeout(timeout);
  }, []);

  if (!isOffline && !isSlow) return <ReadingIndicator />;
  return (
    <Row aria-live="polite" gap={4} justify="flex-end">
      <Icon icon={Clock} size={14} color="textSecondary" />
      <Text variant="caption" weight="medium" color="textSecondary">
        {t('message.waiting')}
      </Text>
    </Row>
  );
}
