import { usePreventRemove } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Banner, Button, DetailScreen, type Action } from '@/components';
import { useTranslation } from '@/i18n';

import { useDescribeImportFailure } from '../hooks/useDescribeImportFailure';
import type { PreviewViewModel } from '../hooks/usePreviewViewModel';

export interface PreviewProps {
  viewModel: PreviewViewModel;
}

interface PreviewFrameProps extends PreviewProps {
  action: Action & { disabled?: boolean };
  /** Shown above the action. */
  notice?: ReactNode;
  children: ReactNode;
}

/** The frame of the preview and of each question, with the state of the pending request. */
export function PreviewFrame({
  viewModel,
  action,
  notice,
  children,
}: PreviewFrameProps): ReactElement {
  const { t } = useTranslation(['statements', 'common']);
  const describeFailure = useDescribeImportFailure();
  const { preview, question, failure, isPending, reopenQuestion } = viewModel;
  const isReopened = question !== preview.question;
  // Back returns to the preview, because leaving the route would discard the upload.
  usePreventRemove(isReopened, () => reopenQuestion(null));
  return (
    <DetailScreen
      title={t('title')}
      footer={
        <>
          {failure ? <Banner tone="danger" {...describeFailure(failure)} /> : notice}
          <Button {...action} isLoading={isPending} />
          {isReopened && (
            <Button
              variant="ghost"
              label={t('common:actions.cancel')}
              onPress={() => reopenQuestion(null)}
            />
          )}
        </>
      }
    >
      {children}
    </DetailScreen>
  );
}
