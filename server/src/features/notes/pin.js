import { NOTE_ERROR_CODES } from '@intray/rules/notes/errorCodes.js';
import sql from 'sql-template-tag';
import { assertAccountPassword } from '../../common/accountPassword.js';
import { clearLockout, verifyWithLockout } from '../../common/lockouts.js';
import { createConflictError, createWrongPasswordError } from '../../lib/errors.js';
import { hashPassword } from '../../lib/passwords.js';
import { runTransaction } from '../../lib/transactions.js';

export const getPinStatus = async (context, member) => ({
  isSet: (await findPinHash(context, member)) !== undefined,
});

export async function setPin(context, member, { password, pin }) {
  await assertAccountPassword(context, member, password, 'password');
  const pinHash = await hashPassword(computePinHmac(context, pin));
  return runTransaction(context, async (tx) => {
    await tx.db.execute(sql`
      INSERT INTO note_pins (member_id, pin_hash) VALUES (${member.id}, ${pinHash})
      ON CONFLICT (member_id) DO UPDATE SET pin_hash = excluded.pin_hash`);
    await clearLockout(tx, getLockoutKey(member));
    return getPinStatus(tx, member);
  });
}

/** Checks `pin` under one lockout for all of the member's notes. Call it outside any transaction. */
export async function assertCorrectPin(context, member, pin) {
  const passwordHash = await findPinHash(context, member);
  if (!passwordHash) {
    throw createConflictError('Set a PIN to open secure notes', NOTE_ERROR_CODES.pinNotSet);
  }
  const password = computePinHmac(context, pin);
  if (!(await verifyWithLockout(context, { key: getLockoutKey(member), passwordHash, password }))) {
    throw createWrongPasswordError('pin', 'Wrong PIN');
  }
}

const findPinHash = (context, member) =>
  context.db.queryValue(sql`SELECT pin_hash FROM note_pins WHERE member_id = ${member.id}`);

const getLockoutKey = (member) => `notePin:${member.id}`;

// A PIN is short enough to brute-force from its hash, so the hash also depends on SECRET_KEY.
const computePinHmac = (context, pin) => context.keys.computeHmac(`pin:${pin}`);
