import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { Button, ListRow, RowGroup, Sheet } from '@/components';
import { Text } from '@/design-system';
import { useTranslation } from '@/i18n';
import { useAccount, useDatabaseState, useRequest } from '@/services';

import { getRecordName } from '../getRecordName';
import { useSyncStatus } from '../hooks/useSyncStatus';

interface SyncSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SyncSheet({ isOpen, onClose }: SyncSheetProps): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { sync, database } = useAccount();
  const status = useSyncStatus();
  const retry = useRequest(() => Promise.all([sync.synchronize(), database.waitUntilStored()]));

  function dismissRejections(): void {
    void database.dismissRejections();
    onClose();
  }

  const footer =
    status === 'rejected' || status === 'synced' ? (
      <Button label={t('common:actions.done')} onPress={dismissRejections} />
    ) : (
      <Button label={t('common:actions.retry')} isLoading={retry.isPending} onPress={retry.send} />
    );
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t(`${status}.title`)} footer={footer}>
      <Text color="textSecondary">{t(`${status}.message`)}</Text>
      <UnsyncedEdits />
    </Sheet>
  );
}

function UnsyncedEdits(): ReactElement {
  const { t } = useTranslation('sync');
  const pendingCount = useDatabaseState((state) => state.pendingMutations.length);
  const rejections = useDatabaseState((state) => state.rejectedMutations);
  return (
    <>
      {pendingCount > 0 && <Text weight="medium">{t('pending', { count: pendingCount })}</Text>}
      {rejections.length > 0 && (
        <RowGroup>
          {rejections.map(({ id, record }) => (
            <ListRow
              key={id}
              icon={CircleAlert}
              tone="danger"
              title={getRecordName(record) ?? t('unnamedEdit')}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
