import type { AnyRecord } from './records';

// An entry stays below Android's 2 MB limit even if each of its records grows to its maximum size.
const MAX_ENTRY_RECORD_COUNT = 50;
const MAX_ENTRY_LENGTH = 16_000;

interface Entry {
  records: Map<string, AnyRecord>;
  /** The JSON length of `records`, measured when the first record is appended. */
  length?: number;
}

export function getEntryKey(partitionName: string, entryIndex: number): string {
  return `${partitionName}#${entryIndex}`;
}

export function parseEntryKey(key: string): { partitionName: string; entryIndex: number } | null {
  const [partitionName, entryIndex] = key.split('#');
  return partitionName && entryIndex ? { partitionName, entryIndex: Number(entryIndex) } : null;
}

/** A loaded partition, split into small storage entries so that an edit rewrites only one. */
export class CachePartition {
  private readonly entries: Entry[];
  private readonly dirtyEntries: Set<Entry>;

  /** An unreadable entry is undefined in `storedEntries`, and is replaced at the next write. */
  constructor(
    private readonly name: string,
    storedEntries: (AnyRecord[] | undefined)[],
  ) {
    this.entries = storedEntries.map((records = []) => ({
      records: new Map(records.map((record) => [record.id, record])),
    }));
    this.dirtyEntries = new Set(this.entries.filter((_, index) => !storedEntries[index]));
  }

  setRecord(record: AnyRecord): void {
    const entry = this.findEntry(record.id) ?? this.reserveSpace(JSON.stringify(record).length);
    entry.records.set(record.id, record);
    this.dirtyEntries.add(entry);
  }

  deleteRecord(id: string): void {
    const entry = this.findEntry(id);
    if (!entry) return;
    entry.records.delete(id);
    this.dirtyEntries.add(entry);
  }

  listDirtyEntries(): [key: string, records: AnyRecord[]][] {
    return [...this.dirtyEntries].map((entry) => [
      getEntryKey(this.name, this.entries.indexOf(entry)),
      [...entry.records.values()],
    ]);
  }

  markWritten(): void {
    this.dirtyEntries.clear();
  }

  private findEntry(id: string): Entry | undefined {
    return this.entries.find((entry) => entry.records.has(id));
  }

  private reserveSpace(recordLength: number): Entry {
    const lastEntry = this.entries.at(-1);
    if (lastEntry && lastEntry.records.size < MAX_ENTRY_RECORD_COUNT) {
      lastEntry.length ??= JSON.stringify([...lastEntry.records.values()]).length;
      lastEntry.length += recordLength;
      if (lastEntry.length <= MAX_ENTRY_LENGTH) return lastEntry;
    }
    const newEntry: Entry = { records: new Map(), length: recordLength };
    this.entries.push(newEntry);
    return newEntry;
  }
}
