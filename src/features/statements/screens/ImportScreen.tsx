import FileUp from 'lucide-react-native/icons/file-up';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Button, DetailScreen, EmptyState } from '@/components';
import { useTranslation } from '@/i18n';
import { useIsOffline } from '@/services';

import { FileImport } from '../components/FileImport';
import { useDescribeImportFailure } from '../hooks/useDescribeImportFailure';
import { useFileSelection } from '../hooks/useFileSelection';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation('statements');
  const describeFailure = useDescribeImportFailure();
  const isOffline = useIsOffline();
  const { file, pickCount, pickFile } = useFileSelection();

  if (file) return <FileImport key={pickCount} file={file} onPickFile={pickFile} />;
  return (
    <DetailScreen
      title={t('title')}
      footer={<Button label={t('choose.action')} disabled={isOffline} onPress={pickFile} />}
    >
      {isOffline ? (
        <EmptyState icon={WifiOff} tone="warning" {...describeFailure('offline')} />
      ) : (
        <EmptyState icon={FileUp} title={t('choose.title')} message={t('choose.message')} />
      )}
    </DetailScreen>
  );
}
