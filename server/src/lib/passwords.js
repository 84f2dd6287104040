import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// Hashing shares libuv's four threads with file I/O.
const limitHashing = pLimit(2);

/** Returns an argon2id hash. Keyboards differ in Unicode composition, so the text is normalized. */
export const hashPassword = (password) => limitHashing(() => hash(password.normalize('NFC')));

/** Without a `passwordHash` this takes as long as a real check, so timing reveals no account. */
export async function verifyPassword(passwordHash, password) {
  if (passwordHash) return limitHashing(() => verify(passwordHash, password.normalize('NFC')));
  await hashPassword(password);
  return false;
}
