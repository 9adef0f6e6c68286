import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button, PressableScale, RECORD_APPEARANCE, useFormatAmount } from '@/components';
import { Box, Icon, Row, sizes, Text } from '@/design-system';
import { joinAttributes, useRecordDescription } from '@/features/changes';
import { getRecordHref } from '@/features/records';
import type { ParsedItem } from '@/generated/api';
import { useTranslation } from '@/i18n';
import { useAccount } from '@/services';

/** Undo wraps under a dropped card's title when less than this width would remain for the title. */
const MIN_TITLE_WIDTH = 72;

/** A saved card, which opens its record. */
export function SavedCard({ card: { change } }: { card: ParsedItem }): ReactElement {
  const formatAmount = useFormatAmount();
  const { kind, title, amountMinor, primary, secondary } = useRecordDescription(change);
  const { icon, tone } = RECORD_APPEARANCE[kind];
  const details = joinAttributes({
    status: change.fields.includes('status') ? secondary?.status : null,
    amount: amountMinor === undefined ? null : formatAmount(amountMinor),
    ...primary,
  });
  return (
    <PressableScale testID="saved-card" onPress={() => router.navigate(getRecordHref(change))}>
      <Row gap={12} paddingX={16} paddingY={8} style={styles.savedRow}>
        <Icon icon={icon} size={18} color={tone} />
        <Box flex={1}>
          <Text variant="small" weight="medium" numberOfLines={2}>
            {title}
          </Text>
          {details !== '' && (
            <Text variant="caption" color="textSecondary">
              {details}
            </Text>
          )}
        </Box>
        <Icon icon={ChevronRight} size={16} color="borderStrong" />
      </Row>
    </PressableScale>
  );
}

/** Undo is in the row, because a toast would cover Save all. */
export function DroppedCard({ card }: { card: ParsedItem }): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { writer } = useAccount();
  const { fontScale } = useWindowDimensions();
  const { kind, title } = useRecordDescription(card.change);
  return (
    <Row wrap gap={12} justify="flex-end" style={styles.droppedRow}>
      <Box align="center" style={styles.droppedIcon}>
        <Icon icon={RECORD_APPEARANCE[kind].icon} size={18} color="textSecondary" />
      </Box>
      <Text
        variant="small"
        color="textSecondary"
        numberOfLines={1}
        style={[styles.droppedTitle, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
      >
        {title}
      </Text>
      <Button
        label={t('common:actions.undo')}
        aria-label={t('cards.undoDrop', { title })}
        variant="ghost"
        size="small"
        onPress={() => writer.updateRecords('parsedItem', [card.id], { status: 'pending' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  savedRow: { minHeight: sizes.touchTarget },
  droppedRow: { paddingLeft: 16, rowGap: 0 },
  droppedIcon: { width: 40 },
  droppedTitle: { flexGrow: 1, textDecorationLine: 'line-through' },
});
