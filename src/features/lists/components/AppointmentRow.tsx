import type { ReactElement } from 'react';

import { DateTile, ListRow, RECORD_APPEARANCE } from '@/components';
import { getDueDate, isOpen } from '@/domain/occurrences';
import type { Item } from '@/generated/api';
import { useFormat, useTranslation } from '@/i18n';

import { useDescribeSchedule } from '../hooks/useDescribeSchedule';
import { openItemForm } from '../navigation';
import { ItemDetails } from './ItemDetails';
import { SwipeableItem } from './SwipeableItem';

export function AppointmentRow({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('lists');
  const { today, timeZone } = useFormat();
  const describeSchedule = useDescribeSchedule();
  const { icon, tone } = RECORD_APPEARANCE.appointment;
  const date = getDueDate(item, timeZone);
  const isUpcoming = isOpen(item) && date !== null && date >= today;
  const scheduleText = isUpcoming
    ? describeSchedule(item, { isDayHidden: true }) || t('allDay')
    : describeSchedule(item);
  return (
    <SwipeableItem item={item}>
      <ListRow
        title={item.title}
        subtitle={<ItemDetails item={item} scheduleText={scheduleText} />}
        isDone={!isOpen(item)}
        icon={icon}
        tone={tone}
        leading={
          date && <DateTile date={date} caption="month" tone={isUpcoming ? tone : 'neutral'} />
        }
        onPress={() => openItemForm(item)}
      />
    </SwipeableItem>
  );
}
