import Ban from 'lucide-react-native/icons/ban';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';

import { ListRow, RowGroup, Sheet } from '@/components';
import { Box, Text } from '@/design-system';
import type { SkipReason, StatementPreview } from '@/generated/api';
import { zSkipReason } from '@/generated/api/zod.gen';
import { useTranslation } from '@/i18n';

const REASON_APPEARANCE = {
  unreadable: { icon: TriangleAlert, tone: 'danger' },
  pending: { icon: Hourglass, tone: 'warning' },
  excluded: { icon: Ban, tone: 'neutral' },
} as const;

export function SkippedRows({ preview }: { preview: StatementPreview }): ReactElement | null {
  const { t } = useTranslation('statements');
  const reasons = zSkipReason.options.filter((reason) => preview[`${reason}Count`] > 0);
  if (reasons.length === 0) return null;
  return (
    <RowGroup title={t('skipped.title')}>
      {reasons.map((reason) => (
        <ReasonRow key={reason} preview={preview} reason={reason} />
      ))}
    </RowGroup>
  );
}

function ReasonRow({
  preview,
  reason,
}: {
  preview: StatementPreview;
  reason: SkipReason;
}): ReactElement {
  const { t } = useTranslation('statements');
  const [isOpen, setIsOpen] = useState(false);
  const count = preview[`${reason}Count`];
  const title = t(`skipped.${reason}`, { count });
  const rows = preview.skippedRows.filter((row) => row.reason === reason);
  return (
    <>
      <ListRow
        {...REASON_APPEARANCE[reason]}
        title={title}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <Text color="textSecondary">{t(`skipped.hints.${reason}`)}</Text>
        {rows.map(({ text }, index) => (
          <Box key={index} padding={12} radius="control" background="surfaceMuted">
            <Text variant="small">{text}</Text>
          </Box>
        ))}
        {count > rows.length && (
          <Text variant="small" color="textSecondary">
            {t('skipped.more', { count: count - rows.length })}
          </Text>
        )}
      </Sheet>
    </>
  );
}
