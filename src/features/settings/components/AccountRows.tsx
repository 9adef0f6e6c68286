import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ListRow, RowGroup } from '@/components';
import { useSignOut } from '@/features/auth';
import { useTranslation } from '@/i18n';

import { ExportRow } from './ExportRow';

export function AccountRows(): ReactElement {
  const { t } = useTranslation(['settings', 'auth', 'money']);
  const signOut = useSignOut();

  return (
    <>
      <RowGroup title={t('data')}>
        <ListRow
          icon={Tag}
          tone="violet"
          title={t('money:categoryRules.title')}
          subtitle={t('money:categoryRules.subtitle')}
          hasChevron
          onPress={() => router.push('/category-rules')}
        />
        <ExportRow title={t('export.title')} />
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
