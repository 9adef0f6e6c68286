import type { Entity, RecordSet } from '@/generated/api';
import { zEntity } from '@/generated/api/zod.gen';

export type RecordOf<E extends Entity> = NonNullable<RecordSet[E]>[number];
export type AnyRecord = RecordOf<Entity>;

/** One entity's records by id, deleted ones included. */
export type Table<E extends Entity> = ReadonlyMap<string, RecordOf<E>>;
export type Tables = { readonly [E in Entity]: Table<E> };

/** Every entity, after those that it references. */
export const ENTITIES: readonly Entity[] = zEntity.options;

export function createEmptyTables(): Tables {
  const entries = ENTITIES.map((entity) => [entity, new Map<string, never>()]);
  return Object.fromEntries(entries) as Tables;
}

const liveRecordsByTable = new WeakMap<Table<Entity>, readonly AnyRecord[]>();

/** Returns the records that are not deleted. The same table always gives the same array. */
export function listLiveRecords<E extends Entity>(table: Table<E>): readonly RecordOf<E>[] {
  let records = liveRecordsByTable.get(table);
  if (!records) {
    records = [...table.values()].filter((record) => !record.deletedAt);
    liveRecordsByTable.set(table, records);
  }
  return records as readonly RecordOf<E>[];
}
