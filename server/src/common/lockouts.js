import { ERROR_CODES } from '@intray/rules/errorCodes.js';
import {
  LOCKOUT_DURATION_MS,
  LOCKOUT_FAILURE_COUNT,
  LOCKOUT_WINDOW_MS,
} from '@intray/rules/limits.js';
import pLimit from 'p-limit';
import sql from 'sql-template-tag';
import { ApiError } from '../lib/errors.js';
import { verifyPassword } from '../lib/passwords.js';
import { formatTimeUntil, getTimeAfter, getTimeBefore } from '../lib/time.js';
import { runTransaction } from '../lib/transactions.js';

// Each check holds a database connection while it hashes.
const limitChecks = pLimit(3);

/**
 * Checks a password or PIN under the lockout named by `key`. Resolves to whether it is correct,
 * or throws a 423 while locked and on the failure that locks.
 *
 * Call it outside any transaction, so that a failure stays counted when the request then throws.
 * `onFailure(tx)` runs in the transaction that counts a wrong guess.
 */
export async function verifyWithLockout(context, attempt) {
  const { isCorrect, lockedUntil } = await limitChecks(() =>
    runTransaction(context, (tx) => checkAttempt(tx, attempt)),
  );
  if (lockedUntil) throw createLockedError(formatTimeUntil(context, lockedUntil));
  return isCorrect;
}

async function checkAttempt(tx, { key, passwordHash, password, onFailure }) {
  const now = tx.clock.now();
  const keyHash = tx.keys.computeHmac(key);
  // The upsert locks the row, so parallel guesses are checked one at a time.
  const lockout = await tx.db.queryRow(sql`
    INSERT INTO lockouts (key_hash, updated_at) VALUES (${keyHash}, ${now})
    ON CONFLICT (key_hash) DO UPDATE SET updated_at = excluded.updated_at
    RETURNING failure_times, locked_until`);
  if (lockout.lockedUntil > now) return { lockedUntil: lockout.lockedUntil };

  if (await verifyPassword(passwordHash, password)) {
    await clearLockout(tx, key);
    return { isCorrect: true };
  }

  const recentFailures = lockout.failureTimes.filter((time) => now - time < LOCKOUT_WINDOW_MS);
  const failureTimes = [...recentFailures, now];
  const isLocked = failureTimes.length >= LOCKOUT_FAILURE_COUNT;
  const lockedUntil = isLocked ? getTimeAfter(tx, LOCKOUT_DURATION_MS) : null;
  await tx.db.execute(sql`
    UPDATE lockouts SET failure_times = ${failureTimes}, locked_until = ${lockedUntil}
    WHERE key_hash = ${keyHash}`);
  await onFailure?.(tx);
  return { isCorrect: false, lockedUntil };
}

function createLockedError(duration) {
  const message = `Locked after too many attempts. Try again in ${duration}.`;
  return new ApiError(423, ERROR_CODES.locked, message);
}

/** Returns when the lockout named by `key` ends, or null if it is not locked. */
export async function getLockoutEnd(context, key) {
  const lockout = await context.db.queryRow(sql`
    SELECT locked_until FROM lockouts
    WHERE key_hash = ${context.keys.computeHmac(key)} AND locked_until > ${context.clock.now()}`);
  return lockout?.lockedUntil ?? null;
}

export const clearLockout = (context, key) =>
  context.db.execute(sql`DELETE FROM lockouts WHERE key_hash = ${context.keys.computeHmac(key)}`);

export const deleteExpiredLockouts = (context) =>
  context.db.execute(sql`
    DELETE FROM lockouts WHERE updated_at < ${getTimeBefore(context, LOCKOUT_DURATION_MS)}`);
