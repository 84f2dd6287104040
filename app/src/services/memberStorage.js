import AsyncStorage from '@react-native-async-storage/async-storage';
import { fromByteArray, toByteArray } from 'base64-js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { getDevice } from './device';

/** Opens one member's JSON storage, encrypted with a key of their own in the secure store. */
export async function openMemberStorage(memberId) {
  const encryptionKey = await loadEncryptionKey(memberId);
  const namespace = `intray/${memberId}/`;
  let lastOperation = Promise.resolve();

  // Encryption is asynchronous, so without this an older write could finish after a newer one.
  function runInOrder(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  return {
    /** Resolves to undefined if there is no value, or if its key is gone from the secure store. */
    readValue: (key) =>
      runInOrder(async () => {
        const ciphertext = await AsyncStorage.getItem(namespace + key);
        return ciphertext ? decryptValue(ciphertext, encryptionKey).catch(() => {}) : undefined;
      }),

    writeValue: (key, value) =>
      runInOrder(async () =>
        AsyncStorage.setItem(namespace + key, await encryptValue(value, encryptionKey)),
      ),

    deleteValues: (keys) =>
      runInOrder(async () => {
        if (keys.length > 0) await AsyncStorage.multiRemove(keys.map((key) => namespace + key));
      }),

    listKeys: (prefix) =>
      runInOrder(async () =>
        (await AsyncStorage.getAllKeys())
          .filter((key) => key.startsWith(namespace + prefix))
          .map((key) => key.slice(namespace.length)),
      ),
  };
}

async function loadEncryptionKey(memberId) {
  const { secureStore } = getDevice();
  const itemName = `storageKey.${memberId}`;
  const encodedKey = await secureStore.getItem(itemName);
  if (encodedKey) return AESEncryptionKey.import(encodedKey, 'hex');

  const key = await AESEncryptionKey.generate();
  await secureStore.setItem(itemName, await key.encoded('hex'));
  return key;
}

async function encryptValue(value, key) {
  const sealedData = await aesEncryptAsync(new TextEncoder().encode(JSON.stringify(value)), key);
  return fromByteArray(await sealedData.combined());
}

async function decryptValue(ciphertext, key) {
  // On Android, fromCombined takes only bytes, although its type also allows base64.
  const sealedData = AESSealedData.fromCombined(toByteArray(ciphertext));
  return JSON.parse(new TextDecoder().decode(await aesDecryptAsync(sealedData, key)));
}
