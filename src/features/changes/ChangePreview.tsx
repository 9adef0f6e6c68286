import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { Amount, ListRow, RECORD_APPEARANCE } from '@/components';
import { Box, Column, Text } from '@/design-system';
import type { RecordChange } from '@/generated/api';
import { useTranslation } from '@/i18n';

import { ChangeDifferences, useDifferences } from './ChangeDifferences';
import { joinAttributes, useRecordDescription } from './useRecordDescription';

interface ChangePreviewProps extends Pick<
  ComponentProps<typeof ListRow>,
  'onPress' | 'leading' | 'trailingControl' | 'role' | 'aria-checked'
> {
  change: RecordChange;
  /** The other changes of the same message or proposal. One may create this record's parent. */
  relatedChanges?: readonly RecordChange[];
  /** Non-interactive notes under the details. */
  children?: ReactNode;
}

/** A row for one change: the record that it creates, or each field before and after an update. */
export function ChangePreview({
  change,
  relatedChanges,
  children,
  ...rowProps
}: ChangePreviewProps): ReactElement {
  const { t } = useTranslation();
  const description = useRecordDescription(change, relatedChanges);
  const differences = useDifferences(change, description);
  const { kind, title, amountMinor, primary } = description;
  const details = joinAttributes({
    type: t(`recordKinds.${kind}`),
    ...primary,
    ...Object.fromEntries(differences.map(({ name }) => [name, null])),
  });

  return (
    <ListRow
      {...rowProps}
      {...RECORD_APPEARANCE[kind]}
      title={title}
      subtitle={
        <Column gap={4}>
          <Box>
            {amountMinor !== undefined && <Amount amountMinor={amountMinor} />}
            <Text variant="small" color="textSecondary">
              {details}
            </Text>
          </Box>
          {differences.length > 0 && <ChangeDifferences differences={differences} />}
          {children}
        </Column>
      }
    />
  );
}
