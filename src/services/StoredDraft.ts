import type { EncryptedStorage } from '@/data/EncryptedStorage';
import { TaskQueue } from '@/data/TaskQueue';

// Android stores an entry over 2 MB but then fails to read it, so the account would never open.
const MAX_STORED_LENGTH = 100_000;

/** Unsent text that outlasts the process. It is never synced. */
export class StoredDraft {
  private readonly writes = new TaskQueue();
  private isWriteQueued = false;

  private constructor(
    private readonly storage: EncryptedStorage,
    private readonly key: string,
    private text: string,
  ) {}

  static async open(storage: EncryptedStorage, key: string): Promise<StoredDraft> {
    const entries = await storage.readEntries<string>([key]);
    return new StoredDraft(storage, key, entries.get(key) ?? '');
  }

  getText(): string {
    return this.text;
  }

  /** Stores `text` in the background. The changes made during one write share the next write. */
  setText(text: string): void {
    this.text = text;
    if (this.isWriteQueued) return;
    this.isWriteQueued = true;
    // After a failure the text is still on screen, and the next change writes it again.
    this.writes.add(() => this.writeText()).catch(() => undefined);
  }

  private writeText(): Promise<void> {
    this.isWriteQueued = false;
    return this.text === ''
      ? this.storage.removeEntries([this.key])
      : this.storage.writeEntries([[this.key, this.text.slice(0, MAX_STORED_LENGTH)]]);
  }
}
