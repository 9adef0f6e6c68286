import type { ReactElement } from 'react';

import { Banner, closeScreen, RowGroup } from '@/components';
import { Column } from '@/design-system';
import { TransactionRow, useCategoryLabel } from '@/features/money';
import type { StatementRow } from '@/generated/api';
import { useFormat, useTranslation } from '@/i18n';

import { MergeOffers } from './MergeOffers';
import { PreviewFrame, type PreviewProps } from './PreviewFrame';
import { PreviewSettings } from './PreviewSettings';
import { PreviewSummary } from './PreviewSummary';
import { ReconciliationBanner } from './ReconciliationBanner';
import { SkippedRows } from './SkippedRows';

export function PreviewStep({ viewModel }: PreviewProps): ReactElement {
  const { t } = useTranslation(['statements', 'common']);
  const { preview, confirmImport } = viewModel;
  const { newCount, duplicateCount, sampleRows } = preview;
  const action =
    newCount > 0
      ? { label: t('preview.confirm', { count: newCount }), onPress: confirmImport }
      : { label: t('common:actions.done'), onPress: closeScreen };
  return (
    <PreviewFrame viewModel={viewModel} action={action}>
      <Column>
        <PreviewSummary preview={preview} />
        {newCount === 0 && duplicateCount > 0 && <Banner message={t('preview.nothingNew')} />}
        <ReconciliationBanner preview={preview} />
      </Column>
      <SkippedRows preview={preview} />
      <MergeOffers viewModel={viewModel} />
      <PreviewSettings viewModel={viewModel} />
      {sampleRows.length > 0 && (
        <RowGroup title={t('preview.samples')}>
          {sampleRows.map((row, index) => (
            <SampleRow key={index} row={row} />
          ))}
        </RowGroup>
      )}
    </PreviewFrame>
  );
}

function SampleRow({ row }: { row: StatementRow }): ReactElement {
  const { t } = useTranslation('statements');
  const { formatDate } = useFormat();
  const getCategoryLabel = useCategoryLabel();
  const label = row.isDuplicate ? t('preview.duplicate') : getCategoryLabel(row.category);
  return <TransactionRow transaction={row} subtitle={`${formatDate(row.date)} · ${label}`} />;
}
