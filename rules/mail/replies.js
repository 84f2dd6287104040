import { normalizeAddress } from '../addresses.js';
import { sliceText } from '../text.js';
import { MAX_SUBJECT_LENGTH } from './limits.js';

const REPLY_PREFIXES = 're|aw|sv|antw|odp|res|ynt|답장|회신|回复|回覆|答复|返信|ответ';
const FORWARD_PREFIXES = 'fwd?|wg|tr|rv|enc|전달|转发|轉寄|転送';

// Matches a run of prefixes such as "RE: 답장: Re[2]: ".
const createPrefixPattern = (prefixes) =>
  new RegExp(`^(?:(?:${prefixes})(?:\\[\\d+\\]|\\(\\d+\\))? ?[:：]\\s*)+`, 'i');

const REPLY_PATTERN = createPrefixPattern(REPLY_PREFIXES);
export const FORWARD_PATTERN = createPrefixPattern(FORWARD_PREFIXES);

export const createReplySubject = (subject) => replacePrefix(subject, REPLY_PATTERN, 'Re: ');

export const createForwardSubject = (subject) => replacePrefix(subject, FORWARD_PATTERN, 'Fwd: ');

const replacePrefix = (subject, pattern, prefix) =>
  sliceText(prefix + subject.trim().replace(pattern, ''), MAX_SUBJECT_LENGTH).trim();

/** Returns the `{to, cc}` of a reply by `member`. A reply to one's own mail goes to its recipients. */
export function getReplyRecipients(mail, member) {
  if (mail.senderId === member.id) return { to: mail.to, cc: [] };
  const replyTo = filterValidAddresses(mail.replyTo);
  return { to: replyTo.length > 0 ? replyTo : filterValidAddresses([mail.from.address]), cc: [] };
}

/** Returns the `{to, cc}` of a reply to all by `member`. It never includes Bcc. */
export function getReplyAllRecipients(mail, member) {
  const directReply = getReplyRecipients(mail, member);
  const filterOthers = (addresses) =>
    filterValidAddresses(addresses).filter((address) => address !== member.email);
  const to = filterOthers([...directReply.to, ...mail.to]);
  const cc = filterOthers(mail.cc).filter((address) => !to.includes(address));
  return to.length + cc.length > 0 ? { to, cc } : directReply;
}

const filterValidAddresses = (addresses) => [
  ...new Set(addresses.map(normalizeAddress).filter(Boolean)),
];
