import type { ErrorCode } from '@/generated/api';

import type { EncryptedStorage } from './EncryptedStorage';
import type { QueuedMutation } from './mutations';

/** The edits that the server has not accepted. Each is stored under its own sequence number. */
export class MutationQueue {
  private readonly unwrittenKeys = new Set<string>();
  private acknowledgedKeys: string[] = [];

  private constructor(
    private readonly storage: EncryptedStorage,
    private readonly mutations: Map<string, QueuedMutation>,
    private nextSequence: number,
  ) {}

  static async open(storage: EncryptedStorage): Promise<MutationQueue> {
    const stored = await storage.readEntries<QueuedMutation>(await storage.listKeys());
    const entries = [...stored].sort(([left], [right]) => Number(left) - Number(right));
    return new MutationQueue(storage, new Map(entries), Number(entries.at(-1)?.[0] ?? 0) + 1);
  }

  listPending(): QueuedMutation[] {
    return [...this.mutations.values()].filter((mutation) => !mutation.rejectionCode);
  }

  listRejected(): QueuedMutation[] {
    return [...this.mutations.values()].filter((mutation) => mutation.rejectionCode);
  }

  add(mutation: QueuedMutation): void {
    const key = String(this.nextSequence++);
    this.mutations.set(key, mutation);
    this.unwrittenKeys.add(key);
  }

  /** Removes the mutations with `ids`, but keeps as rejected those that have a rejection code. */
  settle(ids: ReadonlySet<string>, rejectionCodes?: ReadonlyMap<string, ErrorCode>): void {
    for (const [key, mutation] of this.mutations) {
      const rejectionCode = rejectionCodes?.get(mutation.id);
      if (rejectionCode) {
        this.mutations.set(key, { ...mutation, rejectionCode });
        this.unwrittenKeys.add(key);
      } else if (ids.has(mutation.id)) {
        this.mutations.delete(key);
        this.acknowledgedKeys.push(key);
      }
    }
  }

  /** Stores the added and rejected mutations. After a failure the next call tries them again. */
  async writeMutations(): Promise<void> {
    const keys = [...this.unwrittenKeys].filter((key) => this.mutations.has(key));
    this.unwrittenKeys.clear();
    try {
      await this.storage.writeEntries(keys.map((key) => [key, this.mutations.get(key)]));
    } catch (error) {
      for (const key of keys) this.unwrittenKeys.add(key);
      throw error;
    }
  }

  /** Deletes the settled mutations from storage. The cache must have stored their results. */
  async deleteSettled(): Promise<void> {
    await this.storage.removeEntries(this.acknowledgedKeys);
    this.acknowledgedKeys = [];
  }
}
