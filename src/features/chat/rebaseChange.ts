import { copyFields, listChangedFields } from '@/data/mutations';
import { listLiveRecords, type AnyRecord, type Tables } from '@/data/records';
import type { Item, MemoryEntry, RecordChange } from '@/generated/api';
import { zMemoryEntry } from '@/generated/api/zod.gen';

/** They sync together with the due date, so `fields` names them even if a card only moves it. */
const SCHEDULE_OPTION_FIELDS = ['reminder', 'recurrence'];

/** Returns `change` with `record` as its result, as an update of `previous` if there is one. */
export function replaceRecord(
  change: RecordChange,
  record: AnyRecord,
  previous: AnyRecord | undefined = change.previous,
): RecordChange {
  if (!previous) return { ...change, record } as RecordChange;
  const fields = listChangedFields(change.entity, previous, record);
  return { entity: change.entity, operation: 'update', record, previous, fields } as RecordChange;
}

/** Applies to `current` the lines that were added and removed between `base` and `edited`. */
function mergeLines(current: string, base: string, edited: string): string {
  if (current === base) return edited;
  const baseLines = base.split('\n');
  const editedLines = edited.split('\n');
  const kept = current
    .split('\n')
    .filter((line) => editedLines.includes(line) || !baseLines.includes(line));
  const added = editedLines.filter((line) => !baseLines.includes(line) && !kept.includes(line));
  return [...kept, ...added].join('\n').trim();
}

function mergeItem(current: Item, base: Item, edited: Item, fields: string[]): Item {
  const hasDate = edited.dueAt !== null || edited.dueDate !== null;
  const isEdited = (field: string): boolean =>
    listChangedFields('item', base, copyFields(base, edited, [field])).length > 0;
  const merged = copyFields(
    current,
    edited,
    fields.filter(
      (field) => !hasDate || !SCHEDULE_OPTION_FIELDS.includes(field) || isEdited(field),
    ),
  );
  return merged.status === current.status
    ? { ...merged, completedAt: current.completedAt }
    : merged;
}

/** Turns the creation of `entry` into an addition if an entry of that name was saved meanwhile. */
function rebaseNewMemory(change: RecordChange, entry: MemoryEntry, tables: Tables): RecordChange {
  const existing = listLiveRecords<'memoryEntry'>(tables.memoryEntry).find(
    ({ name }) => name.toLowerCase() === entry.name.toLowerCase(),
  );
  if (!existing || tables.memoryEntry.has(entry.id)) return change;
  const merged = { ...existing, facts: mergeLines(existing.facts, '', entry.facts) };
  return zMemoryEntry.safeParse(merged).success ? replaceRecord(change, merged, existing) : change;
}

/** Recomputes `change` from the current record, so that the record's later edits are kept. */
export function rebaseChange(change: RecordChange, tables: Tables): RecordChange {
  if (!change.previous) {
    return change.entity === 'memoryEntry'
      ? rebaseNewMemory(change, change.record, tables)
      : change;
  }
  const current = tables[change.entity].get(change.record.id);
  if (!current) return change;
  if (change.entity === 'item') {
    const item = mergeItem(current as Item, change.previous, change.record, change.fields);
    return replaceRecord(change, item, current);
  }
  const merged = copyFields(current, change.record, change.fields);
  if (change.entity !== 'memoryEntry') return replaceRecord(change, merged, current);
  const { facts: currentFacts } = current as MemoryEntry;
  const facts = mergeLines(currentFacts, change.previous.facts, change.record.facts);
  return replaceRecord(change, { ...merged, facts }, current);
}
