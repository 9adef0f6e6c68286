import type { ReactElement } from 'react';

import { Avatar, DetailScreen, ListRow, RowGroup } from '@/components';
import { SyncStatus } from '@/features/sync';
import { useTranslation } from '@/i18n';
import { useProfile } from '@/services';

import { AccountRows } from '../components/AccountRows';
import { AssistantRows } from '../components/AssistantRows';
import { PreferenceRows } from '../components/PreferenceRows';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { email } = useProfile();
  return (
    <DetailScreen title={t('title')} actions={<SyncStatus />}>
      <RowGroup>
        <ListRow leading={<Avatar name={email} />} title={email} subtitle={t('signedIn')} />
      </RowGroup>
      <PreferenceRows />
      <AssistantRows />
      <AccountRows />
    </DetailScreen>
  );
}
