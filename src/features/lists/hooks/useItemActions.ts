import { useToast } from '@/components';
import { buildCompletionWrites } from '@/data/itemCompletion';
import { getNextOccurrenceId, reopenItem, snoozeItem, type ItemWrites } from '@/domain/items';
import { useDeleteWithUndo } from '@/features/records';
import type { Item } from '@/generated/api';
import { useFormat, useTranslation } from '@/i18n';
import { getNow, useAccount } from '@/services';

type ItemAction = (id: string) => void;

interface ItemActions {
  completeItem: ItemAction;
  /** Reopens a done item or restores a cancelled one. */
  reopenItem: ItemAction;
  snoozeItem: ItemAction;
  deleteItem: ItemAction;
}

/** Each action writes at once and shows a toast with Undo. */
export function useItemActions(): ItemActions {
  const { t } = useTranslation('lists');
  const { formatDay, formatInstant, timeZone } = useFormat();
  const { database, writer } = useAccount();
  const { showToast } = useToast();
  const deleteWithUndo = useDeleteWithUndo();

  function formatDue({ dueAt, dueDate }: Item): string {
    if (dueAt) return formatInstant(dueAt);
    return dueDate ? formatDay(dueDate) : '';
  }

  /** Undo reverts only the fields that `writes` changed, and deletes a record that it created. */
  function saveWithUndo(writes: ItemWrites, message: string): void {
    const changes = writes.map((after) => ({
      after,
      before: database.getRecord('item', after.id),
    }));
    writer.saveRecords('item', writes);
    showToast({
      message,
      onUndo: () => {
        for (const { before, after } of changes) {
          if (before) writer.saveRecord('item', before, after);
          else writer.deleteRecords('item', [after.id]);
        }
      },
    });
  }

  /** A row may hold a derived occurrence, so an action starts from the stored record. */
  function createAction(applyAction: (item: Item) => void): ItemAction {
    return (id) => {
      const item = database.getRecord('item', id);
      if (item) applyAction(item);
    };
  }

  return {
    completeItem: createAction((item) => {
      const writes = buildCompletionWrites(database, item, getNow(), timeZone);
      const [, nextOccurrence] = writes;
      const message = nextOccurrence
        ? t('toasts.completedWithNext', { schedule: formatDue(nextOccurrence) })
        : t('toasts.completed', { title: item.title });
      saveWithUndo(writes, message);
    }),
    reopenItem: createAction((item) => {
      const nextOccurrence = database.getRecord('item', getNextOccurrenceId(item.id));
      const writes = reopenItem(item, nextOccurrence, getNow());
      saveWithUndo(writes, t('toasts.reopened', { title: item.title }));
    }),
    snoozeItem: createAction((item) => {
      const snoozed = snoozeItem(item, getNow(), timeZone);
      saveWithUndo([snoozed], t('toasts.snoozed', { schedule: formatDue(snoozed) }));
    }),
    deleteItem: (id) => deleteWithUndo('item', [id], t('toasts.deleted')),
  };
}
