import { EncryptedStorage, type Cipher } from '@/data/EncryptedStorage';
import { LocalDatabase } from '@/data/LocalDatabase';
import { MutationQueue } from '@/data/MutationQueue';
import { RecordCache } from '@/data/RecordCache';
import { RecordWriter } from '@/data/RecordWriter';
import type { Api, Session } from '@/generated/api';

import { createApi, type SessionEndReason } from '../api/createApi';
import type { DeviceServices } from '../device/types';
import { StoredDraft } from '../StoredDraft';
import { SyncEngine } from '../sync/SyncEngine';

const STORAGE_KEY_SECRET = 'storageKey';

/** Part of every storage key. A new format takes a new version and migrates the old entries. */
const STORAGE_VERSION = 'v1';

/** Everything that belongs to the signed-in user. */
export interface Account {
  session: Session;
  api: Api;
  database: LocalDatabase;
  writer: RecordWriter;
  sync: SyncEngine;
  chatDraft: StoredDraft;
  /** Erases the cache. A kept queue and the draft wait for the same user to sign in again. */
  erase(options: { shouldKeepQueue: boolean }): Promise<void>;
}

async function loadCipher({ secrets, cryptography }: DeviceServices): Promise<Cipher> {
  let key = await secrets.get(STORAGE_KEY_SECRET);
  if (key === null) {
    key = await cryptography.generateKey();
    await secrets.set(STORAGE_KEY_SECRET, key);
  }
  return cryptography.createCipher(key);
}

export async function openAccount(
  device: DeviceServices,
  session: Session,
  onSessionEnded: (reason: SessionEndReason) => void,
): Promise<Account> {
  const cipher = await loadCipher(device);
  const prefix = `${STORAGE_VERSION}/${session.userId}`;
  const cacheStorage = new EncryptedStorage(device.storage, cipher, `${prefix}/cache/`);
  const queueStorage = new EncryptedStorage(device.storage, cipher, `${prefix}/queue/`);
  const draftStorage = new EncryptedStorage(device.storage, cipher, `${prefix}/drafts/`);
  const [cache, queue, chatDraft] = await Promise.all([
    RecordCache.open(cacheStorage),
    MutationQueue.open(queueStorage),
    StoredDraft.open(draftStorage, 'chat'),
  ]);

  const api = createApi(device.network, { token: session.token, onSessionEnded });
  const database = new LocalDatabase(cache, queue);
  const writer = new RecordWriter(database, device.cryptography.generateId);
  return {
    session,
    api,
    database,
    writer,
    sync: new SyncEngine(api, database, writer),
    chatDraft,
    async erase({ shouldKeepQueue }) {
      await Promise.all([
        cacheStorage.close({ shouldErase: true }),
        queueStorage.close({ shouldErase: !shouldKeepQueue }),
        draftStorage.close({ shouldErase: !shouldKeepQueue }),
      ]);
      device.files.deleteSharedFiles();
    },
  };
}
