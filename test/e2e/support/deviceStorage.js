import { createDecipheriv } from 'node:crypto';

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Returns everything that the app has stored in `page`, decrypted, and its picked files, as one text. */
export async function dumpDeviceStorage(page) {
  const { items, pickedFiles } = await page.evaluate(async () => {
    const responses = await (await caches.open('intray-picked-files')).matchAll();
    return {
      items: { ...localStorage },
      pickedFiles: await Promise.all(responses.map((response) => response.text())),
    };
  });
  const entries = Object.entries(items).map(([key, value]) => {
    const memberId = /^intray\/([^/]+)\//.exec(key)?.[1];
    return [
      key,
      memberId ? decryptValue(value, items[`secureStore/storageKey.${memberId}`]) : value,
    ];
  });
  return [...entries, ...pickedFiles].join('\n');
}

function decryptValue(base64, hexKey) {
  const bytes = Buffer.from(base64, 'base64');
  const decipher = createDecipheriv(
    'aes-256-gcm',
    Buffer.from(hexKey, 'hex'),
    bytes.subarray(0, IV_BYTES),
  );
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  return Buffer.concat([
    decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)),
    decipher.final(),
  ]).toString();
}
