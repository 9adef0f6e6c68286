import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

import { closeScreen, Screen } from '@/components';
import type { RecordOf } from '@/data/records';
import type { Entity } from '@/generated/api';
import { useRecord } from '@/services';

import { MissingRecordScreen } from './MissingRecordScreen';

interface RecordDetailProps<E extends Entity> {
  entity: E;
  View: ComponentType<{ record: RecordOf<E> }>;
}

/** Shows the record that the route's `id` parameter names, and closes when it is deleted. */
export function RecordDetail<E extends Entity>({
  entity,
  View,
}: RecordDetailProps<E>): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useRecord(entity, id);
  const [openedId] = useState(record?.id);
  const wasDeleted = !record && id === openedId;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (wasDeleted && isFocused) closeScreen();
  }, [wasDeleted, isFocused]);

  if (record) return <View record={record} />;
  return wasDeleted ? <Screen>{null}</Screen> : <MissingRecordScreen />;
}
