import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { closeScreen, DetailScreen, EmptyState } from '@/components';
import { useTranslation } from '@/i18n';

export function MissingRecordScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('states.missingHeader')}>
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('states.missingTitle')}
        message={t('states.missingMessage')}
        action={{ label: t('actions.close'), onPress: closeScreen }}
      />
    </DetailScreen>
  );
}
