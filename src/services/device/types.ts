import type { AxiosAdapter } from 'axios';

import type { Cipher, KeyValueStorage } from '@/data/EncryptedStorage';

import type { BackgroundWork, Notifications, PushGateway } from '../reminders/types';

export type Unsubscribe = () => void;

export interface SecretStore {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  delete(name: string): Promise<void>;
}

export interface Cryptography {
  generateId: () => string;
  generateKey(): Promise<string>;
  createCipher(key: string): Promise<Cipher>;
}

export interface SocketListeners {
  onOpen(): void;
  onMessage(): void;
  onClose(): void;
}

export interface Network {
  apiUrl: string;
  /** Replaces axios's own transport. */
  httpAdapter?: AxiosAdapter;
  /** Returns a function that closes the socket. */
  openSocket(url: string, protocols: string[], listeners: SocketListeners): Unsubscribe;
  subscribeToConnectivity(listener: () => void): Unsubscribe;
}

export interface PickedFile {
  name: string;
  sizeBytes: number | undefined;
  appendTo(form: FormData, fieldName: string): void;
  /** Deletes the app's temporary copy of the file. */
  release(): void;
}

export interface Files {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareJson(fileName: string, json: string): Promise<void>;
  /** Android reads a shared file after the share sheet closes, so it is deleted only later. */
  deleteSharedFiles(): void;
}

/** What the app needs from the phone. The entry point supplies it. */
export interface DeviceServices {
  storage: KeyValueStorage;
  secrets: SecretStore;
  cryptography: Cryptography;
  network: Network;
  files: Files;
  notifications: Notifications;
  backgroundWork: BackgroundWork;
  pushGateway: PushGateway;
  getTimeZone(): string;
  subscribeToForeground(listener: () => void): Unsubscribe;
  /** Calls `listener` with the current state, and then after each change. */
  watchScreenReader(listener: (isEnabled: boolean) => void): Unsubscribe;
}
