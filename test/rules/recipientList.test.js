import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { normalizeAddress } from '@intray/rules/addresses.js';
import { parseRecipientList } from '@intray/rules/recipientList.js';
import fc from 'fast-check';
import { assertProperty } from '../support/properties.js';

const examples = JSON.parse(readFileSync(new URL('../fixtures/recipients.json', import.meta.url)));

for (const { kind, input, expected, offending } of examples) {
  test(`recipient list: ${kind}`, () => {
    const expectedResult =
      expected === 'refused' ? { addresses: [], invalidText: offending } : { addresses: expected };
    assert.deepEqual(parseRecipientList(input), expectedResult);
  });
}

test('a mistyped address is not taken for the name of the next recipient', () => {
  const { invalidText } = parseRecipientList('tom.reyes.example.org, Ana <ana@example.net>');
  assert.equal(invalidText, 'tom.reyes.example.org');
});

test('a name without an address is refused', () => {
  assert.equal(parseRecipientList('Mina Seo; tom@example.org').invalidText, 'Mina Seo');
});

test("Outlook's [mailto:] form is understood", () => {
  const { addresses } = parseRecipientList('Mina Seo [mailto:mina@example.com]');
  assert.deepEqual(addresses, ['mina@example.com']);
});

test('any mix of separators and display names yields every address in order', () => {
  const entry = fc.record({
    address: fc.stringMatching(/^[a-z]{1,8}(\.[a-z]{1,8})?@[a-z]{1,8}\.example$/),
    template: fc.constantFrom('%', '<%>', 'Mina Seo <%>', '"Seo, Mina" <%>', "'%'", '서민아<%>'),
    separator: fc.constantFrom(',', ', ', ';', '; ', '\r\n', '\t', ' ', '，'),
  });
  const entries = fc.uniqueArray(entry, { minLength: 1, selector: ({ address }) => address });
  assertProperty(
    fc.property(entries, (items) => {
      const input = items.map((item) => item.template.replace('%', item.address) + item.separator);
      const expected = items.map((item) => item.address);
      assert.deepEqual(parseRecipientList(input.join('')).addresses, expected);
    }),
  );
});

test('arbitrary text yields valid addresses or a refusal', () => {
  const fragment = fc.constantFrom('a', '@', '.', 'com', '<', '>', '"', ',', ' ', '\n', '(', '한');
  assertProperty(
    fc.property(fc.string({ unit: fragment, maxLength: 30 }), (input) => {
      const { addresses, invalidText } = parseRecipientList(input);
      assert.equal(addresses.length === 0, invalidText !== undefined);
      assert.deepEqual(addresses.map(normalizeAddress), addresses);
    }),
  );
});
