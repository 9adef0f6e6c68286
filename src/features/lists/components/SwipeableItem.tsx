import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';

import { SwipeableRow } from '@/components';
import { isOpen } from '@/domain/occurrences';
import type { Item } from '@/generated/api';
import { useTranslation } from '@/i18n';

import { useItemActions } from '../hooks/useItemActions';

interface SwipeableItemProps {
  item: Item;
  children: ReactNode;
}

/** A right swipe completes or reopens. A left swipe snoozes an open task and deletes other items. */
export function SwipeableItem({ item, children }: SwipeableItemProps): ReactElement {
  const { t } = useTranslation(['lists', 'common']);
  const { completeItem, reopenItem, snoozeItem, deleteItem } = useItemActions();
  const { id } = item;
  return (
    <SwipeableRow
      leftAction={
        isOpen(item)
          ? {
              label: t('common:actions.done'),
              icon: Check,
              tone: 'accent',
              onTrigger: () => completeItem(id),
            }
          : {
              label: t('actions.reopen'),
              icon: RotateCcw,
              tone: 'info',
              onTrigger: () => reopenItem(id),
            }
      }
      rightAction={
        isOpen(item) && item.type === 'task'
          ? {
              label: t('actions.snooze'),
              icon: AlarmClock,
              tone: 'warning',
              onTrigger: () => snoozeItem(id),
            }
          : {
              label: t('common:actions.delete'),
              icon: Trash,
              tone: 'danger',
              onTrigger: () => deleteItem(id),
            }
      }
    >
      {children}
    </SwipeableRow>
  );
}
