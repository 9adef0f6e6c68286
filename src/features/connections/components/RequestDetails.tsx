import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bot from 'lucide-react-native/icons/bot';
import Eye from 'lucide-react-native/icons/eye';
import Laptop from 'lucide-react-native/icons/laptop';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';

import { Banner, IconTile, ListRow, Logo, RowGroup } from '@/components';
import { Column, Icon, Row, Text } from '@/design-system';
import type { ConnectionRequest } from '@/generated/api';
import { useTranslation } from '@/i18n';

const SCOPE_APPEARANCE = {
  'summary:read': { textKey: 'summary', icon: Eye, tone: 'info' },
  'proposals:create': { textKey: 'proposals', icon: Lightbulb, tone: 'violet' },
} as const;

export function RequestDetails({ request }: { request: ConnectionRequest }): ReactElement {
  const { t } = useTranslation('connections');
  return (
    <>
      <Row aria-hidden justify="center" gap={16} paddingTop={8}>
        <IconTile icon={Bot} tone="violet" size="large" />
        <Icon icon={ArrowLeftRight} color="borderStrong" />
        <Logo size={72} />
      </Row>
      <Column gap={4}>
        {/* The client chooses its name, which must not push the host off the screen. */}
        <Text role="heading" variant="title" align="center" numberOfLines={3}>
          {t('approval.question', { name: request.clientName })}
        </Text>
        <Text color="textSecondary" weight="medium" align="center">
          {t('approval.redirectHost', { host: request.redirectHost })}
        </Text>
      </Column>
      {request.isLoopback && (
        <Banner
          tone="warning"
          icon={Laptop}
          title={t('approval.loopbackTitle')}
          message={t('approval.loopbackMessage')}
        />
      )}
      <RowGroup title={t('approval.scopesTitle')} footer={t('approval.limits')}>
        {request.scopes.map((scope) => {
          const { textKey, ...appearance } = SCOPE_APPEARANCE[scope];
          return (
            <ListRow
              key={scope}
              {...appearance}
              title={t(`scopes.${textKey}.title`)}
              subtitle={t(`scopes.${textKey}.message`)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
