import type { ReactElement, ReactNode } from 'react';

import { Checkbox, ListRow } from '@/components';
import { isPastDue } from '@/domain/occurrences';
import type { Item } from '@/generated/api';
import { useNow, useRecord, useTimeZone } from '@/services';

import { useDescribeSchedule } from '../hooks/useDescribeSchedule';
import { useItemActions } from '../hooks/useItemActions';
import { openItemForm } from '../navigation';
import { ItemDetails } from './ItemDetails';
import { SwipeableItem } from './SwipeableItem';

interface TaskRowProps {
  /** A task, or any other item that is shown with a checkbox. */
  item: Item;
  /** For a section whose label already names the day. */
  isDayHidden?: boolean;
  isGoalHidden?: boolean;
  trailingControl?: ReactNode;
}

export function TaskRow({
  item: listedItem,
  isDayHidden,
  isGoalHidden,
  trailingControl,
}: TaskRowProps): ReactElement {
  const { completeItem, reopenItem } = useItemActions();
  const describeSchedule = useDescribeSchedule();
  const now = useNow();
  const timeZone = useTimeZone();
  // A list regroups only after a tick is painted, so the status of `listedItem` may be stale.
  const storedItem = useRecord('item', listedItem.id);
  const item = storedItem && storedItem.status !== listedItem.status ? storedItem : listedItem;
  const isDone = item.status === 'done';
  return (
    <SwipeableItem item={item}>
      <ListRow
        title={item.title}
        isDone={isDone}
        subtitle={
          <ItemDetails
            item={item}
            scheduleText={describeSchedule(item, { isDayHidden })}
            isOverdue={!isDone && isPastDue(item, now, timeZone)}
            isGoalHidden={isGoalHidden}
          />
        }
        leadingControl={
          <Checkbox
            label={item.title}
            isChecked={isDone}
            onChange={(isChecked) => (isChecked ? completeItem(item.id) : reopenItem(item.id))}
          />
        }
        trailingControl={trailingControl}
        onPress={() => openItemForm(item)}
      />
    </SwipeableItem>
  );
}
