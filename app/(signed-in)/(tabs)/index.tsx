import type { ReactElement } from 'react';

import { TabScreen } from '@/components';
import { SyncStatus } from '@/features/sync';
import { useTranslation } from '@/i18n';

export default function Tab(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('tabs.chat')} status={<SyncStatus />}>
      {null}
    </TabScreen>
  );
}
