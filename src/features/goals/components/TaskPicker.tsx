import { useState, type ReactElement } from 'react';

import {
  Checkbox,
  EmptyState,
  ListRow,
  NoSearchResults,
  RECORD_APPEARANCE,
  SearchField,
} from '@/components';
import { Box, GUTTER, Text } from '@/design-system';
import { isOpen, sortByDue } from '@/domain/occurrences';
import { searchItems, useDescribeSchedule } from '@/features/lists';
import { useTranslation } from '@/i18n';
import { useRecords, useTimeZone } from '@/services';

/** A sheet is not virtualized, so further tasks are reached by search. */
const MAX_ROW_COUNT = 30;

interface TaskPickerProps {
  selectedIds: readonly string[];
  onChange: (selectedIds: readonly string[]) => void;
}

/** Offers the open tasks that have no goal, or whose goal is deleted. */
export function TaskPicker({ selectedIds, onChange }: TaskPickerProps): ReactElement {
  const { t } = useTranslation('goals');
  const describeSchedule = useDescribeSchedule();
  const timeZone = useTimeZone();
  const [query, setQuery] = useState('');
  const goalIds = new Set<string | null>(useRecords('goal').map((goal) => goal.id));
  const tasks = useRecords('item').filter(
    (item) => item.type === 'task' && isOpen(item) && !goalIds.has(item.goalId),
  );
  const matches = sortByDue(searchItems(tasks, query), timeZone);

  function toggleTask(taskId: string): void {
    onChange(
      selectedIds.includes(taskId)
        ? selectedIds.filter((id) => id !== taskId)
        : [...selectedIds, taskId],
    );
  }

  if (tasks.length === 0) {
    return (
      <EmptyState
        {...RECORD_APPEARANCE.task}
        title={t('link.emptyTitle')}
        message={t('link.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SearchField label={t('link.search')} value={query} onChange={setQuery} />
      {matches.length === 0 && <NoSearchResults query={query} />}
      <Box style={{ marginHorizontal: -GUTTER }}>
        {matches.slice(0, MAX_ROW_COUNT).map((task) => (
          <ListRow
            key={task.id}
            title={task.title}
            subtitle={describeSchedule(task)}
            leadingControl={
              <Checkbox
                label={task.title}
                isChecked={selectedIds.includes(task.id)}
                onChange={() => toggleTask(task.id)}
              />
            }
            onPress={() => toggleTask(task.id)}
          />
        ))}
      </Box>
      {matches.length > MAX_ROW_COUNT && (
        <Text variant="small" color="textSecondary" align="center">
          {t('link.more', { count: matches.length - MAX_ROW_COUNT })}
        </Text>
      )}
    </>
  );
}
