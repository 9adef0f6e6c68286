import type { ReactElement } from 'react';

import type { StatementPreview } from '@/generated/api';

import { usePreviewViewModel } from '../hooks/usePreviewViewModel';
import { DateOrderStep, YearStep } from './dateSteps';
import { MappingStep } from './MappingStep';
import { PreviewStep } from './PreviewStep';

interface PreviewFlowProps {
  initialPreview: StatementPreview;
  onPickFile: () => void;
}

export function PreviewFlow({ initialPreview, onPickFile }: PreviewFlowProps): ReactElement {
  const viewModel = usePreviewViewModel(initialPreview);
  switch (viewModel.question) {
    case 'mapping':
      return <MappingStep viewModel={viewModel} onPickFile={onPickFile} />;
    case 'dateOrder':
      return <DateOrderStep viewModel={viewModel} />;
    case 'year':
      return <YearStep viewModel={viewModel} />;
    default:
      return <PreviewStep viewModel={viewModel} />;
  }
}
