import type { ListSection } from '@/components';
import { Text } from '@/design-system';
import { getWeekday } from '@/domain/dates';
import type { Item, ItemType } from '@/generated/api';
import { useFormat, useTranslation } from '@/i18n';
import type { lists } from '@/i18n/en/lists';
import { useNow } from '@/services';

import { ClearCheckedButton } from '../components/ClearCheckedButton';
import { groupAppointments, groupGroceries, groupTasks, listByStatus } from '../sections';

type Section = ListSection<Item>;

/** Returns the labelled sections of `items`, which all have the given `type`. */
export function useItemSections(type: ItemType, items: readonly Item[]): Section[] {
  const { t } = useTranslation('lists');
  const { formatRelativeDay, formatWeekday, timeZone, today } = useFormat();
  const now = useNow();

  function buildSection(
    key: keyof typeof lists.sections,
    sectionItems: Item[],
    options?: Partial<Section>,
  ): Section {
    return {
      key,
      items: sectionItems,
      title: t(`sections.${key}`),
      count: sectionItems.length,
      ...options,
    };
  }

  const cancelledSection = buildSection('cancelled', listByStatus(items, 'cancelled'), {
    isCollapsible: true,
  });

  switch (type) {
    case 'task': {
      const groups = groupTasks(items, today, timeZone);
      return [
        buildSection('overdue', groups.overdue, { color: 'danger' }),
        buildSection('today', groups.today, { color: 'accent' }),
        buildSection('upcoming', groups.upcoming),
        buildSection('undated', groups.undated),
        buildSection('done', groups.done, { isCollapsible: true }),
        cancelledSection,
      ];
    }
    case 'grocery': {
      const groups = groupGroceries(items, today, timeZone);
      return [
        buildSection('toBuy', groups.toBuy),
        buildSection('later', groups.later),
        buildSection('checked', groups.done, {
          trailing: <ClearCheckedButton groceries={groups.done} />,
        }),
        cancelledSection,
      ];
    }
    case 'appointment': {
      const groups = groupAppointments(items, now, timeZone);
      const daySections = [...groups.itemsByDate].map(([date, dayItems]): Section => ({
        key: date,
        items: dayItems,
        title: formatRelativeDay(date),
        color: date === today ? 'accent' : undefined,
        trailing: (
          <Text variant="caption" color="textSecondary">
            {formatWeekday(getWeekday(date))}
          </Text>
        ),
      }));
      return [
        ...daySections,
        buildSection('undated', groups.undated),
        buildSection('past', groups.past, { isCollapsible: true }),
        cancelledSection,
      ];
    }
  }
}
