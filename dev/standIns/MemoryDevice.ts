import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

import type {
  Cryptography,
  DeviceServices,
  Files,
  Network,
  SecretStore,
  Unsubscribe,
} from '@/services/device/types';

import { MemoryBackgroundWork } from './MemoryBackgroundWork';
import { MemoryNotifications } from './MemoryNotifications';
import { MemoryStorage } from './MemoryStorage';
import { RecordingPushGateway } from './RecordingPushGateway';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

const nodeCryptography: Cryptography = {
  generateId: () => randomUUID(),
  generateKey: async () => randomBytes(32).toString('base64'),
  async createCipher(encodedKey) {
    const key = Buffer.from(encodedKey, 'base64');
    return {
      async encrypt(plaintext) {
        const nonce = randomBytes(NONCE_LENGTH);
        const cipher = createCipheriv('aes-256-gcm', key, nonce);
        const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
        return Buffer.concat(parts).toString('base64');
      },
      async decrypt(ciphertext) {
        const bytes = Buffer.from(ciphertext, 'base64');
        const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, NONCE_LENGTH));
        decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
        const body = decipher.update(bytes.subarray(NONCE_LENGTH, -TAG_LENGTH));
        return Buffer.concat([body, decipher.final()]).toString();
      },
    };
  },
};

/** A phone for tests under Node. Starting the services again on the same one is an app restart. */
export class MemoryDevice implements DeviceServices {
  timeZone = 'Asia/Jakarta';
  readonly storage = new MemoryStorage();
  readonly cryptography = nodeCryptography;
  readonly notifications = new MemoryNotifications();
  readonly backgroundWork = new MemoryBackgroundWork();
  readonly pushGateway = new RecordingPushGateway();
  readonly sharedFiles = new Map<string, string>();

  readonly files: Files = {
    pickFile: async () => null,
    shareJson: async (fileName, json) => void this.sharedFiles.set(fileName, json),
    deleteSharedFiles: () => this.sharedFiles.clear(),
  };

  readonly secrets: SecretStore = {
    get: async (name) => this.secretValues.get(name) ?? null,
    set: async (name, value) => void this.secretValues.set(name, value),
    delete: async (name) => void this.secretValues.delete(name),
  };

  private readonly secretValues = new Map<string, string>();
  private readonly foregroundListeners = new Set<() => void>();

  constructor(readonly network: Network) {}

  getTimeZone(): string {
    return this.timeZone;
  }

  subscribeToForeground(listener: () => void): Unsubscribe {
    this.foregroundListeners.add(listener);
    return () => this.foregroundListeners.delete(listener);
  }

  watchScreenReader(): Unsubscribe {
    return () => undefined;
  }

  enterForeground(): void {
    for (const listener of [...this.foregroundListeners]) listener();
  }
}
