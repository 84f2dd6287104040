import assert from 'node:assert/strict';
import { createHash, randomBytes } from 'node:crypto';
import { after, test } from 'node:test';
import { MAX_FILE_BYTES, MAX_FILES_PER_ITEM } from '@intray/rules/limits.js';
import {
  buildRawMessage,
  createInbox,
  listFileNames,
  OUTSIDE_SENDER,
  readMailFixture,
} from '../../support/incomingMail.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const company = await server.createCompany({ domain: 'company.example' });
const fixtureInbox = await createInbox(server, company, { userId: 'member' });
const { member, receiveRaw, receiveComposed } = await createInbox(server, company);
after(server.close);

const downloadFile = (file) => member.get(`/files/${file.id}`);
const computeSha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

function receiveInvitation(...eventLines) {
  const lines = ['BEGIN:VCALENDAR', 'BEGIN:VEVENT', ...eventLines, 'END:VEVENT', 'END:VCALENDAR'];
  return receiveComposed({ text: 'See you', icalEvent: { content: lines.join('\r\n') } });
}

for (const [fixtureName, expected] of Object.entries(
  JSON.parse(readMailFixture('expected.json')),
)) {
  test(expected.kind, async () => {
    const envelope = {
      from: expected.envelopeFrom ?? OUTSIDE_SENDER,
      to: expected.envelopeTo ?? fixtureInbox.member.email,
    };
    const mail = await fixtureInbox.receiveRaw(readMailFixture(fixtureName), envelope);
    const text = mail.body.replace(/\s+/g, ' ');

    assert.equal(mail.subject, expected.subject ?? '');
    assert.deepEqual(mail.from, { name: expected.fromName ?? '', address: expected.from });
    for (const phrase of expected.bodyIncludes) assert.ok(text.includes(phrase), phrase);
    for (const phrase of expected.bodyExcludes ?? []) assert.ok(!text.includes(phrase), phrase);
    for (const [index, { name, sha256 }] of expected.attachments.entries()) {
      const file = mail.attachments[index];
      assert.equal(computeSha256(await fixtureInbox.member.get(`/files/${file.id}`)), sha256);
      if (name) assert.equal(file.name, name);
    }
  });
}

test('the file inside a winmail.dat is offered beside it', async () => {
  const mail = await receiveRaw(readMailFixture('winmail-dat.eml'));
  assert.deepEqual(listFileNames(mail), ['winmail.dat', 'prices.pdf']);
  assert.match(String(await downloadFile(mail.attachments[1])), /^%PDF.*%%EOF\n$/s);
});

test('the text and file inside an opaque S/MIME signature are shown', async () => {
  const mail = await receiveRaw(readMailFixture('signed-opaque-smime.eml'));
  assert.equal(mail.body, 'The audit starts on 16 March at nine.');
  assert.deepEqual(listFileNames(mail), ['smime.p7m', 'audit-letter.pdf']);
});

test('an invitation shows its time in the company’s zone, and its place', async () => {
  const mail = await receiveRaw(readMailFixture('calendar-invite.eml'));
  for (const content of [mail.body, mail.html]) {
    assert.match(content, /10 Mar 2026, 14:00.*Where: 3층 대회의실/s);
  }
});

test('an invitation may name a time zone without defining it', async () => {
  const mail = await receiveInvitation('DTSTART;TZID=Europe/London:20260701T090000');
  assert.match(mail.body, /1 Jul 2026, 17:00/);
});

test('an all-day invitation shows one date and no time', async () => {
  const mail = await receiveInvitation('DTSTART;VALUE=DATE:20260701', 'DTEND;VALUE=DATE:20260702');
  assert.match(mail.body, /^When: Wed,? 1 Jul 2026$/m);
});

test('a text file that Apple Mail marks inline stays a file', async () => {
  const attachment = { filename: 'notes.txt', content: 'File text', contentDisposition: 'inline' };
  const mail = await receiveComposed({ text: 'Body text', attachments: [attachment] });
  assert.deepEqual([mail.body, listFileNames(mail)], ['Body text', ['notes.txt']]);
});

test('HTML is searchable when the text part is only a stub', async () => {
  const html = '<p>Our zanzibarite roast is back in stock for the whole of the winter season.</p>';
  const mail = await receiveComposed({ text: 'View in a browser', html });
  assert.equal((await member.get('/search?q=zanzibarite')).items[0].sourceId, mail.id);
});

test('the composer’s limit on the number of files does not apply', async () => {
  const attachments = Array(MAX_FILES_PER_ITEM + 5).fill({ filename: 'scan.pdf', content: 'x' });
  assert.equal((await receiveComposed({ attachments })).attachments.length, attachments.length);
});

test('a 25 MB file arrives unchanged', async () => {
  const content = randomBytes(MAX_FILE_BYTES);
  const mail = await receiveComposed({ attachments: [{ filename: 'video.mp4', content }] });
  assert.ok(content.equals(await downloadFile(mail.attachments[0])));
});

test('the original downloads byte for byte', async () => {
  const raw = readMailFixture('korean-cp949.eml');
  assert.deepEqual(await downloadFile((await receiveRaw(raw)).original), raw);
});

test('a From that claims to be a colleague is still outside mail', async () => {
  const mail = await receiveRaw(buildRawMessage('Pay this today', { From: company.admin.email }));
  assert.deepEqual([mail.external, mail.senderId], [true, null]);
});
