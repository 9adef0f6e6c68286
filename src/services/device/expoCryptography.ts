import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';

import type { Cryptography } from './types';

/** AES-256-GCM with a random nonce for each value. */
export const expoCryptography: Cryptography = {
  generateId: randomUUID,

  async generateKey() {
    return (await AESEncryptionKey.generate()).encoded('base64');
  },

  async createCipher(encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    return {
      async encrypt(plaintext) {
        const sealed = await aesEncryptAsync(new TextEncoder().encode(plaintext), key);
        return sealed.combined('base64');
      },
      async decrypt(ciphertext) {
        const bytes = await aesDecryptAsync(AESSealedData.fromCombined(ciphertext), key);
        return new TextDecoder().decode(bytes);
      },
    };
  },
};
