import assert from 'node:assert/strict';
import { test } from 'node:test';
import { markup } from '@intray/rules/html.js';

test('values are escaped once, also in nested templates', () => {
  const items = ['<b>', '"&"'].map((text) => markup`<li>${text}</li>`);
  assert.equal(
    String(markup`<ul>${items}${null}</ul>`),
    '<ul><li>&lt;b&gt;</li><li>&quot;&amp;&quot;</li></ul>',
  );
});
