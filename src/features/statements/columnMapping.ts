import type { ColumnMapping } from '@/generated/api';
import { zColumnMapping } from '@/generated/api/zod.gen';

export type ColumnRole = keyof ColumnMapping | 'ignored';

const MAPPED_ROLES = zColumnMapping.keyof().options;

export const COLUMN_ROLES: readonly ColumnRole[] = [...MAPPED_ROLES, 'ignored'];

export function getColumnRole(mapping: ColumnMapping, columnIndex: number): ColumnRole {
  return MAPPED_ROLES.find((role) => [mapping[role]].flat().includes(columnIndex)) ?? 'ignored';
}

function removeColumn(mapping: ColumnMapping, columnIndex: number): ColumnMapping {
  const role = getColumnRole(mapping, columnIndex);
  if (role === 'ignored') return mapping;
  if (role !== 'description') return { ...mapping, [role]: null };
  return { ...mapping, description: mapping.description.filter((index) => index !== columnIndex) };
}

/** Only `description` can have several columns. `amount` excludes `debit` and `credit`. */
export function assignColumnRole(
  mapping: ColumnMapping,
  columnIndex: number,
  role: ColumnRole,
): ColumnMapping {
  const rest = removeColumn(mapping, columnIndex);
  switch (role) {
    case 'ignored':
      return rest;
    case 'description':
      return { ...rest, description: [...rest.description, columnIndex].sort((a, b) => a - b) };
    case 'amount':
      return { ...rest, amount: columnIndex, debit: null, credit: null };
    case 'debit':
    case 'credit':
      return { ...rest, [role]: columnIndex, amount: null };
    default:
      return { ...rest, [role]: columnIndex };
  }
}

export function findMissingRole(mapping: ColumnMapping): 'date' | 'description' | 'amount' | null {
  if (mapping.date === null) return 'date';
  if (mapping.description.length === 0) return 'description';
  const hasAmount = mapping.amount !== null || (mapping.debit !== null && mapping.credit !== null);
  return hasAmount ? null : 'amount';
}
