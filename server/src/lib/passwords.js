import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// Hashing shares libuv's four threads with file I/O.
const limitHashing = pLimit(2);
const LOW_COST_OPTIONS = { memoryCost: 32, timeCost: 1 };

/** Returns an argon2id hash. Keyboards differ in Unicode composition, so the text is normalized. */
export const hashPassword = (password) => limitHashing(() => hash(password.normalize('NFC')));

/** For a secret of 60 or more random bits, which needs no slow hash. Thousands take a second. */
export const hashRandomSecret = (secret) => limitHashing(() => hash(secret, LOW_COST_OPTIONS));

/** Takes as long with a missing or low-cost `passwordHash`, so timing reveals no account. */
export async function verifyPassword(passwordHash, password) {
  if (!passwordHash || isLowCostHash(passwordHash)) await hashPassword(password);
  if (!passwordHash) return false;
  return limitHashing(() => verify(passwordHash, password.normalize('NFC')));
}

const isLowCostHash = (passwordHash) => passwordHash.includes(`$m=${LOW_COST_OPTIONS.memoryCost},`);
