import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button, CheckMark, RowGroup, Sheet } from '@/components';
import { Box, playHaptic } from '@/design-system';
import { ChangePreview } from '@/features/changes';
import type { ParsedItem, RecordChange } from '@/generated/api';
import { useTranslation } from '@/i18n';
import { useAccount } from '@/services';

import { getChoiceId, listChoices } from '../choices';

interface CardChoicesProps {
  card: ParsedItem;
  pendingChanges: readonly RecordChange[];
}

/** Lets the user pick the record that a card applies to when several match. */
export function CardChoices({ card, pendingChanges }: CardChoicesProps): ReactElement {
  const { t } = useTranslation('chat');
  const { writer } = useAccount();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectChoice(change: RecordChange): void {
    playHaptic('selection');
    setIsOpen(false);
    writer.updateRecords('parsedItem', [card.id], { change });
  }

  return (
    <Box paddingX={12} paddingBottom={12}>
      <Button
        icon={ChevronsUpDown}
        label={t('cards.choose', { count: card.choices.length })}
        variant="secondary"
        size="small"
        onPress={openSheet}
      />
      <Sheet title={t('cards.chooseTitle')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Box role="radiogroup">
          <RowGroup>
            {listChoices(card).map((choice) => {
              const isSelected = getChoiceId(choice) === getChoiceId(card.change);
              return (
                <ChangePreview
                  key={getChoiceId(choice)}
                  role="radio"
                  aria-checked={isSelected}
                  change={choice}
                  relatedChanges={pendingChanges}
                  onPress={() => selectChoice(choice)}
                  leading={<CheckMark isChecked={isSelected} />}
                />
              );
            })}
          </RowGroup>
        </Box>
      </Sheet>
    </Box>
  );
}
