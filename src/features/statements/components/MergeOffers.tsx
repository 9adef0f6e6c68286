import type { ReactElement } from 'react';

import { Amount, Checkbox, ListRow, RowGroup } from '@/components';
import { useFormat, useTranslation } from '@/i18n';

import type { PreviewProps } from './PreviewFrame';

export function MergeOffers({ viewModel }: PreviewProps): ReactElement | null {
  const { t } = useTranslation('statements');
  const { formatDate } = useFormat();
  const { preview, declinedMergeIds, setMerged } = viewModel;
  if (preview.mergeOffers.length === 0) return null;
  return (
    <RowGroup title={t('merge.title')} footer={t('merge.footer')}>
      {preview.mergeOffers.map(({ row, transaction: { id, description, date } }) => (
        <ListRow
          key={id}
          leadingControl={
            <Checkbox
              label={t('merge.toggle', { description })}
              isChecked={!declinedMergeIds.includes(id)}
              onChange={(isMerged) => setMerged(id, isMerged)}
            />
          }
          title={`${description}, ${formatDate(date)}`}
          subtitle={t('merge.match', { description: row.description, date: formatDate(row.date) })}
          value={<Amount amountMinor={row.amountMinor} variant="small" />}
        />
      ))}
    </RowGroup>
  );
}
