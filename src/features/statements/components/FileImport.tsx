import FileX from 'lucide-react-native/icons/file-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Button, DetailScreen, ErrorState, LoadingState, ProgressBar } from '@/components';
import { useTranslation } from '@/i18n';
import type { PickedFile } from '@/services';

import { isFileFailure, useDescribeImportFailure } from '../hooks/useDescribeImportFailure';
import { useUpload } from '../hooks/useUpload';
import { FileCard } from './FileCard';
import { PasswordStep } from './PasswordStep';
import { PreviewFlow } from './PreviewFlow';

interface FileImportProps {
  file: PickedFile;
  onPickFile: () => void;
}

/** Shows the upload of `file` and then its outcome: a password prompt, a failure or the preview. */
export function FileImport({ file, onPickFile }: FileImportProps): ReactElement {
  const { t } = useTranslation(['statements', 'common']);
  const describeFailure = useDescribeImportFailure();
  const { percent, failure, preview, sendFile } = useUpload(file);

  if (preview) return <PreviewFlow initialPreview={preview} onPickFile={onPickFile} />;
  if (failure === 'password_required' || failure === 'wrong_password') {
    return (
      <PasswordStep
        fileName={file.name}
        wasRejected={failure === 'wrong_password'}
        onSubmit={sendFile}
      />
    );
  }
  if (failure) {
    const canRetry = !isFileFailure(failure);
    const footer = (
      <>
        {canRetry && <Button label={t('common:actions.retry')} onPress={() => sendFile()} />}
        <Button
          variant={canRetry ? 'ghost' : 'primary'}
          label={t('choose.another')}
          onPress={onPickFile}
        />
      </>
    );
    return (
      <DetailScreen title={t('title')} footer={footer}>
        <FileCard fileName={file.name} subtitle={t('history.statuses.failed')} />
        <ErrorState icon={failure === 'offline' ? WifiOff : FileX} {...describeFailure(failure)} />
      </DetailScreen>
    );
  }
  const status = percent < 100 ? t('upload.sending', { percent }) : t('upload.reading');
  return (
    <DetailScreen title={t('title')}>
      <FileCard fileName={file.name} subtitle={status} tone="accent">
        <ProgressBar label={status} percent={percent} />
      </FileCard>
      <LoadingState />
    </DetailScreen>
  );
}
