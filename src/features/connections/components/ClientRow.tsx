import Bot from 'lucide-react-native/icons/bot';
import type { ReactElement } from 'react';

import { Badge, Button, ListRow } from '@/components';
import { Box, Row, Text } from '@/design-system';
import type { ConnectedClient } from '@/generated/api';
import { useFormat, useTranslation } from '@/i18n';
import { useNow } from '@/services';

import { useRevokeClient } from '../hooks/useRevokeClient';

export function ClientRow({ client }: { client: ConnectedClient }): ReactElement {
  const { t } = useTranslation('connections');
  const { formatTimeAgo } = useFormat();
  const now = useNow();
  const { isRevoking, revokeClient } = useRevokeClient(client);
  return (
    <Box paddingBottom={12}>
      <ListRow
        icon={Bot}
        tone="violet"
        title={client.name}
        subtitle={client.redirectHost}
        value={<Badge label={t('clients.active')} tone="accent" />}
      />
      <Row paddingX={16}>
        <Text flex={1} variant="small" color="textSecondary">
          {client.lastUsedAt
            ? t('clients.lastUsed', { time: formatTimeAgo(client.lastUsedAt, now) })
            : t('clients.neverUsed')}
        </Text>
        <Button
          label={t('revoke.action')}
          aria-label={t('revoke.label', { name: client.name })}
          variant="dangerSecondary"
          size="small"
          isLoading={isRevoking}
          onPress={revokeClient}
        />
      </Row>
    </Box>
  );
}
