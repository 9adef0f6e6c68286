import type { Entity, RecordKey, RecordSet } from '@/generated/api';

import { CachePartition, getEntryKey, parseEntryKey } from './CachePartition';
import type { EncryptedStorage } from './EncryptedStorage';
import { PartitionIndex } from './PartitionIndex';
import {
  formatPartitionName,
  getPartitionName,
  isMonthlyEntity,
  parsePartitionName,
} from './partitions';
import { ENTITIES, type AnyRecord } from './records';

const CURSOR_KEY = 'cursor';

/** The server answers `cursor_expired` to this cursor, which starts a full sync. */
const INVALID_CURSOR = 'invalid';

/** `record` is absent when the record is to be removed. */
type Change = RecordKey & { record?: AnyRecord };

/** The server's last known state of each record. Its methods must not run concurrently. */
export class RecordCache {
  /** Undefined before the first sync. */
  cursor: string | undefined;

  private writtenCursor: string | undefined;
  private readonly storedEntryCounts = new Map<string, number>();
  private readonly partitions = new Map<string, CachePartition>();
  private readonly tables = new Map<Entity, Map<string, AnyRecord>>();
  private readonly changedEntities = new Set<Entity>();
  private readonly index: PartitionIndex;

  private constructor(private readonly storage: EncryptedStorage) {
    this.index = new PartitionIndex(storage);
  }

  /** Loads every entity that is not cached by month. */
  static async open(storage: EncryptedStorage): Promise<RecordCache> {
    const cache = new RecordCache(storage);
    for (const entry of (await storage.listKeys()).map(parseEntryKey)) {
      if (!entry) continue;
      const entryCount = cache.storedEntryCounts.get(entry.partitionName) ?? 0;
      cache.storedEntryCounts.set(entry.partitionName, Math.max(entryCount, entry.entryIndex + 1));
    }
    cache.cursor = (await storage.readEntries<string>([CURSOR_KEY])).get(CURSOR_KEY);
    cache.writtenCursor = cache.cursor;
    await cache.loadPartitions(ENTITIES.filter((entity) => !isMonthlyEntity(entity)));
    return cache;
  }

  /** The loaded records of `entity`. */
  getTable(entity: Entity): Map<string, AnyRecord> {
    const table = this.tables.get(entity) ?? new Map<string, AnyRecord>();
    this.tables.set(entity, table);
    return table;
  }

  /** The stored months of `entity` that its table lacks, newest first. */
  listUnloadedMonths(entity: Entity): string[] {
    return [...this.storedEntryCounts.keys()]
      .filter((name) => !this.partitions.has(name))
      .map(parsePartitionName)
      .flatMap((partition) => (partition.entity === entity ? (partition.month ?? []) : []))
      .sort()
      .reverse();
  }

  /** Loads `months` of `entity`, or all of them. */
  loadMonths(entity: Entity, months?: readonly string[]): Promise<void> {
    return this.loadPartitions(
      this.listUnloadedMonths(entity)
        .filter((month) => months?.includes(month) ?? true)
        .map((month) => formatPartitionName(entity, month)),
    );
  }

  /** Returns the entities whose table has changed since the previous call. */
  takeChangedEntities(): Entity[] {
    const entities = [...this.changedEntities];
    this.changedEntities.clear();
    return entities;
  }

  /** Updates the cache in memory. `writeChanges` stores the result. */
  async applyChanges(records: RecordSet, removedKeys: readonly RecordKey[]): Promise<void> {
    const changes: Change[] = [
      ...ENTITIES.flatMap((entity) =>
        (records[entity] ?? []).map((record) => ({ entity, id: record.id, record })),
      ),
      ...removedKeys,
    ];
    await this.index.loadShards(
      changes.filter(({ entity }) => entity === 'transaction').map(({ id }) => id),
    );
    // A key names no month, so any month may hold a removed record that is not indexed.
    const missingKeys = removedKeys.filter(
      (key) => key.entity !== 'transaction' && !this.findPartitionName(key),
    );
    for (const entity of new Set(missingKeys.map((key) => key.entity))) {
      await this.loadMonths(entity);
    }
    const moves = changes.map((change) => ({
      change,
      from: this.findPartitionName(change),
      to: change.record && getPartitionName(change.entity, change.record),
    }));
    await this.loadPartitions(
      moves.flatMap(({ from, to }) => [from, to]).filter((name) => name !== undefined),
    );
    for (const { change, from, to } of moves) {
      if (from && from !== to) this.deleteRecord(change, from);
      if (to && change.record) this.setRecord(change.entity, change.record, to);
    }
  }

  /** Writes the cursor last, so that an interrupted write is repaired by the next sync. */
  async writeChanges(): Promise<void> {
    const partitions = [...this.partitions.values()];
    await this.storage.writeEntries(
      partitions.flatMap((partition) => partition.listDirtyEntries()),
    );
    for (const partition of partitions) partition.markWritten();
    await this.index.writeChanges();
    if (this.cursor === this.writtenCursor) return;
    await this.storage.writeEntries([[CURSOR_KEY, this.cursor]]);
    this.writtenCursor = this.cursor;
  }

  private async loadPartitions(names: readonly string[]): Promise<void> {
    const missingNames = [...new Set(names)].filter((name) => !this.partitions.has(name));
    const keys = missingNames.flatMap((name) => this.listStoredKeys(name));
    const stored = await this.storage.readEntries<AnyRecord[]>(keys);
    if (stored.size < keys.length) {
      // Stored first: a later write may replace the corrupt entry and so hide the loss.
      await this.storage.writeEntries([[CURSOR_KEY, INVALID_CURSOR]]);
      this.cursor = this.writtenCursor = INVALID_CURSOR;
    }
    for (const name of missingNames) {
      const entries = this.listStoredKeys(name).map((key) => stored.get(key));
      const { entity } = parsePartitionName(name);
      const table = this.getTable(entity);
      for (const record of entries.flatMap((records) => records ?? []))
        table.set(record.id, record);
      this.partitions.set(name, new CachePartition(name, entries));
      this.changedEntities.add(entity);
    }
  }

  private findPartitionName({ entity, id }: RecordKey): string | undefined {
    if (entity === 'transaction') return this.index.getPartitionName(id);
    const record = this.getTable(entity).get(id);
    return record && getPartitionName(entity, record);
  }

  private listStoredKeys(name: string): string[] {
    const length = this.storedEntryCounts.get(name) ?? 0;
    return Array.from({ length }, (_, entryIndex) => getEntryKey(name, entryIndex));
  }

  private setRecord(entity: Entity, record: AnyRecord, partitionName: string): void {
    if (entity === 'transaction') this.index.setPartitionName(record.id, partitionName);
    const table = this.getTable(entity);
    const cached = table.get(record.id);
    // A pull delivers again the records that a push has just returned.
    if (cached && JSON.stringify(cached) === JSON.stringify(record)) return;
    table.set(record.id, record);
    this.partitions.get(partitionName)?.setRecord(record);
    this.changedEntities.add(entity);
  }

  private deleteRecord({ entity, id }: RecordKey, partitionName: string): void {
    this.getTable(entity).delete(id);
    this.partitions.get(partitionName)?.deleteRecord(id);
    this.changedEntities.add(entity);
  }
}
