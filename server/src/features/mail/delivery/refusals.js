import { MAX_DELIVERY_REASON_LENGTH } from '@intray/rules/mail/limits.js';
import { createExcerpt } from '@intray/rules/text.js';
import { ApiError } from '../../../lib/errors.js';
import { toStorableText } from '../../../lib/validation.js';

// nodemailer's codes for a reply to MAIL FROM, RCPT TO or DATA.
const MESSAGE_ERROR_CODES = ['EENVELOPE', 'EMESSAGE'];
// The relay wants a login or TLS: a fault in the settings, which the operator can repair.
const AUTHENTICATION_REPLY_CODES = [530, 534, 535, 538];

/** Returns `{reason, isPermanent}` if the relay did not take the message for `address`, or null. */
export function findRefusal(relayResult, address) {
  const error =
    relayResult.rejectedErrors.find(({ recipient }) => recipient === address) ?? relayResult.error;
  if (!error) return null;
  const isPermanent =
    MESSAGE_ERROR_CODES.includes(error.code) &&
    error.responseCode >= 500 &&
    !AUTHENTICATION_REPLY_CODES.includes(error.responseCode);
  return { reason: describeError(error), isPermanent };
}

function describeError(error) {
  if (error.response) return toDeliveryReason(error.response);
  return error instanceof ApiError
    ? 'The attached files could not be read'
    : 'The mail server could not be reached';
}

export const toDeliveryReason = (text) =>
  createExcerpt(toStorableText(text), MAX_DELIVERY_REASON_LENGTH);
