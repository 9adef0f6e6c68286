import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton } from '@/components';
import { Box, playHaptic } from '@/design-system';
import { ChangePreview, useRecordDescription } from '@/features/changes';
import { getRecordHref } from '@/features/records';
import type { ParsedItem, RecordChange } from '@/generated/api';
import { useTranslation } from '@/i18n';
import { useAccount, useDatabaseState } from '@/services';

import { findCardConflict } from '../findCardConflict';
import { useCardWarnings } from '../hooks/useCardWarnings';
import { rebaseChange } from '../rebaseChange';
import { CardChoices } from './CardChoices';
import { ProblemNote, RememberedFacts } from './CardNotes';

interface PendingCardProps {
  card: ParsedItem;
  /** The changes of all the pending cards of the same message. */
  pendingChanges: readonly RecordChange[];
}

export function PendingCard({ card, pendingChanges }: PendingCardProps): ReactElement {
  const { t } = useTranslation('chat');
  const { writer } = useAccount();
  const tables = useDatabaseState((state) => state.tables);
  const change = rebaseChange(card.change, tables);
  const conflict = findCardConflict(card.change, tables, pendingChanges);
  const warnings = useCardWarnings(change, card.warnings);
  const { title } = useRecordDescription(change, pendingChanges);
  // A bill payment has no editable field, so its card opens the bill.
  const href = change.entity === 'billPayment' ? getRecordHref(change) : `/edit/card?id=${card.id}`;

  function dropCard(): void {
    playHaptic('selection');
    writer.updateRecords('parsedItem', [card.id], { status: 'dropped' });
  }

  return (
    <Box testID="pending-card">
      <ChangePreview
        change={change}
        relatedChanges={pendingChanges}
        onPress={() => router.navigate(href)}
        trailingControl={
          <IconButton
            icon={X}
            label={t('cards.drop', { title })}
            variant="plain"
            onPress={dropCard}
          />
        }
      >
        {change.entity !== 'memoryEntry' && <RememberedFacts text={title} />}
        {warnings.map((warning) => (
          <ProblemNote key={warning} tone="warning" text={t(`warnings.${warning}`)} />
        ))}
        {conflict && <ProblemNote tone="danger" text={t(`conflicts.${conflict}`)} />}
      </ChangePreview>
      {card.choices.length > 0 && <CardChoices card={card} pendingChanges={pendingChanges} />}
    </Box>
  );
}
