import { toEpochMs } from '@/domain/dates';
import type { Entity, ErrorCode, Mutation } from '@/generated/api';

import type { AnyRecord } from './records';

export interface QueuedMutation extends Mutation {
  record: AnyRecord;
  /** Set once the server has rejected the mutation, which is then kept only to tell the user. */
  rejectionCode?: ErrorCode;
}

type Fields = Record<string, unknown>;

/** Fields that are only consistent together, and that the server therefore merges as one. */
const FIELD_GROUPS: Partial<Record<Entity, string[][]>> = {
  item: [
    ['dueAt', 'dueDate', 'endAt', 'recurrence', 'reminder'],
    ['status', 'completedAt'],
  ],
};

/** The server orders keys and spells instants differently from the app. */
function isSameValue(field: string, left: unknown, right: unknown): boolean {
  if (field.endsWith('At') && typeof left === 'string' && typeof right === 'string') {
    return toEpochMs(left) === toEpochMs(right);
  }
  if (left && right && typeof left === 'object' && typeof right === 'object') {
    return listDifferentFields(left as Fields, right as Fields).length === 0;
  }
  return left === right;
}

function listDifferentFields(left: Fields, right: Fields): string[] {
  return Object.keys({ ...left, ...right }).filter(
    (field) => !isSameValue(field, left[field], right[field]),
  );
}

/** Returns the fields that differ, and those that merge together with them. */
export function listChangedFields(entity: Entity, before: AnyRecord, after: AnyRecord): string[] {
  const fields = listDifferentFields(before, after);
  const groups = (FIELD_GROUPS[entity] ?? []).filter((group) =>
    group.some((field) => fields.includes(field)),
  );
  return [...new Set([...fields, ...groups.flat()])];
}

/** Returns `target` with the values of `fields` taken from `source`. */
export function copyFields<R extends AnyRecord>(target: R, source: R, fields: string[]): R {
  const values = fields.map((field) => [field, (source as Fields)[field]]);
  return { ...target, ...Object.fromEntries(values) };
}

/** Predicts the server's merge: a create never overwrites, and an edit restores a deleted record. */
export function applyMutation(current: AnyRecord | undefined, mutation: QueuedMutation): AnyRecord {
  if (!current) return mutation.record;
  if (mutation.operation === 'create') return current;
  return copyFields(current, mutation.record, [...mutation.fields, 'deletedAt']);
}
