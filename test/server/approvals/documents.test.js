import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { SECOND_MS } from '@intray/rules/limits.js';
import { createApprovalFixture, decideApproval, EXPENSE_FIELDS } from '../../support/approvals.js';
import { startTestServer } from '../../support/testServer.js';

const FILTERS = ['toApprove', 'drafted', 'inProgress', 'completed', 'rejected'];

const server = await startTestServer();
const company = await server.createCompany();
after(server.close);

const getApproverIds = (approval) => approval.line.map((step) => step.memberId);
const countSearchResults = async (member, q) => (await member.get(`/search?q=${q}`)).items.length;

async function listFiltersWithItems(member) {
  const pages = await Promise.all(FILTERS.map((name) => member.get(`/approvals?filter=${name}`)));
  return FILTERS.filter((_, index) => pages[index].items.length > 0);
}

test('an employee cannot create a template', async () => {
  const employee = await company.addMember('Tom Reyes');
  const template = { name: 'Leave', lineEditable: true };
  await assert.rejects(employee.post('/approvals/templates', template), { status: 403 });
});

test("another company's administrator can neither use nor change a template", async () => {
  const { template, submitApproval } = await createApprovalFixture(company);
  const { admin: otherAdmin } = await server.createCompany();
  const path = `/approvals/templates/${template.id}`;
  await assert.rejects(submitApproval({}, otherAdmin), { status: 404 });
  await assert.rejects(otherAdmin.put(path, template), { status: 404 });
  await assert.rejects(otherAdmin.delete(path), { status: 404 });
});

test('editing a template changes no existing document', async () => {
  const { author, template, submitApproval } = await createApprovalFixture(company);
  const approval = await submitApproval();
  const changes = { name: 'Other', fields: [], defaultLine: [company.admin.id] };
  await company.admin.put(`/approvals/templates/${template.id}`, changes);
  assert.deepEqual(await author.get(`/approvals/${approval.id}`), approval);
});

test('a returned document can be resubmitted after its template is deleted', async () => {
  const { firstApprover, template, submitApproval } = await createApprovalFixture(company);
  const { id, version } = await decideApproval(
    firstApprover,
    await submitApproval(),
    'return',
    'No',
  );
  await company.admin.delete(`/approvals/templates/${template.id}`);
  assert.deepEqual((await submitApproval({ id, version })).fields, EXPENSE_FIELDS);
});

test('a missing required value is refused by its field name', async () => {
  const { submitApproval } = await createApprovalFixture(company);
  await assert.rejects(submitApproval({ values: { purpose: 'Taxi' } }), {
    status: 400,
    fields: { 'values.amount': 'Amount: This is required' },
  });
});

test('a fixed line cannot be shortened', async () => {
  const { firstApprover, submitApproval } = await createApprovalFixture(company);
  await assert.rejects(submitApproval({ line: [firstApprover.id] }), { status: 400 });
});

test("an editable line takes the author's order", async () => {
  const fixture = await createApprovalFixture(company, { lineEditable: true });
  const line = [fixture.secondApprover.id, company.admin.id];
  assert.deepEqual(getApproverIds(await fixture.submitApproval({ line })), line);
});

test('authors cannot add themselves to the line', async () => {
  const { author, submitApproval } = await createApprovalFixture(company, { lineEditable: true });
  await assert.rejects(submitApproval({ line: [author.id] }), {
    message: 'You cannot approve your own document',
  });
});

test('an author who is in the default line is left out of it', async () => {
  const { firstApprover, secondApprover, submitApproval } = await createApprovalFixture(company);
  assert.deepEqual(getApproverIds(await submitApproval({}, firstApprover)), [secondApprover.id]);
});

test('an author who is the whole default line must choose another approver', async () => {
  const { admin } = company;
  const fixture = await createApprovalFixture(company, { defaultLine: [admin.id] });
  await assert.rejects(fixture.submitApproval({}, admin), { message: 'Add an approver' });
  const line = [fixture.firstApprover.id];
  assert.deepEqual(getApproverIds(await fixture.submitApproval({ line }, admin)), line);
});

test("a document moves through its approver's filters as it is approved", async () => {
  const { firstApprover, secondApprover, submitApproval } = await createApprovalFixture(company);
  const approval = await submitApproval();
  assert.deepEqual(await listFiltersWithItems(firstApprover), ['toApprove']);
  await decideApproval(firstApprover, approval, 'approve');
  assert.deepEqual(await listFiltersWithItems(firstApprover), ['inProgress']);
  await decideApproval(secondApprover, approval, 'approve');
  assert.deepEqual(await listFiltersWithItems(firstApprover), ['completed']);
});

for (const [action, filter] of Object.entries({ return: 'drafted', reject: 'rejected' })) {
  test(`after ${action}, the author finds the document under ${filter}`, async () => {
    const { author, firstApprover, submitApproval } = await createApprovalFixture(company);
    await decideApproval(firstApprover, await submitApproval(), action, 'No receipt');
    assert.deepEqual(await listFiltersWithItems(author), [filter]);
  });
}

test('mail and documents page together under To approve, newest first', async () => {
  const { author, firstApprover, submitApproval } = await createApprovalFixture(company);
  const submitMail = () =>
    author.post('/mail', {
      to: [company.admin.email],
      subject: 'Price list',
      body: 'For next year',
      approverId: firstApprover.id,
    });
  const expectedIds = [];
  for (const submitItem of [submitMail, submitApproval, submitMail, submitMail, submitApproval]) {
    await server.setTime(server.getTimeAfter(SECOND_MS));
    expectedIds.unshift((await submitItem()).id);
  }

  const listedIds = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await firstApprover.get(`/approvals?filter=toApprove&limit=2&cursor=${cursor}`);
    listedIds.push(...page.items.map((item) => item.id));
    cursor = page.nextCursor;
  }
  assert.deepEqual(listedIds, expectedIds);
});

test('Home counts a document only for its current approver', async () => {
  const { firstApprover, secondApprover, submitApproval } = await createApprovalFixture(company);
  await submitApproval();
  assert.equal((await firstApprover.get('/home')).pendingApprovals, 1);
  assert.equal((await secondApprover.get('/home')).pendingApprovals, 0);
});

test('an administrator outside the line cannot open, download or find a document', async () => {
  const { author, secondApprover, submitApproval } = await createApprovalFixture(company);
  const file = await author.uploadFile({ name: 'limousine.txt', content: 'Receipt' });
  const { id } = await submitApproval({ attachmentIds: [file.id] });
  assert.equal(String(await secondApprover.get(`/files/${file.id}`)), 'Receipt');
  assert.equal(await countSearchResults(secondApprover, 'limousine'), 1);

  await assert.rejects(company.admin.get(`/approvals/${id}`), { status: 404 });
  await assert.rejects(company.admin.get(`/files/${file.id}`), { status: 404 });
  assert.equal(await countSearchResults(company.admin, 'limousine'), 0);
});

test('a comment mentions only participants', async () => {
  const { author, secondApprover, submitApproval } = await createApprovalFixture(company);
  const { id } = await submitApproval();
  await author.post(`/approvals/${id}/comments`, { text: '@Grace Han @Ada Admin see this' });
  const { comments } = await secondApprover.get(`/approvals/${id}`);
  assert.deepEqual(comments[0].mentionIds, [secondApprover.id]);
});
