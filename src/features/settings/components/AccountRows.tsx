import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ListRow, RowGroup } from '@/components';
import { useSignOut } from '@/features/auth';
import { useDescribeFailure } from '@/features/sync';
import { useTranslation } from '@/i18n';

import { useExportData } from '../hooks/useExportData';

export function AccountRows(): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const describeFailure = useDescribeFailure();
  const signOut = useSignOut();
  const { send: exportData, isPending, failure } = useExportData();
  const exportHint = isPending ? t('export.pending') : t('export.subtitle');

  return (
    <>
      <RowGroup title={t('data')}>
        <ListRow
          icon={Download}
          tone="info"
          title={t('export.title')}
          subtitle={failure ? describeFailure(failure) : exportHint}
          subtitleColor={failure ? 'danger' : undefined}
          hasChevron
          onPress={() => exportData()}
        />
        <ListRow
          icon={ShieldCheck}
          tone="accent"
          title={t('privacy.title')}
          subtitle={t('privacy.subtitle')}
          hasChevron
          onPress={() => router.push('/privacy')}
        />
      </RowGroup>
      <RowGroup title={t('account')}>
        <ListRow icon={LogOut} tone="neutral" title={t('auth:signOut')} onPress={signOut} />
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('deletion.title')}
          titleColor="danger"
          hasChevron
          onPress={() => router.push('/delete-account')}
        />
      </RowGroup>
    </>
  );
}
