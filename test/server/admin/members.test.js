import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { SESSION_ENDED_CLOSE_CODE } from '@intray/rules/socketProtocol.js';
import { createApiClient } from '../../../dev/localServer/apiClient.js';
import { createRandomName, startTestServer } from '../../support/testServer.js';
import { openTestSocket } from '../../support/testSocket.js';

const server = await startTestServer();
const company = await server.createCompany();
const { admin } = company;
after(server.close);

function createMemberInput(fields) {
  const userId = createRandomName('user');
  return { userId, name: 'Mina', email: `${userId}@${company.domain}`, ...fields };
}

test('a first password must be changed before anything else works', async () => {
  const input = createMemberInput({ password: createRandomName('first') });
  await admin.post('/org/members', input);
  const { body } = await server.requestSignIn({ ...input, companyCode: company.code });
  const client = createApiClient(server.url, body.token);
  await assert.rejects(client.get('/org'), { status: 403, code: 'password_change_required' });
});

test('a repeated request adds the member once', async () => {
  const input = createMemberInput({ id: randomUUID() });
  const first = await admin.post('/org/members', input);
  assert.deepEqual(await admin.post('/org/members', input), first);
});

test("a new member cannot reuse an existing member's id", async () => {
  await assert.rejects(admin.post('/org/members', createMemberInput({ id: admin.id })), {
    status: 404,
  });
});

test('a work address outside the company domains is refused', async () => {
  await assert.rejects(
    admin.post('/org/members', createMemberInput({ email: 'a@other.example' })),
    {
      fields: { email: `Use an address in ${company.domain}` },
    },
  );
});

test('a user ID that differs only in case is refused', async () => {
  const input = createMemberInput({ userId: admin.userId.toUpperCase() });
  await assert.rejects(admin.post('/org/members', input), {
    fields: { userId: 'Ada Admin already has this user ID' },
  });
});

test('a new member cannot take over a shared address', async () => {
  const address = `sales@${company.domain}`;
  await admin.post('/shared-addresses', { address, memberIds: [admin.id] });
  await assert.rejects(admin.post('/org/members', createMemberInput({ email: address })), {
    message: /shared address/,
  });
});

test('a change keeps the fields that it does not name', async () => {
  const member = await admin.post('/org/members', createMemberInput({ phone: '010-1' }));
  const changed = await admin.patch(`/org/members/${member.id}`, { title: 'Buyer' });
  assert.deepEqual(changed, { ...member, title: 'Buyer' });
});

test('a name cannot be made blank', async () => {
  await assert.rejects(admin.patch(`/org/members/${admin.id}`, { name: ' ' }), { status: 400 });
});

test('deactivation ends the session and closes the socket', async () => {
  const member = await company.addMember('Mina');
  const { closeCode } = await openTestSocket(server, member);
  await admin.patch(`/org/members/${member.id}`, { active: false });
  assert.equal(await closeCode, SESSION_ENDED_CLOSE_CODE);
  await assert.rejects(member.get('/me'), { status: 401 });
});

test('reactivation does not restore old sessions', async () => {
  const member = await company.addMember('Mina');
  await admin.patch(`/org/members/${member.id}`, { active: false });
  await admin.patch(`/org/members/${member.id}`, { active: true });
  await assert.rejects(member.get('/me'), { status: 401 });
});

test('a deactivated member keeps their name in the directory and heads no unit', async () => {
  const unit = await company.addUnit({ name: 'Sales' });
  const head = await company.addMember('Daniel', { unitId: unit.id, isHead: true });
  await admin.patch(`/org/members/${head.id}`, { active: false });
  const { units, members } = await admin.get('/org');
  assert.equal(members.find(({ id }) => id === head.id).name, 'Daniel');
  assert.equal(units.find(({ id }) => id === unit.id).headId, null);
});

test('deactivating the only outside-mail approver does not lift the requirement', async () => {
  const approver = await company.addMember('Grace');
  await admin.patch('/company', { externalMailApproverIds: [approver.id] });
  await admin.patch(`/org/members/${approver.id}`, { active: false });
  assert.deepEqual((await admin.get('/me')).company.externalMailApproverIds, [admin.id]);
});

for (const changes of [{ active: false }, { role: 'employee' }]) {
  test(`the last administrator is not removed by ${JSON.stringify(changes)}`, async () => {
    await assert.rejects(admin.patch(`/org/members/${admin.id}`, changes), {
      status: 409,
      code: 'last_administrator',
    });
  });
}

test('two administrators who demote each other at once leave one', async () => {
  const { admin: first, addMember } = await server.createCompany();
  const second = await addMember('Second', { role: 'admin' });
  await Promise.all([
    first.request('PATCH', `/org/members/${second.id}`, { role: 'employee' }),
    second.request('PATCH', `/org/members/${first.id}`, { role: 'employee' }),
  ]);
  const { members } = await first.get('/org');
  assert.equal(members.filter(({ role }) => role === 'admin').length, 1);
});

test('a member of another company is a 404', async () => {
  const other = await server.createCompany();
  await assert.rejects(other.admin.patch(`/org/members/${admin.id}`, { name: 'X' }), {
    status: 404,
  });
});
