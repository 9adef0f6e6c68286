import { TaskQueue } from './TaskQueue';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Cipher {
  encrypt(plaintext: string): Promise<string>;
  decrypt(ciphertext: string): Promise<string>;
}

/** JSON values under one key prefix, encrypted. Operations run in the order they are called. */
export class EncryptedStorage {
  private readonly operations = new TaskQueue();
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly cipher: Cipher,
    private readonly prefix: string,
  ) {}

  listKeys(): Promise<string[]> {
    return this.operations.add(async () =>
      (await this.listPrefixedKeys()).map((key) => key.slice(this.prefix.length)),
    );
  }

  /** Omits the entries that are missing or corrupt. Rejects if the storage itself fails. */
  readEntries<Value>(keys: readonly string[]): Promise<Map<string, Value>> {
    return this.operations.add(async () => {
      const values = new Map<string, Value>();
      if (keys.length === 0) return values;
      const entries = await this.storage.multiGet(keys.map((key) => this.prefix + key));
      await Promise.allSettled(
        entries.map(async ([key, ciphertext]) => {
          if (ciphertext === null) return;
          const value: Value = JSON.parse(await this.cipher.decrypt(ciphertext));
          values.set(key.slice(this.prefix.length), value);
        }),
      );
      return values;
    });
  }

  writeEntries(entries: readonly (readonly [key: string, value: unknown])[]): Promise<void> {
    return this.operations.add(async () => {
      if (this.isClosed || entries.length === 0) return;
      const encrypted = entries.map(async ([key, value]): Promise<[string, string]> => [
        this.prefix + key,
        await this.cipher.encrypt(JSON.stringify(value)),
      ]);
      await this.storage.multiSet(await Promise.all(encrypted));
    });
  }

  removeEntries(keys: readonly string[]): Promise<void> {
    return this.operations.add(async () => {
      if (this.isClosed || keys.length === 0) return;
      await this.storage.multiRemove(keys.map((key) => this.prefix + key));
    });
  }

  /** Finishes the earlier operations and ignores later writes, such as those of a late response. */
  close({ shouldErase }: { shouldErase: boolean }): Promise<void> {
    return this.operations.add(async () => {
      this.isClosed = true;
      const keys = shouldErase ? await this.listPrefixedKeys() : [];
      if (keys.length > 0) await this.storage.multiRemove(keys);
    });
  }

  private async listPrefixedKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
  }
}
