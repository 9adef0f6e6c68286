import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Avatar, ListRow, RECORD_APPEARANCE, SwipeableRow } from '@/components';
import { Text } from '@/design-system';
import { getRecordHref, useDeleteWithUndo } from '@/features/records';
import type { MemoryEntry } from '@/generated/api';
import { useTranslation } from '@/i18n';

export function MemoryRow({ entry }: { entry: MemoryEntry }): ReactElement {
  const { t } = useTranslation(['memory', 'common']);
  const deleteWithUndo = useDeleteWithUndo();
  return (
    <SwipeableRow
      rightAction={{
        label: t('common:actions.delete'),
        icon: Trash,
        tone: 'danger',
        onTrigger: () => deleteWithUndo('memoryEntry', [entry.id], t('deleted')),
      }}
    >
      <ListRow
        {...RECORD_APPEARANCE.memoryEntry}
        leading={entry.kind === 'person' ? <Avatar name={entry.name} /> : undefined}
        title={entry.name}
        subtitle={
          entry.facts !== '' && (
            <Text variant="small" color="textSecondary" numberOfLines={3}>
              {entry.facts.replace(/\s*\n\s*/g, ' · ')}
            </Text>
          )
        }
        hasChevron
        onPress={() => router.navigate(getRecordHref({ entity: 'memoryEntry', record: entry }))}
      />
    </SwipeableRow>
  );
}
