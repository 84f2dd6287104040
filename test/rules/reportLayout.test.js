import assert from 'node:assert/strict';
import { test } from 'node:test';
import { renderReportHtml, renderReportText } from '@intray/rules/reports/layout.js';
import fc from 'fast-check';
import { assertProperty } from '../support/properties.js';

const createReport = (text) => ({
  type: 'daily',
  title: text,
  body: text,
  reportDate: '2030-02-07',
  form: { name: text, fields: [{ key: 'note', label: text, type: 'text' }] },
  values: { note: text },
  attachments: [{ name: text }],
});

const listTags = (text) =>
  String(renderReportHtml(createReport(text), { authorName: text, companyName: text })).match(
    /<[^>]*>/g,
  );

test("a member's text never becomes markup", () => {
  const fragment = fc.constantFrom('<', '>', '"', '&', '<b>', '</div>', 'a');
  assertProperty(
    fc.property(fc.string({ unit: fragment, minLength: 1 }), (text) =>
      assert.deepEqual(listTags(text), listTags('plain')),
    ),
  );
});

test('the plain text keeps a zero and a No, and skips a blank field', () => {
  const fields = [
    { key: 'sales', label: 'Sales', type: 'number', unit: 'KRW' },
    { key: 'signed', label: 'Signed', type: 'yesNo' },
    { key: 'note', label: 'Note', type: 'text' },
  ];
  const report = { form: { fields }, values: { sales: 0, signed: false }, body: 'Quiet day' };
  assert.equal(renderReportText(report), 'Sales: 0 KRW\nSigned: No\n\nQuiet day');
});
