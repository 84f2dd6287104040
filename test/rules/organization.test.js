import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toDialString } from '@intray/rules/org/phoneNumbers.js';
import { flattenUnitTree } from '@intray/rules/org/unitTree.js';
import fc from 'fast-check';
import { assertProperty } from '../support/properties.js';

const DIAL_STRINGS = {
  '010-0000-0117': '01000000117',
  '(+82) 10.0000.1120': '+821000001120',
  '+44 (0)20 7946 0305': '+442079460305',
  '02-000-1006 ext. 12': '020001006',
  '030 / 1234567': '0301234567',
  '010-0000-0117 / 02-000-1006': '01000000117',
  'Ask reception': '',
};

for (const [text, expected] of Object.entries(DIAL_STRINGS)) {
  test(`"${text}" is dialed as "${expected}"`, () => assert.equal(toDialString(text), expected));
}

test('a dial string never holds a carrier command or URL syntax', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'012+*#,;?&/() -x') });
  assertProperty(fc.property(textArbitrary, (text) => /^(\+?\d+)?$/.test(toDialString(text))));
});

test('a flattened tree lists each unit once, with its parent’s path and its own name', () => {
  assertProperty(
    fc.property(fc.array(fc.nat()), (parentSeeds) => {
      const units = parentSeeds.map((seed, index) => ({
        id: index + 1,
        name: `Unit ${index}`,
        parentId: seed % (index + 1) || null,
      }));
      const pathsById = new Map([[null, []]]);
      for (const { id, name, parentId, path } of flattenUnitTree(units)) {
        assert.deepEqual(path, [...pathsById.get(parentId), name]);
        pathsById.set(id, path);
      }
      assert.equal(pathsById.size - 1, units.length);
    }),
  );
});
