import { randomBytes } from 'node:crypto';
import { createKeys } from '../../server/src/lib/sealing.js';

export { getRandomValues, randomBytes as getRandomBytes, randomUUID } from 'node:crypto';

const createKey = (bytes) => ({
  ...createKeys(bytes),
  encoded: async (encoding) => bytes.toString(encoding),
});

export const AESEncryptionKey = {
  generate: async () => createKey(randomBytes(32)),
  import: async (text, encoding) => createKey(Buffer.from(text, encoding)),
};

export const AESSealedData = { fromCombined: (bytes) => ({ combined: async () => bytes }) };

export const aesEncryptAsync = async (plaintext, key) =>
  AESSealedData.fromCombined(key.sealValue(Buffer.from(plaintext).toString()));

export const aesDecryptAsync = async (sealedData, key) =>
  new TextEncoder().encode(key.unsealValue(Buffer.from(await sealedData.combined())));
