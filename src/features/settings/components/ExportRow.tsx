import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import { ListRow } from '@/components';
import { useDescribeFailure } from '@/features/sync';
import { useTranslation } from '@/i18n';

import { useExportData } from '../hooks/useExportData';

export function ExportRow({ title }: { title: string }): ReactElement {
  const { t } = useTranslation('settings');
  const describeFailure = useDescribeFailure();
  const { send: exportData, isPending, failure } = useExportData();
  const hint = isPending ? t('export.pending') : t('export.subtitle');

  return (
    <ListRow
      icon={Download}
      tone="info"
      title={title}
      subtitle={failure ? describeFailure(failure) : hint}
      subtitleColor={failure ? 'danger' : undefined}
      hasChevron
      onPress={() => exportData()}
    />
  );
}
