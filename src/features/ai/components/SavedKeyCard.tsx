import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Banner, Button, ListRow, RowGroup, useConfirm, useToast } from '@/components';
import { Column, Row } from '@/design-system';
import { useDescribeFailure } from '@/features/sync';
import type { SavedAiKey } from '@/generated/api';
import { useTranslation } from '@/i18n';
import { useAccount, useRequest } from '@/services';

import { PROVIDERS } from '../providers';

interface SavedKeyCardProps {
  savedKey: NonNullable<SavedAiKey>;
  onReplace: () => void;
}

export function SavedKeyCard({ savedKey, onReplace }: SavedKeyCardProps): ReactElement {
  const { t } = useTranslation('ai');
  const { api, sync } = useAccount();
  const { showToast } = useToast();
  const confirmAction = useConfirm();
  const describeFailure = useDescribeFailure();
  const providerName = PROVIDERS[savedKey.provider].name;
  const removal = useRequest(async () => {
    await api.deleteAiKey();
    await sync.synchronize();
    showToast({ message: t('savedKey.removed') });
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('savedKey.confirmTitle', { providerName }),
      message: t('savedKey.confirmMessage'),
      confirmLabel: t('savedKey.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await removal.send();
  }

  return (
    <RowGroup title={t('savedKey.title')} footer={t('savedKey.storage')}>
      <ListRow
        icon={Lock}
        tone="violet"
        title={providerName}
        value={`•••• ${savedKey.last4}`}
        aria-label={t('savedKey.label', { providerName, last4: savedKey.last4 })}
      />
      <Column paddingX={16} paddingY={12}>
        {removal.failure && (
          <Banner
            tone="danger"
            title={t('savedKey.removeFailed')}
            message={describeFailure(removal.failure)}
          />
        )}
        <Row wrap>
          <Button
            label={t('savedKey.replace')}
            variant="neutral"
            size="small"
            isFlexible
            disabled={removal.isPending}
            onPress={onReplace}
          />
          <Button
            label={t('savedKey.remove')}
            variant="dangerSecondary"
            size="small"
            isFlexible
            isLoading={removal.isPending}
            onPress={confirmRemoval}
          />
        </Row>
      </Column>
    </RowGroup>
  );
}
