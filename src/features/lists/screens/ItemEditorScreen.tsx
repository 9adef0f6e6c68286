import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { createItem } from '@/domain/items';
import { RecordEditor, type RecordFormProps } from '@/features/records';
import type { Item } from '@/generated/api';
import { zItem } from '@/generated/api/zod.gen';
import { useTranslation } from '@/i18n';
import { getNow, useAccount, useTimeZone } from '@/services';

import { ItemForm } from '../components/ItemForm';
import { useItemActions } from '../hooks/useItemActions';

/** A deep link can carry any value, so an invalid parameter takes its default. */
const draftParamsSchema = z.object({
  type: zItem.shape.type.catch('task'),
  goalId: zItem.shape.goalId.catch(null),
  date: zItem.shape.dueDate.catch(null),
});

export function ItemEditorScreen(): ReactElement {
  const { t } = useTranslation('lists');
  const { writer } = useAccount();
  const timeZone = useTimeZone();
  const { type, goalId, date } = draftParamsSchema.parse(useLocalSearchParams());

  function createDraft(): Item {
    const input = { id: writer.generateId(), type, title: '', goalId, schedule: { date } };
    return createItem(input, getNow(), timeZone);
  }

  return (
    <RecordEditor
      entity="item"
      Form={StoredItemForm}
      createDraft={createDraft}
      deletedMessage={t('toasts.deleted')}
    />
  );
}

function StoredItemForm(props: RecordFormProps<Item>): ReactElement {
  const { t } = useTranslation('lists');
  const { completeItem, reopenItem } = useItemActions();
  const { id, status } = props.record;
  const actionByStatus = {
    open: { label: t('actions.complete'), onPress: () => completeItem(id) },
    done: { label: t('actions.reopen'), onPress: () => reopenItem(id) },
    cancelled: { label: t('actions.restore'), onPress: () => reopenItem(id) },
  };
  return <ItemForm {...props} statusAction={props.isNew ? undefined : actionByStatus[status]} />;
}
