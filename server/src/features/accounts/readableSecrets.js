import { randomInt } from 'node:crypto';

// Without 0, 1, i, l and o, which are misread on paper.
const ALPHABET = '23456789abcdefghjkmnpqrstuvwxyz';
const CHARACTER_COUNT = 15;
const GROUP_PATTERN = /.{1,5}/g;

/** Returns 74 random bits that a person can type, as in "k7m2p-x9qfa-3hwze". */
export const createReadableSecret = () =>
  normalizeReadableSecret(
    Array.from({ length: CHARACTER_COUNT }, () => ALPHABET[randomInt(ALPHABET.length)]).join(''),
  );

/** Restores the case and hyphens of a secret, however it was typed. */
export function normalizeReadableSecret(text) {
  const characters = text.toLowerCase().replace(/[^a-z0-9]/g, '');
  return (characters.match(GROUP_PATTERN) ?? []).join('-');
}
