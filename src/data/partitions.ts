import { getMonth } from '@/domain/dates';
import type { Entity } from '@/generated/api';

import type { AnyRecord } from './records';

/** The entities that grow without bound. They are cached and loaded by month. */
export type MonthlyEntity = 'message' | 'parsedItem' | 'transaction' | 'summary';

const MONTHLY_ENTITIES: readonly Entity[] = ['message', 'parsedItem', 'transaction', 'summary'];

export function isMonthlyEntity(entity: Entity): entity is MonthlyEntity {
  return MONTHLY_ENTITIES.includes(entity);
}

/** The month of a record's `date` if it has one, and otherwise the UTC month of its creation. */
function getCacheMonth(record: AnyRecord): string {
  const date = 'date' in record ? record.date : new Date(record.createdAt).toISOString();
  return getMonth(date);
}

/** Names the unit in which `record` is loaded: `item`, or `transaction/2027-01`. */
export function getPartitionName(entity: Entity, record: AnyRecord): string {
  return isMonthlyEntity(entity) ? formatPartitionName(entity, getCacheMonth(record)) : entity;
}

export function formatPartitionName(entity: Entity, month: string): string {
  return `${entity}/${month}`;
}

export function parsePartitionName(name: string): { entity: Entity; month: string | undefined } {
  const [entity, month] = name.split('/');
  return { entity: entity as Entity, month };
}
