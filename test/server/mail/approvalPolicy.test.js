import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS } from '@intray/rules/limits.js';
import { createMailFixture } from '../../support/mail.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);

const setPolicyApprover = (company, approver) =>
  company.admin.patch('/company', { externalMailApproverIds: [approver.id] });

test("an approval stands after the company's approver is deactivated", async () => {
  const fixture = await createMailFixture(server);
  const { company, approver, outsider } = fixture;
  await setPolicyApprover(company, approver);
  const fields = {
    to: [outsider],
    approverId: approver.id,
    scheduledAt: fixture.getTimeAfter(HOUR_MS),
  };
  const mail = await fixture.submitMail(fields);
  await fixture.decideMail(mail, 'approve');
  await company.deactivateMember(approver);
  await server.advanceTime(HOUR_MS);
  assert.equal((await fixture.reloadMail(mail)).state, 'sent');
});

test('with approvers named, outside mail needs one of them', async () => {
  const { company, recipient, approver, outsider, submitMail } = await createMailFixture(server);
  await setPolicyApprover(company, approver);
  const { id: insideMailId } = await submitMail();
  const attempts = [
    { bcc: [outsider] },
    { cc: [outsider], replyToId: insideMailId },
    { to: [outsider], forwardOfId: insideMailId },
    { to: [outsider], approverId: recipient.id },
  ];
  for (const fields of attempts) {
    await assert.rejects(submitMail(fields), { code: 'approval_required' });
  }
});

test('naming approvers stops outside mail that was scheduled without one', async () => {
  const fixture = await createMailFixture(server);
  const mail = await fixture.submitMail({
    to: [fixture.outsider],
    scheduledAt: fixture.getTimeAfter(HOUR_MS),
  });
  await setPolicyApprover(fixture.company, fixture.approver);
  assert.equal((await fixture.reloadMail(mail)).state, 'draft');
});
