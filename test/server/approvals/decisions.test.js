import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createApprovalFixture, decideApproval } from '../../support/approvals.js';
import { listNotifications } from '../../support/notifications.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const company = await server.createCompany();
after(server.close);

const getStates = (approval) => [approval.state, approval.line.map((step) => step.state)];
const getStatuses = (responses) => responses.map((response) => response.status).sort();

test('submitting makes the first step current', async () => {
  const { submitApproval } = await createApprovalFixture(company);
  assert.deepEqual(getStates(await submitApproval()), ['pending', ['current', 'waiting']]);
});

test('the last approval approves the document and notifies its author', async () => {
  const fixture = await createApprovalFixture(company);
  const approval = await fixture.submitApproval();
  await decideApproval(fixture.firstApprover, approval, 'approve');
  const approved = await decideApproval(fixture.secondApprover, approval, 'approve');
  assert.deepEqual(getStates(approved), ['approved', ['approved', 'approved']]);
  const [notification] = await listNotifications(fixture.author);
  assert.equal(notification.text, 'Grace Han approved “Expense claim: Taxi to Incheon”');
});

for (const action of ['reject', 'return']) {
  test(`${action} with a blank comment is refused`, async () => {
    const { firstApprover, submitApproval } = await createApprovalFixture(company);
    await assert.rejects(decideApproval(firstApprover, await submitApproval(), action, ' \n'), {
      status: 400,
      message: 'Comment required',
    });
  });
}

test('neither a later approver nor the author can decide', async () => {
  const { author, secondApprover, submitApproval } = await createApprovalFixture(company);
  const approval = await submitApproval();
  await assert.rejects(decideApproval(secondApprover, approval, 'approve'), { status: 403 });
  await assert.rejects(decideApproval(author, approval, 'approve'), { status: 403 });
});

test('two simultaneous decisions give one outcome', async () => {
  const { author, firstApprover, submitApproval } = await createApprovalFixture(company);
  const { id } = await submitApproval();
  const responses = await Promise.all(
    ['approve', 'reject'].map((action) =>
      firstApprover.request('POST', `/approvals/${id}/act`, { action, comment: 'Decided' }),
    ),
  );
  assert.deepEqual(getStatuses(responses), [200, 409]);
  const acceptedResponse = responses.find((response) => response.status === 200);
  assert.deepEqual(await author.get(`/approvals/${id}`), acceptedResponse.body);
});

test('a rejected document cannot be resubmitted', async () => {
  const { firstApprover, submitApproval } = await createApprovalFixture(company);
  const { id, version } = await decideApproval(
    firstApprover,
    await submitApproval(),
    'reject',
    'No',
  );
  await assert.rejects(submitApproval({ id, version }), { status: 409 });
});

test("a resubmission restarts the line and keeps the earlier round's comments", async () => {
  const { firstApprover, secondApprover, submitApproval } = await createApprovalFixture(company);
  const approval = await submitApproval();
  await decideApproval(firstApprover, approval, 'approve', 'Fine by me');
  const { id, version } = await decideApproval(secondApprover, approval, 'return', 'No receipt');
  const resubmitted = await submitApproval({ id, version });
  assert.deepEqual(getStates(resubmitted), ['pending', ['current', 'waiting']]);
  const comments = resubmitted.earlierDecisions.map((step) => step.comment);
  assert.deepEqual(comments, ['Fine by me', 'No receipt']);
});

test('a returned document can be resubmitted without its version', async () => {
  const { firstApprover, submitApproval } = await createApprovalFixture(company);
  const { id } = await decideApproval(firstApprover, await submitApproval(), 'return', 'Too much');
  const values = { purpose: 'Bus to Incheon', amount: 17000 };
  assert.equal((await submitApproval({ id, values })).state, 'pending');
});

test('a late retry of the first submit does not resubmit a returned document', async () => {
  const { firstApprover, submitApproval } = await createApprovalFixture(company);
  const id = randomUUID();
  await decideApproval(firstApprover, await submitApproval({ id }), 'return', 'No receipt');
  assert.equal((await submitApproval({ id })).state, 'returned');
});

