import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS } from '@intray/rules/limits.js';
import PostalMime from 'postal-mime';
import { createOutsideAddress, listRelayedMessages } from '../../support/mail.js';
import {
  createSalesTeam,
  fileOccasional,
  listReportIds,
  reviseReport,
} from '../../support/salesTeam.js';
import { createRandomName, startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const { head, mina, tom, fileDaily } = await createSalesTeam(server);
after(server.close);

const buildScheduledOptions = () => ({ scheduledAt: server.getTimeAfter(HOUR_MS) });
const fileWithCopy = (mailOptions) =>
  fileOccasional(mina, [head], { externalEmails: [createOutsideAddress()], mailOptions });

/** Lets every send time pass, then returns what the relay got for the report's outside address. */
async function collectOutsideMails({ externalEmails: [address] }) {
  await server.advanceTime(2 * HOUR_MS);
  await server.runDueJobs();
  const messages = listRelayedMessages(server, address);
  return Promise.all(messages.map(({ raw }) => PostalMime.parse(raw)));
}

test('the outside copy is a mail from the author with the fields and files', async () => {
  const file = await mina.uploadFile({ name: 'order.txt', content: 'order' });
  const report = await fileDaily(mina, {
    values: { sales: 1200, customer: '<b>Onda</b>' },
    attachmentIds: [file.id],
    externalEmails: [createOutsideAddress()],
  });
  const [mail] = await collectOutsideMails(report);
  assert.equal(mail.from.address, mina.email);
  assert.match(mail.text, /Sales: 1,200 KRW/);
  assert.match(mail.html, /&lt;b&gt;Onda/);
  assert.equal(mail.attachments[0].filename, 'order.txt');
});

test('a comment made before the send time does not leave', async () => {
  const report = await fileWithCopy(buildScheduledOptions());
  await head.post(`/reports/${report.id}/comments`, { text: 'Internal remark' });
  const [{ text, html }] = await collectOutsideMails(report);
  assert.doesNotMatch(text + html, /Internal remark/);
});

test('a secure copy hides the content outside, and not from inside readers', async () => {
  const report = await fileWithCopy({ secure: true, password: createRandomName('p') });
  assert.equal((await head.get(`/reports/${report.id}`)).body, 'All is well');
  const [{ subject, text, html }] = await collectOutsideMails(report);
  assert.doesNotMatch(subject + text + html, /All is well|Site visit/);
});

test('a copy that needs approval leaves only after it', async () => {
  const report = await fileWithCopy({ approverId: tom.id });
  assert.deepEqual(await collectOutsideMails(report), []);
  await tom.post(`/mail/${report.outsideCopies[0].mail.id}/act`, { action: 'approve' });
  assert.equal((await collectOutsideMails(report)).length, 1);
});

test('only the author sees the delivery states', async () => {
  const report = await fileWithCopy();
  await collectOutsideMails(report);
  const [{ mail }] = (await mina.get(`/reports/${report.id}`)).outsideCopies;
  assert.equal(mail.deliveries[0].state, 'handedOver');
  assert.deepEqual((await head.get(`/reports/${report.id}`)).outsideCopies, []);
});

test('withdrawing cancels a copy that has not left', async () => {
  const report = await fileWithCopy(buildScheduledOptions());
  await mina.post(`/reports/${report.id}/withdraw`);
  assert.deepEqual(await collectOutsideMails(report), []);
});

test('withdrawing stops a copy that still waits for the relay', async () => {
  const report = await fileWithCopy();
  await mina.post(`/reports/${report.id}/withdraw`);
  assert.deepEqual(await collectOutsideMails(report), []);
});

test('after an edit, only the new version leaves', async () => {
  const report = await fileWithCopy(buildScheduledOptions());
  await reviseReport(mina, report, { externalEmails: report.externalEmails });
  const subjects = (await collectOutsideMails(report)).map((mail) => mail.subject);
  assert.deepEqual(subjects, ['Site visit (revised)']);
});

test("a colleague's address is refused as an outside address", async () => {
  await assert.rejects(fileOccasional(mina, [], { externalEmails: [tom.email] }), { status: 400 });
});

test('where outside mail is off, nothing is filed', async () => {
  const { admin } = await server.createCompany();
  await admin.patch('/company', { externalMailAllowed: false });
  await assert.rejects(
    fileOccasional(admin, [], { externalEmails: [createOutsideAddress()] }),
    (error) => 'externalEmails' in error.fields,
  );
  assert.deepEqual(await listReportIds(admin), []);
});

test("the company's approval rule covers the outside copy", async () => {
  const { admin, addMember } = await server.createCompany();
  await admin.patch('/company', { externalMailApproverIds: [admin.id] });
  await assert.rejects(
    fileOccasional(await addMember('Ana'), [], { externalEmails: [createOutsideAddress()] }),
    (error) => 'mailOptions.approverId' in error.fields,
  );
});
