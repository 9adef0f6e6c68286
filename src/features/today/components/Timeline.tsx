import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components';
import { Box, Row, Text } from '@/design-system';
import { compareInstants, MS_PER_MINUTE } from '@/domain/dates';
import { getRecordHref } from '@/features/records';
import type { Item } from '@/generated/api';
import { useFormat, useTranslation } from '@/i18n';
import { useNow } from '@/services';

/** An appointment that starts within this time shows a countdown. */
const COUNTDOWN_MINUTES = 120;

/** One day's appointments, in order, along a vertical line. */
export function Timeline({ appointments }: { appointments: readonly Item[] }): ReactElement {
  return (
    <Box paddingY={4}>
      {appointments.map((item, index) => (
        <TimelineRow
          key={`${item.id} ${item.recurrence?.occurrenceDate}`}
          item={item}
          isFirst={index === 0}
          isLast={index === appointments.length - 1}
        />
      ))}
    </Box>
  );
}

interface TimelineRowProps {
  item: Item;
  isFirst: boolean;
  isLast: boolean;
}

function TimelineRow({ item, isFirst, isLast }: TimelineRowProps): ReactElement {
  const { t } = useTranslation('today');
  const { formatInstantTime, formatDuration } = useFormat();
  const now = useNow();
  const { dueAt, endAt } = item;
  const isPast = dueAt !== null && compareInstants(endAt ?? dueAt, now) < 0;

  function describeStatus(): string | undefined {
    if (!dueAt) return t('timeline.allDay');
    const minuteCount = Math.ceil(compareInstants(dueAt, now) / MS_PER_MINUTE);
    if (isPast || minuteCount > COUNTDOWN_MINUTES) return undefined;
    if (minuteCount <= 0) return t('timeline.now');
    return t('timeline.startsIn', { duration: formatDuration(minuteCount) });
  }

  const marker = (
    <Row gap={8} style={styles.marker}>
      <Box style={styles.times}>
        <Text variant="small" weight="semibold" color={isPast ? 'textSecondary' : 'text'} isTabular>
          {dueAt ? formatInstantTime(dueAt) : '–'}
        </Text>
        {endAt ? (
          <Text variant="caption" color="textSecondary" isTabular>
            {formatInstantTime(endAt)}
          </Text>
        ) : null}
      </Box>
      <Box align="center" style={styles.track}>
        <Box flex={1} background={isFirst ? undefined : 'border'} style={styles.line} />
        <Box padding={4} radius="full" background={isPast ? 'neutralTint' : 'infoTint'}>
          <Box padding={4} radius="full" background={isPast ? 'borderStrong' : 'info'} />
        </Box>
        <Box flex={1} background={isLast ? undefined : 'border'} style={styles.line} />
      </Box>
    </Row>
  );
  return (
    <ListRow
      leading={marker}
      title={item.title}
      titleColor={isPast ? 'textSecondary' : 'text'}
      subtitle={describeStatus()}
      subtitleColor="info"
      onPress={() => router.navigate(getRecordHref({ entity: 'item', record: item }))}
    />
  );
}

const styles = StyleSheet.create({
  // The margin cancels the row's padding, so that the lines of adjacent rows meet.
  marker: { alignSelf: 'stretch', marginVertical: -12 },
  times: { minWidth: 42 },
  track: { alignSelf: 'stretch' },
  line: { width: 2 },
});
