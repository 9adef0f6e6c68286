import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';

import { ListRow, RowGroup } from '@/components';
import { usePendingProposals } from '@/features/proposals';
import { useTranslation } from '@/i18n';

export function ProposalsRow(): ReactElement | null {
  const { t } = useTranslation('today');
  const count = usePendingProposals().length;
  if (count === 0) return null;
  return (
    <RowGroup>
      <ListRow
        icon={Inbox}
        tone="warning"
        title={t('proposals', { count })}
        hasChevron
        onPress={() => router.navigate('/proposals')}
      />
    </RowGroup>
  );
}
