import { router } from 'expo-router';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';

import { Button, DetailScreen, HeroCard, ListRow, RowGroup } from '@/components';
import { Column, Text } from '@/design-system';
import { useTranslation } from '@/i18n';

import { CheckInGuide } from '../components/CheckInGuide';
import { ClientRow } from '../components/ClientRow';
import { CopyButton } from '../components/CopyButton';
import { LinkingGuide } from '../components/LinkingGuide';
import { useConnectionsViewModel } from '../hooks/useConnectionsViewModel';

export function ConnectionsScreen(): ReactElement {
  const { t } = useTranslation('connections');
  const { address, clients } = useConnectionsViewModel();
  return (
    <DetailScreen
      title={t('title')}
      footer={<Button label={t('enterCode')} onPress={() => router.navigate('/connect')} />}
    >
      <HeroCard>
        <Column gap={4}>
          <Text variant="overline" color="heroAccent">
            {t('address.title')}
          </Text>
          <Text selectable variant="subheading" color="onHero">
            {address}
          </Text>
        </Column>
        <Text variant="small" color="onHeroSecondary">
          {t('address.message')}
        </Text>
        <CopyButton
          variant="onHero"
          text={address}
          label={t('address.copy')}
          copiedMessage={t('address.copied')}
        />
      </HeroCard>
      <RowGroup title={t('clients.title')}>
        {clients.map((client) => (
          <ClientRow key={client.id} client={client} />
        ))}
        {clients.length === 0 && (
          <ListRow
            icon={Unplug}
            tone="neutral"
            title={t('clients.emptyTitle')}
            subtitle={t('clients.emptyMessage')}
          />
        )}
      </RowGroup>
      <LinkingGuide address={address} />
      <CheckInGuide />
    </DetailScreen>
  );
}
