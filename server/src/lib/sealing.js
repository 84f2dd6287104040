import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;
const PARAMETER_BYTES = IV_BYTES + TAG_BYTES;

const deriveKey = (secretKey, purpose) =>
  Buffer.from(hkdfSync('sha256', secretKey, '', `intray ${purpose}`, 32));

/** Returns the encryption operations for the 32-byte `secretKey`. */
export function createKeys(secretKey) {
  const encryptionKey = deriveKey(secretKey, 'encryption');
  const hmacKey = deriveKey(secretKey, 'hmac');

  /** `getParameters()` returns the IV and authentication tag once the cipher has ended. */
  function createCipher() {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(ALGORITHM, encryptionKey, iv);
    return { cipher, getParameters: () => Buffer.concat([iv, cipher.getAuthTag()]) };
  }

  function createDecipher(parameters) {
    const iv = parameters.subarray(0, IV_BYTES);
    const decipher = createDecipheriv(ALGORITHM, encryptionKey, iv, { authTagLength: TAG_BYTES });
    return decipher.setAuthTag(parameters.subarray(IV_BYTES, PARAMETER_BYTES));
  }

  /** Encrypts any JSON value into a Buffer for a `bytea` column. */
  function sealValue(value) {
    const { cipher, getParameters } = createCipher();
    const ciphertext = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
    return Buffer.concat([getParameters(), ciphertext]);
  }

  function unsealValue(sealedValue) {
    const decipher = createDecipher(sealedValue);
    const ciphertext = sealedValue.subarray(PARAMETER_BYTES);
    return JSON.parse(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
  }

  const computeHmac = (text) => createHmac('sha256', hmacKey).update(text).digest('base64url');

  return { createCipher, createDecipher, sealValue, unsealValue, computeHmac };
}
