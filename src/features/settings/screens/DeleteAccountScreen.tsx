import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type ReactElement } from 'react';

import { Banner, Button, DetailScreen, FieldFrame, Input, ListRow, RowGroup } from '@/components';
import { playHaptic } from '@/design-system';
import { useDescribeFailure } from '@/features/sync';
import { useTranslation } from '@/i18n';
import { useAccount, useRequest, useServices } from '@/services';

import { ExportRow } from '../components/ExportRow';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { session } = useServices();
  const account = useAccount();
  const describeFailure = useDescribeFailure();
  const [typedWord, setTypedWord] = useState('');
  const deletion = useRequest(() => {
    playHaptic('warning');
    return session.deleteAccount(account);
  });
  const label = t('deletion.confirm', { word: CONFIRMATION_WORD });

  const footer = (
    <Button
      variant="danger"
      label={t('deletion.submit')}
      disabled={typedWord.trim() !== CONFIRMATION_WORD}
      isLoading={deletion.isPending}
      onPress={deletion.send}
    />
  );
  return (
    <DetailScreen title={t('deletion.title')} footer={footer}>
      <Banner tone="danger" title={t('deletion.warning')} />
      <RowGroup>
        <ListRow icon={Trash} tone="danger" title={t('deletion.records')} />
        <ListRow icon={Smartphone} tone="neutral" title={t('deletion.devices')} />
        <ListRow icon={Unplug} tone="neutral" title={t('deletion.clients')} />
        <ExportRow title={t('deletion.exportFirst')} />
      </RowGroup>
      <FieldFrame
        label={label}
        error={deletion.failure ? describeFailure(deletion.failure) : undefined}
      >
        <Input
          aria-label={label}
          value={typedWord}
          onChangeText={setTypedWord}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldFrame>
    </DetailScreen>
  );
}
