import type { Entity } from '@/generated/api';

import type { LocalDatabase } from './LocalDatabase';
import { copyFields, listChangedFields, type QueuedMutation } from './mutations';
import type { RecordOf } from './records';

type Edit = Pick<QueuedMutation, 'operation' | 'record' | 'fields'>;

/** Turns the user's edits into mutations. Every method takes effect at once, also offline. */
export class RecordWriter {
  constructor(
    private readonly database: LocalDatabase,
    readonly generateId: () => string,
  ) {}

  /** The fields that every new record starts with. */
  createBaseFields(): { id: string; createdAt: string; deletedAt: null } {
    return { id: this.generateId(), createdAt: new Date().toISOString(), deletedAt: null };
  }

  /** Creates each record unless one with its id exists or was deleted, on any device. */
  createRecords<E extends Entity>(entity: E, records: readonly RecordOf<E>[]): void {
    this.enqueueEdits(
      entity,
      records.map((record) => ({ operation: 'create', record, fields: [] })),
    );
  }

  /** Creates, updates or restores each record. Only the fields that differ are synced. */
  saveRecords<E extends Entity>(entity: E, records: readonly RecordOf<E>[]): void {
    this.enqueueEdits(
      entity,
      records.flatMap((record) => this.buildUpdate(entity, record, undefined) ?? []),
    );
  }

  /**
   * Like `saveRecords`. A form passes the record that it opened with as `original`, so that a field
   * which another device changed meanwhile is not overwritten.
   */
  saveRecord<E extends Entity>(entity: E, record: RecordOf<E>, original?: RecordOf<E>): void {
    const edit = this.buildUpdate(entity, record, original);
    if (edit) this.enqueueEdits(entity, [edit]);
  }

  /** Sets `values` on each existing record with one of `ids`. */
  updateRecords<E extends Entity>(
    entity: E,
    ids: readonly string[],
    values: Partial<RecordOf<E>>,
  ): void {
    const records = ids.flatMap((id) => {
      const record = this.database.getRecord(entity, id);
      return record ? [{ ...record, ...values }] : [];
    });
    this.saveRecords(entity, records);
  }

  deleteRecords(entity: Entity, ids: readonly string[]): void {
    this.updateRecords(entity, ids, { deletedAt: new Date().toISOString() });
  }

  restoreRecords(entity: Entity, ids: readonly string[]): void {
    this.updateRecords(entity, ids, { deletedAt: null });
  }

  private buildUpdate<E extends Entity>(
    entity: E,
    record: RecordOf<E>,
    original: RecordOf<E> | undefined,
  ): Edit | undefined {
    const current = this.database.getRecord(entity, record.id);
    // An update with no fields creates the record, or restores one that another device deleted.
    if (!current) return { operation: 'update', record, fields: [] };
    const fields = listChangedFields(entity, original ?? current, record).filter(
      (field) => field !== 'createdAt',
    );
    if (fields.length === 0) return undefined;
    const merged = copyFields({ ...current, deletedAt: null }, record, fields);
    return { operation: 'update', record: merged, fields };
  }

  private enqueueEdits(entity: Entity, edits: readonly Edit[]): void {
    const changedAt = new Date().toISOString();
    this.database.enqueueMutations(
      edits.map((edit) => ({ ...edit, id: this.generateId(), entity, changedAt })),
    );
  }
}
