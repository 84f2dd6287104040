import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  MAX_ENCODED_TEXT_BYTES,
  MAX_HEADER_BYTES,
  MAX_MIME_PART_COUNT,
} from '@intray/rules/incomingMail/limits.js';
import fc from 'fast-check';
import {
  buildRawMessage,
  createInbox,
  listFileNames,
  OUTSIDE_SENDER,
  readMailFixture,
} from '../../support/incomingMail.js';
import { assertProperty } from '../../support/properties.js';
import { startTestServer } from '../../support/testServer.js';

const ORIGINAL_NAME = 'Original message.eml';
const MULTIPART_HEADERS = { 'Content-Type': 'multipart/mixed; boundary=part' };

const server = await startTestServer();
const { member, sendRaw, receiveRaw, receiveComposed } = await createInbox(
  server,
  await server.createCompany(),
);
after(server.close);

test('a message whose boundary never occurs arrives with its original attached', async () => {
  const raw = buildRawMessage('Ten bags, please', MULTIPART_HEADERS);
  const mail = await receiveRaw(raw);
  assert.match(mail.body, /The original is attached/);
  assert.equal(String(await member.get(`/files/${mail.attachments[0].id}`)), raw);
});

test('a message with too many parts keeps its subject and its original', async () => {
  const body = '--part\r\n\r\ntext\r\n'.repeat(MAX_MIME_PART_COUNT + 1);
  const mail = await receiveRaw(buildRawMessage(body, MULTIPART_HEADERS));
  assert.deepEqual([mail.subject, listFileNames(mail)], ['Order', [ORIGINAL_NAME]]);
});

test('a message with oversized headers keeps its subject and its original', async () => {
  const mail = await receiveRaw(
    buildRawMessage('Text', { 'X-Trace': 'x'.repeat(MAX_HEADER_BYTES) }),
  );
  assert.deepEqual([mail.subject, listFileNames(mail)], ['Order', [ORIGINAL_NAME]]);
});

test('a text that is too long shows its start, and the file after it is kept', async () => {
  const text = 'A line of a log\n'.repeat(MAX_ENCODED_TEXT_BYTES / 8);
  const mail = await receiveComposed({ text, attachments: [{ filename: 'a.pdf', content: 'x' }] });
  assert.match(mail.body, /A line of a log/);
  assert.deepEqual(listFileNames(mail), ['a.pdf', ORIGINAL_NAME]);
});

test('HTML that is nested too deeply arrives as text', async () => {
  const mail = await receiveComposed({ html: `${'<div>'.repeat(5000)}Ten bags` });
  assert.equal(mail.html, null);
  assert.match(mail.body, /Ten bags$/);
});

test('HTML that exhausts the worker’s heap arrives as text, with its original', async () => {
  // An HTML parser reopens every unclosed <b> in each later paragraph.
  const boldTags = Array.from({ length: 150 }, (_, index) => `<b id="b${index}">`).join('');
  const mail = await receiveComposed({
    html: `<p>${boldTags}</p>${'<p>Ten bags</p>'.repeat(5000)}`,
  });
  assert.match(mail.body, /Ten bags$/);
  assert.deepEqual([mail.html, listFileNames(mail)], [null, [ORIGINAL_NAME]]);
});

test('a damaged winmail.dat stays attached as it is', async () => {
  const attachments = [{ filename: 'winmail.dat', content: 'not TNEF' }];
  assert.deepEqual(listFileNames(await receiveComposed({ attachments })), ['winmail.dat']);
});

test('an invalid Content-Type is read as plain text', async () => {
  const mail = await receiveRaw(buildRawMessage('Ten bags', { 'Content-Type': 'text' }));
  assert.equal(mail.body, 'Ten bags');
});

test('a NUL in the body is dropped', async () => {
  assert.equal((await receiveRaw(buildRawMessage('Ten\0 bags'))).body, 'Ten bags');
});

test('an encoded line break in a subject becomes a space', async () => {
  const mail = await receiveRaw(buildRawMessage('Text', { Subject: '=?utf-8?Q?a=0D=0ABcc:_b?=' }));
  assert.equal(mail.subject, 'a Bcc: b');
});

test('a message without a From shows its envelope sender', async () => {
  const mail = await receiveRaw(buildRawMessage('Text', { From: null }));
  assert.equal(mail.from.address, OUTSIDE_SENDER);
});

test('a Date in the future is replaced by the time of arrival', async () => {
  const mail = await receiveRaw(buildRawMessage('Text', { Date: '1 Jan 275000 00:00 +0000' }));
  assert.ok(new Date(mail.sentAt) <= server.clock.now());
});

test('a message with random damage is always accepted', async () => {
  const fixtureNames = Object.keys(JSON.parse(readMailFixture('expected.json')));
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 5, maxLength: 30 });
  const property = fc.asyncProperty(
    fc.constantFrom(...fixtureNames),
    edits,
    async (name, changes) => {
      const raw = readMailFixture(name);
      for (const [offset, byte] of changes) raw[offset % raw.length] = byte;
      assert.match((await sendRaw(raw)).response, /^250/);
    },
  );
  await assertProperty(property, 60);
});
