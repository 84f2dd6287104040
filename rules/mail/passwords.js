import { normalizeUnicode } from '../text.js';
import { MAX_HINT_LENGTH, MAX_MAIL_PASSWORD_LENGTH, MIN_MAIL_PASSWORD_LENGTH } from './limits.js';

export const PASSWORD_LENGTH_MESSAGE = `Use a password of ${MIN_MAIL_PASSWORD_LENGTH} to ${MAX_MAIL_PASSWORD_LENGTH} characters`;
export const PASSWORD_RANDOM_BYTE_COUNT = 12;

// 32 characters, so that every byte maps without bias. It omits 0, 1, l and o, which look alike.
const PASSWORD_ALPHABET = '23456789abcdefghijkmnpqrstuvwxyz';

export function hasValidPasswordLength(password) {
  const characterCount = [...normalizeUnicode(password, 'NFC')].length;
  return characterCount >= MIN_MAIL_PASSWORD_LENGTH && characterCount <= MAX_MAIL_PASSWORD_LENGTH;
}

/** Ignores case, spaces and character width, since none of them hides a password. */
export function isPasswordInHint(password, hint) {
  // A longer hint is refused anyway, and searching it could take quadratic time.
  if (hint.length > MAX_HINT_LENGTH) return false;
  const comparablePassword = toComparableText(password);
  return comparablePassword !== '' && toComparableText(hint).includes(comparablePassword);
}

const toComparableText = (text) => normalizeUnicode(text, 'NFKC').toLowerCase().replace(/\s/g, '');

/** Turns PASSWORD_RANDOM_BYTE_COUNT `randomBytes` into a password such as "k7mq-x2fd-9wrh". */
export const generatePassword = (randomBytes) =>
  Array.from(randomBytes, (byte) => PASSWORD_ALPHABET[byte % PASSWORD_ALPHABET.length])
    .join('')
    .match(/.{1,4}/g)
    .join('-');
