// In these scripts two characters are already selective, so they get no trigrams.
const BIGRAM_ONLY_PATTERN =
  /[\p{Script=Hangul}\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u;

const SIGNATURE_GRAM_LENGTH = 5;
const SIGNATURE_BIT_COUNT = 2048;

/** Returns the hashes of every bigram and trigram in the words of normalized `text`. */
export function extractTextGrams(text) {
  const grams = new Set();
  for (const word of new Set(text.split(/\s+/))) {
    const characters = [...word];
    for (let index = 0; index + 1 < characters.length; index += 1) {
      grams.add(hashGram(characters, index, 2));
      if (hasTrigramAt(characters, index)) grams.add(hashGram(characters, index, 3));
    }
  }
  return [...grams];
}

/** Returns the hashes of the trigrams of `terms`, and of the bigrams that no trigram covers. */
export function extractQueryGrams(terms) {
  const grams = new Set();
  for (const term of terms) {
    const characters = [...term];
    for (let index = 0; index + 1 < characters.length; index += 1) {
      if (hasTrigramAt(characters, index)) grams.add(hashGram(characters, index, 3));
      else if (!hasTrigramAt(characters, index - 1)) grams.add(hashGram(characters, index, 2));
    }
  }
  return [...grams];
}

/**
 * Returns a Bloom filter of the 5-grams in the words of normalized `text`, as a PostgreSQL bit
 * string. It rules out most items that have all the trigrams of a word but not the word.
 */
export function createSignature(text) {
  const bytes = Buffer.alloc(SIGNATURE_BIT_COUNT / 8);
  for (const word of new Set(text.split(/\s+/))) {
    const characters = [...word];
    for (let index = 0; index + SIGNATURE_GRAM_LENGTH <= characters.length; index += 1) {
      const bitIndex =
        (hashGram(characters, index, SIGNATURE_GRAM_LENGTH) >>> 0) % SIGNATURE_BIT_COUNT;
      bytes[bitIndex >> 3] |= 1 << (bitIndex % 8);
    }
  }
  return `x${bytes.toString('hex')}`;
}

const hasTrigramAt = (characters, index) =>
  index >= 0 &&
  index + 2 < characters.length &&
  !BIGRAM_ONLY_PATTERN.test(characters[index] + characters[index + 1] + characters[index + 2]);

// FNV-1a over code points. Stored rows depend on it: a change needs a migration that reindexes.
function hashGram(characters, start, length) {
  let hash = 0x811c9dc5;
  for (let index = start; index < start + length; index += 1) {
    hash = Math.imul(hash ^ characters[index].codePointAt(0), 0x01000193);
  }
  return hash;
}
