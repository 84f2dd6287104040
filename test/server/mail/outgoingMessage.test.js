import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY_MS, MAX_FILE_BYTES } from '@intray/rules/limits.js';
import {
  createMailFixture,
  listRelayedMessages,
  parseLastRelayedMessage,
} from '../../support/mail.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);

test('an independent parser reads back Hangul names, subject, text and files', async () => {
  const { company, outsider } = await createMailFixture(server);
  const sender = await company.addMember('김도윤 "DY", 영업');
  const content = randomBytes(3000);
  const file = await sender.uploadFile({
    name: `${'아주 긴 견적서 '.repeat(8)}(최종).txt`,
    content,
  });
  const subject = `[한빛커피] ${'원두 단가 안내 '.repeat(10)}☕`;
  const body = '안녕하세요.  \n.\n10*20*30 <b> =41\nFrom 한빛';
  await sender.post('/mail', { to: [outsider], subject, body, attachmentIds: [file.id] });
  await server.runDueJobs();

  const message = await parseLastRelayedMessage(server, outsider);
  assert.deepEqual(message.from, { name: sender.name, address: sender.email });
  assert.equal(message.subject, subject);
  assert.equal(message.text.trimEnd(), body);
  assert.equal(message.attachments[0].filename, file.name);
  assert.ok(content.equals(Buffer.from(message.attachments[0].content)));
});

test('a subject that looks encoded arrives as typed', async () => {
  const { outsider, submitMail } = await createMailFixture(server);
  const { subject } = await submitMail({
    to: [outsider],
    subject: 'Why =?UTF-8?B?7JWI64WV?= here',
  });
  await server.runDueJobs();
  assert.equal((await parseLastRelayedMessage(server, outsider)).subject, subject);
});

test('a line break in a subject or name adds no header', async () => {
  const { company, outsider } = await createMailFixture(server);
  const sender = await company.addMember('Mina\r\nX-Injected: name');
  await sender.post('/mail', { to: [outsider], subject: 'Hello\r\nX-Injected: subject' });
  await server.runDueJobs();
  const { headers } = await parseLastRelayedMessage(server, outsider);
  assert.ok(headers.every((header) => header.key !== 'x-injected'));
});

test('Bcc is in the envelope only, and members are not relayed', async () => {
  const { outsider, submitMail } = await createMailFixture(server);
  await submitMail({ bcc: [outsider] });
  await server.runDueJobs();
  const [message] = listRelayedMessages(server, outsider);
  assert.deepEqual(message.to, [outsider]);
  assert.ok(!message.raw.includes(outsider));
});

test('one 25 MB file passes the relay limit, and two need secure mail', async () => {
  const { sender, outsider, password, submitMail, getTimeAfter } = await createMailFixture(server);
  const upload = { name: 'large.bin', content: Buffer.alloc(MAX_FILE_BYTES) };
  const attachmentIds = [
    (await sender.uploadFile(upload)).id,
    (await sender.uploadFile(upload)).id,
  ];
  const fields = { to: [outsider], attachmentIds, scheduledAt: getTimeAfter(29 * DAY_MS) };
  await assert.doesNotReject(submitMail({ ...fields, attachmentIds: [attachmentIds[0]] }));
  await assert.rejects(submitMail(fields), { status: 413, message: /Secure/ });
  await assert.doesNotReject(submitMail({ ...fields, secure: true, password }));
});
