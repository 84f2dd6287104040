import { MAIL_ERROR_CODES } from '@intray/rules/mail/errorCodes.js';
import { isReleased } from '@intray/rules/mail/states.js';
import { createConflictError, createVersionConflictError } from '../../../lib/errors.js';

export function assertNotReleased(mail) {
  if (isReleased(mail)) throw createConflictError('Already sent', MAIL_ERROR_CODES.alreadySent);
}

export function assertReleased(mail) {
  if (!isReleased(mail)) throw createConflictError('This mail has not been sent yet');
}

export function assertSecure(mail) {
  if (!mail.secure) throw createConflictError('This is not a secure mail');
}

/** Throws a 409 if the caller gave an `expectedVersion` and `mail` has another. */
export function assertVersion(mail, expectedVersion = mail.version) {
  if (expectedVersion !== mail.version) throw createMailConflictError();
}

export const createMailConflictError = () =>
  createVersionConflictError('This mail has changed since you opened it');
