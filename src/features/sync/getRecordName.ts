import type { AnyRecord } from '@/data/records';
import { formatRupiah } from '@/domain/money';

/** What the user would call `record`, if it has a name. */
export function getRecordName(record: AnyRecord): string | undefined {
  if ('title' in record) return record.title;
  if ('name' in record) return record.name;
  if ('text' in record) return record.text;
  if ('instruction' in record) return record.instruction;
  if ('personName' in record) return record.personName;
  if ('description' in record) return record.description;
  if ('change' in record) return getRecordName(record.change.record);
  return 'amountMinor' in record ? formatRupiah(record.amountMinor) : undefined;
}
