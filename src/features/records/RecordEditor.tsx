import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType, type ReactElement } from 'react';

import type { RecordOf } from '@/data/records';
import type { Entity } from '@/generated/api';
import { useAccount, useRecord } from '@/services';

import { MissingRecordScreen } from './MissingRecordScreen';
import { useDeleteWithUndo } from './useDeleteWithUndo';

/** A form writes nothing itself, so that it can edit both a stored record and a chat card. */
export interface RecordFormProps<R> {
  record: R;
  isNew: boolean;
  onSubmit(record: R): void;
  onDelete?: () => void;
}

interface RecordEditorProps<E extends Entity> {
  entity: E;
  Form: ComponentType<RecordFormProps<RecordOf<E>>>;
  createDraft(): RecordOf<E>;
  deletedMessage: string;
}

/** Edits the record that the route's `id` parameter names, or a draft if there is none. */
export function RecordEditor<E extends Entity>(props: RecordEditorProps<E>): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  // A notification can change the parameter of an open route.
  return <OpenedRecordEditor key={id} id={id} {...props} />;
}

function OpenedRecordEditor<E extends Entity>({
  id,
  entity,
  Form,
  createDraft,
  deletedMessage,
}: RecordEditorProps<E> & { id: string | undefined }): ReactElement {
  const { writer } = useAccount();
  const deleteWithUndo = useDeleteWithUndo();
  const storedRecord = useRecord(entity, id);
  const [original] = useState(() => (id ? storedRecord : createDraft()));

  if (!original) return <MissingRecordScreen />;
  return (
    <Form
      record={original}
      isNew={!id}
      onSubmit={(record) => writer.saveRecord(entity, record, original)}
      onDelete={id ? () => deleteWithUndo(entity, [id], deletedMessage) : undefined}
    />
  );
}
