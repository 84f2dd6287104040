import { normalizeAddress } from './addresses.js';

const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
// A quoted name, a comment, a bracketed address, a separator, a word, or a stray delimiter.
const TOKEN_PATTERN =
  /"[^"\n]*"|\([^()\n]*\)|<[^<>\n]*>|\[[^[\]\n]*\]|[,;\t\n]|[^\s,;"()<>[\]]+|\S/g;
const ENTRY_SEPARATORS = [';', '\t', '\n'];
// A word such as "tom.example.org": more likely a mistyped address than part of a name.
const ADDRESS_LIKE_WORD_PATTERN = /^[^"(].*\.[^.]{2,}\.[a-z]{2,}$|^[^"(].*\.(com|org|net)$/i;

/**
 * Parses a typed or pasted recipient list.
 * Returns `{addresses}`, or `{addresses: [], invalidText}` so that no recipient is silently dropped.
 */
export function parseRecipientList(input) {
  const text = normalizeListText(input);
  const addresses = new Set();
  for (const tokens of splitIntoEntries(text)) {
    const entry = parseEntry(tokens);
    if (entry.invalidTokens) {
      return { addresses: [], invalidText: getSourceText(text, entry.invalidTokens) };
    }
    entry.addresses.forEach((address) => addresses.add(address));
  }
  return addresses.size > 0 ? { addresses: [...addresses] } : { addresses: [], invalidText: '' };
}

const normalizeListText = (input) =>
  input
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/[\r\u2028\u2029]/g, '\n')
    .replace(/、/g, ',')
    .replace(/[“”]/g, '"')
    .replace(/[‘’]/g, "'");

function splitIntoEntries(text) {
  const entries = [[]];
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    if (ENTRY_SEPARATORS.includes(match[0])) entries.push([]);
    else entries[entries.length - 1].push({ text: match[0], index: match.index });
  }
  return entries;
}

// Words are a display name only if a bracketed address follows them, so commas need no special case.
function parseEntry(tokens) {
  const addresses = [];
  let nameTokens = [];
  for (const [index, token] of tokens.entries()) {
    if (token.text === ',' || isComment(token)) continue;
    if (isNameToken(token, tokens[index + 1])) {
      const isMistypedAddress = ADDRESS_LIKE_WORD_PATTERN.test(token.text);
      if (isMistypedAddress && tokens[index + 1]?.text === ',') return { invalidTokens: [token] };
      nameTokens.push(token);
      continue;
    }
    if (!isBracketed(token) && nameTokens.length > 0) return { invalidTokens: nameTokens };
    const address = parseAddressToken(token);
    if (!address) return { invalidTokens: getInvalidAddressTokens(tokens, index) };
    addresses.push(address);
    nameTokens = [];
  }
  return nameTokens.length > 0 ? { invalidTokens: nameTokens } : { addresses };
}

const isComment = ({ text }) => /^\(.*\)$/.test(text) && !text.includes('@');

const isBracketed = ({ text }) => /^[<([]/.test(text);

function isNameToken(token, nextToken) {
  if (token.text.startsWith('"') && nextToken?.text.startsWith('<')) return true;
  return !token.text.includes('@') && !token.text.startsWith('<');
}

function parseAddressToken({ text }) {
  const unwrapped = text
    .replace(/^[<(["](.*)[>)\]"]$/, '$1')
    .trim()
    .replace(/^'(.*)'$/, '$1')
    .replace(/^mailto:([^?]*).*/i, '$1')
    .replace(/\.$/, '');
  return normalizeAddress(unwrapped);
}

// "name@example,com" is reported whole, because the comma is the typing mistake.
function getInvalidAddressTokens(tokens, index) {
  const [token, separator, suffix] = tokens.slice(index, index + 3);
  const isCommaForDot =
    separator?.text === ',' && suffix?.index === separator.index + 1 && !suffix.text.includes('@');
  return isCommaForDot ? [token, suffix] : [token];
}

function getSourceText(text, tokens) {
  const lastToken = tokens[tokens.length - 1];
  return text.slice(tokens[0].index, lastToken.index + lastToken.text.length);
}