test('a decision on text that has since been replaced is refused', async () => {
  const { author, firstApprover, submitApproval } = await createApprovalFixture(company);
  const { id, version } = await submitApproval();
  const draft = await author.post(`/approvals/${id}/withdraw`);
  await submitApproval({ id, version: draft.version, values: { purpose: 'Car', amount: 9e7 } });
  await assert.rejects(firstApprover.post(`/approvals/${id}/act`, { action: 'approve', version }), {
    code: 'version_conflict',
  });
});

test('a withdrawn document is hidden from its approvers, notification included', async () => {
  const { author, firstApprover, submitApproval } = await createApprovalFixture(company);
  const { id } = await submitApproval();
  assert.equal((await author.post(`/approvals/${id}/withdraw`)).state, 'draft');
  await assert.rejects(firstApprover.get(`/approvals/${id}`), { status: 404 });
  assert.deepEqual(await listNotifications(firstApprover), []);
});

test('a document cannot be withdrawn after a step has acted', async () => {
  const { author, firstApprover, submitApproval } = await createApprovalFixture(company);
  const { id } = await decideApproval(firstApprover, await submitApproval(), 'approve');
  await assert.rejects(author.post(`/approvals/${id}/withdraw`), { status: 409 });
});

test('an approver cannot withdraw', async () => {
  const { firstApprover, submitApproval } = await createApprovalFixture(company);
  const { id } = await submitApproval();
  await assert.rejects(firstApprover.post(`/approvals/${id}/withdraw`), { status: 403 });
});

test('a document can be deleted only as a draft', async () => {
  const { author, submitApproval } = await createApprovalFixture(company);
  const { id } = await submitApproval();
  await assert.rejects(author.delete(`/approvals/${id}`), { status: 409 });
  await author.post(`/approvals/${id}/withdraw`);
  await author.delete(`/approvals/${id}`);
  await assert.rejects(author.get(`/approvals/${id}`), { status: 404 });
});

test('resubmitting and withdrawing does not let the author delete decisions', async () => {
  const { author, firstApprover, submitApproval } = await createApprovalFixture(company);
  const { id, version } = await decideApproval(
    firstApprover,
    await submitApproval(),
    'return',
    'No',
  );
  await submitApproval({ id, version });
  await author.post(`/approvals/${id}/withdraw`);
  await assert.rejects(author.delete(`/approvals/${id}`), { status: 409 });
});

test('deactivating an approver who has yet to decide returns the document', async () => {
  const { author, secondApprover, submitApproval } = await createApprovalFixture(company);
  const { id } = await submitApproval();
  await company.deactivateMember(secondApprover);
  const approval = await author.get(`/approvals/${id}`);
  assert.deepEqual(getStates(approval), ['returned', ['waiting', 'returned']]);
  assert.match((await listNotifications(author))[0].text, /^Grace Han is no longer active/);
});

test('in a fixed line, only the deactivated step can be replaced', async () => {
  const fixture = await createApprovalFixture(company);
  const substitute = await company.addMember('Oliver Bae');
  const { id } = await fixture.submitApproval();
  await company.deactivateMember(fixture.secondApprover);
  const { version } = await fixture.author.get(`/approvals/${id}`);
  const resubmitApproval = (line) => fixture.submitApproval({ id, version, line });

  await assert.rejects(resubmitApproval(), { message: /Grace Han is no longer/ });
  await assert.rejects(resubmitApproval([fixture.firstApprover.id]), { status: 400 });
  await assert.rejects(resubmitApproval([company.admin.id, substitute.id]), { status: 400 });
  const resubmitted = await resubmitApproval([fixture.firstApprover.id, substitute.id]);
  assert.equal(resubmitted.line[1].memberId, substitute.id);
});

test('an approval already given stands when its approver is deactivated', async () => {
  const { author, firstApprover, submitApproval } = await createApprovalFixture(company);
  const { id } = await decideApproval(firstApprover, await submitApproval(), 'approve');
  await company.deactivateMember(firstApprover);
  assert.equal((await author.get(`/approvals/${id}`)).state, 'pending');
});
