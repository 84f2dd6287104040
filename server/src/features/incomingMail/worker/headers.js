import { normalizeAddress } from '@intray/rules/addresses.js';
import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH, MAX_RECIPIENT_COUNT } from '@intray/rules/limits.js';
import { MAX_SUBJECT_LENGTH } from '@intray/rules/mail/limits.js';
import { createExcerpt, normalizeUnicode } from '@intray/rules/text.js';
import { toStorableText } from '../../../lib/validation.js';

// Printable ASCII between angle brackets.
const MESSAGE_ID_PATTERN = /<[!-;=?-~]{1,500}>/g;
// Control characters, and the direction overrides that can disguise a name or an address.
const UNSAFE_CHARACTER_PATTERN = /[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

/** Returns the headers of `mail`, a mailparser result, as bounded single-line text. */
export function extractHeaders(mail, envelopeFrom) {
  const envelopeSender = { name: mail.from?.value[0]?.name, address: envelopeFrom };
  return {
    subject: toSingleLine(mail.subject, MAX_SUBJECT_LENGTH),
    from: listMailboxes(mail.from)[0] ?? toMailbox(envelopeSender),
    to: listMailboxes(mail.to),
    cc: listMailboxes(mail.cc),
    replyTo: listMailboxes(mail.replyTo),
    date: mail.date,
    messageId: listMessageIds(mail.messageId)[0] ?? null,
    inReplyTo: listMessageIds(mail.inReplyTo)[0] ?? null,
    references: listMessageIds(mail.references),
  };
}

export const toSingleLine = (text = '', maxLength) =>
  createExcerpt(
    normalizeUnicode(toStorableText(text), 'NFC').replace(UNSAFE_CHARACTER_PATTERN, ' '),
    maxLength,
  );

export const listMessageIds = (header) => String(header ?? '').match(MESSAGE_ID_PATTERN) ?? [];

// mailparser returns an array for a repeated header, and nests the members of a group.
const listMailboxes = (header = []) =>
  [header]
    .flat()
    .flatMap(({ value }) => value)
    .flatMap((entry) => entry.group ?? entry)
    .filter((entry) => entry.address)
    .slice(0, MAX_RECIPIENT_COUNT)
    .map(toMailbox);

const toMailbox = ({ name, address }) => ({
  name: toSingleLine(name, MAX_NAME_LENGTH),
  address: normalizeAddress(address) ?? toSingleLine(address, MAX_ADDRESS_LENGTH).toLowerCase(),
});
