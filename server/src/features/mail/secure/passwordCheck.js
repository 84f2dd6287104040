import { MAIL_ERROR_CODES } from '@intray/rules/mail/errorCodes.js';
import { MAX_WRONG_PASSWORD_COUNT } from '@intray/rules/mail/limits.js';
import { ACCESS_MESSAGES } from '@intray/rules/mail/states.js';
import sql from 'sql-template-tag';
import { verifyWithLockout } from '../../../common/lockouts.js';
import { ApiError, createWrongPasswordError } from '../../../lib/errors.js';
import { getAccessState } from '../records/deliveryRows.js';
import { notifySender, publishMailChange, quoteSubject } from '../records/events.js';
import { findPasswordRow } from '../records/passwordRows.js';

const ERROR_CODES_BY_ACCESS = {
  expired: MAIL_ERROR_CODES.linkExpired,
  revoked: MAIL_ERROR_CODES.accessRevoked,
  blocked: MAIL_ERROR_CODES.accessBlocked,
};

/** Throws unless the recipient of `delivery` may unlock `mail` with `password`. Not for a transaction. */
export async function assertMailPassword(context, { mail, delivery }, password) {
  assertAccessActive(context, delivery);
  const passwordRow = await findPasswordRow(context, mail.passwordId);
  const isCorrect = await verifyWithLockout(context, {
    key: getLockoutKey(passwordRow, delivery),
    passwordHash: passwordRow.passwordHash,
    password,
    onFailure: delivery.memberId ? undefined : (tx) => countLinkFailure(tx, mail, delivery),
  });
  if (!isCorrect) throw createWrongPasswordError('password', 'Wrong password');
}

export function assertAccessActive(context, delivery) {
  const access = getAccessState(delivery, context.clock.now());
  if (access === 'active') return;
  // A member still sees the mail in their mailbox, whereas a link is simply gone.
  const status = delivery.memberId ? 403 : 404;
  throw new ApiError(status, ERROR_CODES_BY_ACCESS[access], ACCESS_MESSAGES[access]);
}

/** One lockout per reader and password: replies share it, and a new password ends it. */
export const getLockoutKey = ({ passwordHash }, delivery) =>
  `mail:${passwordHash}:${delivery.memberId ?? delivery.address}`;

async function countLinkFailure(tx, mail, delivery) {
  const wrongPasswordCount = await tx.db.queryValue(sql`
    UPDATE mail_deliveries SET wrong_password_count = wrong_password_count + 1
    WHERE id = ${delivery.id} RETURNING wrong_password_count`);
  if (wrongPasswordCount !== MAX_WRONG_PASSWORD_COUNT) return;
  const text = `The link of ${delivery.address} to ${quoteSubject(mail)} was closed after ${wrongPasswordCount} wrong passwords`;
  await notifySender(tx, mail, text);
  await publishMailChange(tx, mail);
}
