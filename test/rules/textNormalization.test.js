import assert from 'node:assert/strict';
import { test } from 'node:test';
import { normalizeDomain } from '@intray/rules/addresses.js';
import { MAX_BODY_LENGTH, MAX_COMBINING_MARK_COUNT } from '@intray/rules/limits.js';
import { normalizeSearchText } from '@intray/rules/search.js';
import { normalizeUnicode } from '@intray/rules/text.js';
import fc from 'fast-check';
import { assertProperty } from '../support/properties.js';

for (const [name, markPair] of [
  ['accents', '\u0301\u0323'],
  ['accents and half-width voicing signs', '\u0301\uff9e'],
]) {
  test(`a body made of ${name} is cut before it is normalized for search`, () => {
    const body = markPair.repeat(MAX_BODY_LENGTH / 2);
    assert.equal(normalizeSearchText(body).length, MAX_COMBINING_MARK_COUNT);
  });
}

test('ordinary text is normalized in full', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
    assert.equal(normalizeUnicode(text.normalize('NFD'), 'NFC'), text.normalize('NFC'));
  });
  assertProperty(property);
});

test('an overlong international domain is refused before it is encoded', () => {
  assert.equal(normalizeDomain(`${'한글.'.repeat(22)}kr`), null);
});
