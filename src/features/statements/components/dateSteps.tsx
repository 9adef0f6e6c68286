import { useState, type ReactElement } from 'react';

import { ChipGroup, OptionCards } from '@/components';
import { zDateOrder } from '@/generated/api/zod.gen';
import { useTranslation } from '@/i18n';
import { useToday } from '@/services';

import { FileCard } from './FileCard';
import { PreviewFrame, type PreviewProps } from './PreviewFrame';
import { StepHeading } from './StepHeading';

const YEAR_OPTION_COUNT = 10;

export function DateOrderStep({ viewModel }: PreviewProps): ReactElement {
  const { t } = useTranslation(['statements', 'common']);
  const [dateOrder, setDateOrder] = useState(viewModel.options.dateOrder ?? 'dayFirst');
  const options = zDateOrder.options.map((value) => ({
    value,
    label: t(`dateOrder.${value}`),
    description: t(`dateOrder.${value}Example`),
  }));
  return (
    <PreviewFrame
      viewModel={viewModel}
      action={{
        label: t('common:actions.continue'),
        onPress: () => viewModel.changeOptions({ dateOrder }),
      }}
    >
      <FileCard fileName={viewModel.preview.statement.fileName} />
      <StepHeading title={t('dateOrder.question')} message={t('dateOrder.message')} />
      <OptionCards
        label={t('dateOrder.label')}
        options={options}
        value={dateOrder}
        onChange={setDateOrder}
      />
    </PreviewFrame>
  );
}

export function YearStep({ viewModel }: PreviewProps): ReactElement {
  const { t } = useTranslation(['statements', 'common']);
  const currentYear = Number(useToday().slice(0, 4));
  const [year, setYear] = useState(viewModel.options.year);
  const options = Array.from({ length: YEAR_OPTION_COUNT }, (_, index) => ({
    value: currentYear - index,
    label: String(currentYear - index),
  }));
  return (
    <PreviewFrame
      viewModel={viewModel}
      action={{
        label: t('common:actions.continue'),
        disabled: !year,
        onPress: () => viewModel.changeOptions({ year }),
      }}
    >
      <FileCard fileName={viewModel.preview.statement.fileName} />
      <StepHeading title={t('year.question')} message={t('year.message')} />
      <ChipGroup
        label={t('year.label')}
        options={options}
        value={year ?? null}
        onChange={setYear}
      />
    </PreviewFrame>
  );
}
