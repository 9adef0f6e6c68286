import Database from 'lucide-react-native/icons/database';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Plug from 'lucide-react-native/icons/plug';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Card, DetailScreen, HeroCard, IconTile } from '@/components';
import { Column, Icon, Row, Text } from '@/design-system';
import { useTranslation } from '@/i18n';

const TOPICS = [
  { name: 'stored', icon: Database, tone: 'info' },
  { name: 'encrypted', icon: Lock, tone: 'accent' },
  { name: 'ai', icon: Sparkles, tone: 'violet' },
  { name: 'connector', icon: Plug, tone: 'violet' },
  { name: 'statements', icon: FileText, tone: 'warning' },
  { name: 'deletion', icon: Trash, tone: 'danger' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <DetailScreen title={t('privacy.title')}>
      <HeroCard>
        <Icon icon={ShieldCheck} size={28} color="heroAccent" />
        <Text variant="heading" color="onHero">
          {t('privacy.promise')}
        </Text>
      </HeroCard>
      <Column>
        {TOPICS.map(({ name, icon, tone }) => (
          <Card key={name} padding={16} gap={12}>
            <Row gap={12}>
              <IconTile icon={icon} tone={tone} size="small" />
              <Text role="heading" weight="semibold" flex={1}>
                {t(`privacy.${name}.title`)}
              </Text>
            </Row>
            <Text variant="small" color="textSecondary">
              {t(`privacy.${name}.body`)}
            </Text>
          </Card>
        ))}
      </Column>
    </DetailScreen>
  );
}
