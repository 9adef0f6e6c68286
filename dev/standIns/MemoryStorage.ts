import type { KeyValueStorage } from '@/data/EncryptedStorage';

const ANDROID_MAX_ENTRY_LENGTH = 2 * 1024 * 1024;

/** AsyncStorage in memory, with Android's limit on the size of an entry. */
export class MemoryStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();

  async getAllKeys(): Promise<string[]> {
    return [...this.entries.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.entries.get(key) ?? null]);
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    for (const [key, value] of entries) {
      if (value.length > ANDROID_MAX_ENTRY_LENGTH) {
        throw new Error(
          `Entry ${key} has length ${value.length}, over ${ANDROID_MAX_ENTRY_LENGTH}`,
        );
      }
      this.entries.set(key, value);
    }
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) this.entries.delete(key);
  }
}
