import { getDocumentAsync } from 'expo-document-picker';
import { delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '@/data/EncryptedStorage';
import type { DeviceServices, Files, SecretStore } from '@/services/device/types';
import { createLocalPushGateway } from '@/services/reminders/localPushGateway';

import { FONT_SCALE_STYLE_RULE } from './browserFontScale';
import { BrowserNotifications } from './BrowserNotifications';
import { MemoryBackgroundWork } from './MemoryBackgroundWork';

// AsyncStorage uses localStorage in a browser, which holds only 5 MB.
const storage: KeyValueStorage = {
  getAllKeys: () => keys<string>(),
  async multiGet(names) {
    const values = await getMany<string>([...names]);
    return names.map((name, index) => [name, values[index] ?? null]);
  },
  multiSet: (entries) => setMany(entries),
  multiRemove: (names) => delMany([...names]),
};

const secrets: SecretStore = {
  get: async (name) => localStorage.getItem(name),
  set: async (name, value) => localStorage.setItem(name, value),
  delete: async (name) => localStorage.removeItem(name),
};

const files: Files = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      appendTo: (form, fieldName) => form.append(fieldName, file),
      release: () => undefined,
    };
  },
  async shareJson(fileName, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  },
  deleteSharedFiles: () => undefined,
};

/** Replaces the phone's services that a browser lacks. */
export function createBrowserStandIns(): Partial<DeviceServices> {
  const notifications = new BrowserNotifications();
  return {
    storage,
    secrets,
    files,
    notifications,
    backgroundWork: new MemoryBackgroundWork(),
    pushGateway: createLocalPushGateway(notifications, () => crypto.randomUUID()),
    // A browser cannot detect a screen reader, and react-native-web always reports one.
    watchScreenReader: () => () => undefined,
  };
}

const PHONE_STYLE_RULES = [
  // A phone's multiline input grows with its text.
  'textarea { field-sizing: content; }',
  // A phone detaches an inactive tab. A browser only stacks it below, where focus still reaches it.
  '[style*="z-index: -1"] { content-visibility: hidden; }',
  // A phone keeps the layout of a covered screen. Without one, a list mounts all of its rows.
  '[inert][style*="display: none"] { display: flex !important; content-visibility: hidden; }',
  FONT_SCALE_STYLE_RULE,
];

export function addPhoneStyles(): void {
  const style = document.createElement('style');
  style.textContent = PHONE_STYLE_RULES.join('\n');
  document.head.append(style);
}
