import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import { Button, RowGroup, useToast } from '@/components';
import { Box, Icon, playHaptic, Row, Text, transitions } from '@/design-system';
import { useTranslation } from '@/i18n';
import { useAccount, useDatabaseState, useTimeZone } from '@/services';

import { listCards } from '../history';
import { saveCards } from '../saveCards';
import { DroppedCard, SavedCard } from './CompactCards';
import { PendingCard } from './PendingCard';

const CARD_ROWS = { pending: PendingCard, saved: SavedCard, dropped: DroppedCard };

export function CardGroup({ messageId }: { messageId: string }): ReactElement | null {
  const { t } = useTranslation('chat');
  const account = useAccount();
  const timeZone = useTimeZone();
  const { showToast } = useToast();
  const cards = useDatabaseState(
    useShallow(({ tables }) => listCards(tables.parsedItem, messageId)),
  );
  if (cards.length === 0) return null;

  const pendingChanges = cards.flatMap(({ status, change }) =>
    status === 'pending' ? change : [],
  );
  const savedCards = cards.filter(({ status }) => status === 'saved');
  const isSaved = pendingChanges.length === 0 && savedCards.length > 0;

  function saveAll(): void {
    const { conflictCount } = saveCards(account, messageId, timeZone);
    playHaptic(conflictCount > 0 ? 'warning' : 'success');
    if (conflictCount === 0) AccessibilityInfo.announceForAccessibility(t('cards.saved'));
    else showToast({ message: t('cards.notSaved', { count: conflictCount }), isError: true });
  }

  return (
    <Animated.View
      entering={transitions.fadeIn}
      style={{ gap: 4, width: isSaved ? '88%' : '100%' }}
    >
      <RowGroup>
        {(isSaved ? savedCards : cards).map((card) => {
          const CardRow = CARD_ROWS[card.status];
          return <CardRow key={card.id} card={card} pendingChanges={pendingChanges} />;
        })}
        {pendingChanges.length > 0 && (
          <Box padding={12}>
            <Button icon={Check} label={t('cards.saveAll')} size="small" onPress={saveAll} />
          </Box>
        )}
      </RowGroup>
      {isSaved && (
        <Row gap={4} paddingX={16}>
          <Icon icon={CheckCheck} size={14} color="accent" />
          <Text variant="caption" weight="medium" color="accent">
            {t('cards.saved')}
          </Text>
        </Row>
      )}
    </Animated.View>
  );
}
