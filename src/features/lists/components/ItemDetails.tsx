import type { ReactElement } from 'react';

import { RECORD_APPEARANCE } from '@/components';
import { Icon, Row, Text } from '@/design-system';
import type { Item } from '@/generated/api';
import { useRecord } from '@/services';

interface ItemDetailsProps {
  item: Item;
  scheduleText: string;
  isOverdue?: boolean;
  isGoalHidden?: boolean;
}

/** The lines under an item's title: its schedule, the start of its notes and its goal. */
export function ItemDetails({
  item,
  scheduleText,
  isOverdue,
  isGoalHidden,
}: ItemDetailsProps): ReactElement {
  const goal = useRecord('goal', isGoalHidden ? null : item.goalId);
  const { icon, tone } = RECORD_APPEARANCE.goal;
  return (
    <>
      {scheduleText ? (
        <Text variant="small" color={isOverdue ? 'danger' : 'textSecondary'}>
          {scheduleText}
        </Text>
      ) : null}
      {item.notes ? (
        <Text variant="small" color="textSecondary" numberOfLines={1}>
          {item.notes}
        </Text>
      ) : null}
      {goal && (
        <Row gap={4} paddingTop={2}>
          <Icon icon={icon} size={12} color={tone} />
          <Text variant="caption" color={tone} flex={1} numberOfLines={1}>
            {goal.title}
          </Text>
        </Row>
      )}
    </>
  );
}
