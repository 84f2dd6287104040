import { PASSWORD_LENGTH_MESSAGE } from '@intray/rules/mail/passwords.js';
import { listRecipients } from '@intray/rules/mail/recipients.js';
import { createFieldError } from '../../../lib/errors.js';
import { verifyPassword } from '../../../lib/passwords.js';
import { createMailConflictError } from '../records/conflicts.js';
import { findPasswordRow, writePasswordRow } from '../records/passwordRows.js';

/**
 * Returns the id of the password that locks the secure `mail`: the new `passwordHash`, or else
 * that of its earlier submission, or else that of the `parent` that it answers.
 */
export async function preparePassword(tx, mail, parent, passwordHash) {
  const hint = mail.draftHint;
  if (passwordHash) {
    await writePasswordRow(tx, { id: mail.id, ownerId: mail.senderId, passwordHash, hint });
    return mail.id;
  }

  const password = await findPasswordRow(tx, mail.passwordId);
  if (!password) throw createFieldError('password', PASSWORD_LENGTH_MESSAGE);
  // Only the typed password can show that a new hint does not contain it.
  if (hint && hint !== password.hint) {
    throw createFieldError('password', 'Enter the password again to change its hint');
  }
  if (password.id === mail.id) await writePasswordRow(tx, { ...password, hint });
  if (password.ownerId !== mail.senderId) assertNoNewRecipient(mail, parent);
  return password.id;
}

// Each recipient gets guesses of their own, so adding some would multiply the guesses at a
// password that someone else set.
function assertNoNewRecipient(mail, parent) {
  const participants = [mail.fromAddress, parent.fromAddress, ...parent.to, ...parent.cc];
  const newAddress = listRecipients(mail).find((address) => !participants.includes(address));
  if (newAddress) {
    const message = `${newAddress} is new to this secure conversation, so set a password of your own`;
    throw createFieldError('password', message);
  }
}

/** A submit that differs from the first only in `password` is an edit, not a repeat. */
export async function assertSamePassword(tx, mail, password) {
  // Never the inherited password of `mail.passwordId`: this check has no lockout, so a recipient
  // could guess that one by repeating a reply.
  const passwordRow = await findPasswordRow(tx, mail.id);
  const isSame = await verifyPassword(passwordRow?.passwordHash, password);
  if (!isSame) throw createMailConflictError();
}
