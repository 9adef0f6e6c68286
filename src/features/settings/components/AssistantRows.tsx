import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import Plug from 'lucide-react-native/icons/plug';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { ListRow, RECORD_APPEARANCE, RowGroup } from '@/components';
import { useTranslation } from '@/i18n';
import { useProfile } from '@/services';

const LINKS = [
  { name: 'memory', ...RECORD_APPEARANCE.memoryEntry },
  { name: 'routines', ...RECORD_APPEARANCE.routine },
  { name: 'proposals', icon: Inbox, tone: 'warning' },
  { name: 'connections', icon: Plug, tone: 'accent' },
] as const;

export function AssistantRows(): ReactElement {
  const { t } = useTranslation('settings');
  const { aiMode } = useProfile();
  return (
    <RowGroup title={t('assistant')}>
      <ListRow
        icon={Sparkles}
        tone="accent"
        title={t('ai')}
        subtitle={t(`aiModes.${aiMode}`)}
        hasChevron
        onPress={() => router.push('/ai')}
      />
      {LINKS.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`links.${name}.title`)}
          subtitle={t(`links.${name}.subtitle`)}
          hasChevron
          onPress={() => router.push(`/${name}`)}
        />
      ))}
    </RowGroup>
  );
}
