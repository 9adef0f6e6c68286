import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { IconButton, ListRow } from '@/components';
import type { Item } from '@/generated/api';
import { useTranslation } from '@/i18n';

import { useDescribeSchedule } from '../hooks/useDescribeSchedule';
import { useItemActions } from '../hooks/useItemActions';
import { openItemForm } from '../navigation';

export function CancelledRow({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('lists');
  const { reopenItem } = useItemActions();
  const describeSchedule = useDescribeSchedule();
  return (
    <ListRow
      title={item.title}
      subtitle={describeSchedule(item)}
      isDone
      trailingControl={
        <IconButton
          icon={RotateCcw}
          label={t('actions.restoreItem', { title: item.title })}
          variant="secondary"
          onPress={() => reopenItem(item.id)}
        />
      }
      onPress={() => openItemForm(item)}
    />
  );
}
