import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';

import { EmptyState, GroupedList, NoSearchResults, RECORD_APPEARANCE } from '@/components';
import { getDueDate, isOpen } from '@/domain/occurrences';
import type { Item, ItemType } from '@/generated/api';
import { useFormat, useTranslation } from '@/i18n';

import { useItemSections } from '../hooks/useItemSections';
import { openNewItemForm } from '../navigation';
import { AppointmentRow } from './AppointmentRow';
import { CancelledRow } from './CancelledRow';
import { TaskRow } from './TaskRow';

interface ItemListProps {
  type: ItemType;
  /** The items of `type` that match `query`. */
  items: readonly Item[];
  pendingCount: number;
  query: string;
}

export function ItemList({ type, items, pendingCount, query }: ItemListProps): ReactElement {
  const { t } = useTranslation('lists');
  const sections = useItemSections(type, items);
  const { icon, tone } = RECORD_APPEARANCE[type];
  const isSearching = query !== '';
  const isFinished = !isSearching && pendingCount === 0 && items.length > 0;
  return (
    <GroupedList
      resetKey={type}
      // A collapsed section would hide its matches.
      sections={
        isSearching ? sections.map((section) => ({ ...section, isCollapsible: false })) : sections
      }
      getItemKey={(item) => item.id}
      renderItem={(item) => <ItemRow item={item} />}
      header={
        isFinished ? (
          <EmptyState
            icon={CheckCheck}
            tone={tone}
            title={t(`${type}.finishedTitle`)}
            message={t(`${type}.finishedMessage`)}
          />
        ) : undefined
      }
      empty={
        isSearching ? (
          <NoSearchResults query={query} />
        ) : (
          <EmptyState
            icon={icon}
            tone={tone}
            title={t(`${type}.emptyTitle`)}
            message={t(`${type}.emptyMessage`)}
            action={
              type === 'grocery'
                ? undefined
                : { label: t(`${type}.new`), onPress: () => openNewItemForm(type) }
            }
          />
        )
      }
    />
  );
}

function ItemRow({ item }: { item: Item }): ReactElement {
  const { timeZone, today } = useFormat();
  if (item.status === 'cancelled') return <CancelledRow item={item} />;
  if (item.type === 'appointment') return <AppointmentRow item={item} />;
  const isInTodaySection =
    item.type === 'task' && isOpen(item) && getDueDate(item, timeZone) === today;
  return <TaskRow item={item} isDayHidden={isInTodaySection} />;
}
