import type { EncryptedStorage } from './EncryptedStorage';

type Shard = Record<string, string>;

function getShardKey(id: string): string {
  return `index/${id.slice(0, 2)}`;
}

/**
 * Remembers the partition of each transaction. When its date changes, this finds its old copy
 * without loading every month. The other monthly records never change month.
 */
export class PartitionIndex {
  private readonly shards = new Map<string, Shard>();
  private readonly dirtyKeys = new Set<string>();

  constructor(private readonly storage: EncryptedStorage) {}

  /** Must precede the other methods for each of `ids`. */
  async loadShards(ids: readonly string[]): Promise<void> {
    const keys = [...new Set(ids.map(getShardKey))].filter((key) => !this.shards.has(key));
    const stored = await this.storage.readEntries<Shard>(keys);
    for (const key of keys) this.shards.set(key, stored.get(key) ?? {});
  }

  getPartitionName(id: string): string | undefined {
    return this.shards.get(getShardKey(id))?.[id];
  }

  setPartitionName(id: string, partitionName: string): void {
    const key = getShardKey(id);
    const shard = this.shards.get(key);
    if (!shard || shard[id] === partitionName) return;
    shard[id] = partitionName;
    this.dirtyKeys.add(key);
  }

  async writeChanges(): Promise<void> {
    await this.storage.writeEntries([...this.dirtyKeys].map((key) => [key, this.shards.get(key)]));
    this.dirtyKeys.clear();
  }
}
