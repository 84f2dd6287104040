import { normalizeAddress } from '@intray/rules/addresses.js';
import { MAX_RECIPIENT_COUNT, MAX_TITLE_LENGTH } from '@intray/rules/limits.js';
import libmime from 'libmime';
import { listMessageIds, toSingleLine } from './headers.js';

const MESSAGE_ID_HEADER_PATTERN = /^[> \t]*message-id:\s*(\S+)/im;
// The first header of the returned message, which a notice in prose quotes below its own words.
const RETURNED_HEADER_PATTERN = /^(received|return-path|dkim-signature|message-id|from|to|cc):/im;
// A notice starts a line with each recipient, or says "your mail to <address>".
const RECIPIENT_PATTERN = /(?:^[ \t*]{0,20}|\bto )[<"]?([\w.+'=-]{1,64}@[\w.-]{0,250}\w)/m;
const SMTP_REPLY_PATTERN = /(?<![\w.])[45][0-5]\d[ -].+/;
const DELAY_PATTERN =
  /\b(delay(ed)?|warning|not yet been delivered|will (be )?(retried|retry|keep trying|continue))\b/i;
const PERMANENT_PATTERN = /(?<!not (a )?|non-)\b(permanent(ly)?|giv(en|ing) up|fatal)\b/i;
const FAILURE_PATTERN =
  /\b(fail(ed|ure)|undeliver(able|ed)|unable to deliver|not (be )?delivered|rejected|error)\b|실패|반송/i;

/**
 * Returns `{messageId, recipients: [{address, action, reason}]}`, where `messageId` is that
 * of the sent message. It reads the RFC 3464 `statusText`, or without one the notice's `text`.
 */
export function parseDeliveryReport({ headers, text, statusText = '', returnedText }) {
  const [returnedId] = listMessageIds(MESSAGE_ID_HEADER_PATTERN.exec(returnedText ?? text)?.[1]);
  const statuses = parseStatusFields(statusText).filter(({ action }) => action);
  const recipients = statuses.length > 0 ? statuses : parseProse(headers.subject, text);
  return {
    messageId: returnedId ?? headers.inReplyTo ?? headers.references.at(-1) ?? null,
    recipients: recipients.filter(({ address }) => address).slice(0, MAX_RECIPIENT_COUNT),
  };
}

function parseStatusFields(statusText) {
  return statusText.split(/(?:\r?\n){2,}/).map((block) => {
    const fields = libmime.decodeHeaders(block.trim());
    // Most fields start with their type, as in "rfc822; name@example.com".
    const getField = (name) => fields[name]?.[0].replace(/^[\w/-]+ ?;\s*/, '') ?? '';
    const getAddress = (name) => normalizeAddress(getField(name).replace(/^<|>$/g, ''));
    return {
      // After forwarding, only the original recipient is an address that the member wrote to.
      address: getAddress('original-recipient') ?? getAddress('final-recipient'),
      action: getField('action').split(' ')[0].toLowerCase(),
      reason: toSingleLine(getField('diagnostic-code'), MAX_TITLE_LENGTH),
    };
  });
}

function parseProse(subject, text) {
  const [notice] = text.split(RETURNED_HEADER_PATTERN, 1);
  const action = findProseAction(subject, notice);
  if (!action) return [];
  // The captured addresses alternate with the text that follows each of them.
  const [, ...segments] = notice.split(RECIPIENT_PATTERN);
  const recipientsByAddress = new Map();
  for (let index = 0; index < segments.length; index += 2) {
    const address = normalizeAddress(segments[index]);
    const reason = toSingleLine(
      SMTP_REPLY_PATTERN.exec(segments[index + 1])?.[0],
      MAX_TITLE_LENGTH,
    );
    if (!recipientsByAddress.get(address)?.reason) {
      recipientsByAddress.set(address, { address, action, reason });
    }
  }
  return [...recipientsByAddress.values()];
}

// A delay warning also speaks of failures, so only an explicitly permanent one overrides it.
function findProseAction(subject, notice) {
  const wording = `${subject}\n${notice}`;
  if (DELAY_PATTERN.test(subject)) return 'delayed';
  if (PERMANENT_PATTERN.test(notice)) return 'failed';
  if (DELAY_PATTERN.test(notice)) return 'delayed';
  return FAILURE_PATTERN.test(wording) ? 'failed' : null;
}
