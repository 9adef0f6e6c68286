import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DetailScreen } from '@/components';
import { SyncStatus } from '@/features/sync';
import { useTranslation } from '@/i18n';

import { AiChoice } from '../components/AiChoice';

export function AiScreen(): ReactElement {
  const { t } = useTranslation('ai');
  return (
    <DetailScreen title={t('title')} actions={<SyncStatus />}>
      <AiChoice onLinkAssistant={() => router.navigate('/connections')} />
    </DetailScreen>
  );
}
