import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createRandomName, startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const company = await server.createCompany();
const { admin } = company;
after(server.close);

async function addMemberWithGroup(memberIds) {
  const owner = await company.addMember('Mina');
  return { owner, group: await owner.post('/org/groups', { name: 'Lunch', memberIds }) };
}

test('a repeated request creates one group', async () => {
  const owner = await company.addMember('Mina');
  const input = { id: randomUUID(), name: 'Lunch', memberIds: [admin.id] };
  await owner.post('/org/groups', input);
  await owner.post('/org/groups', input);
  assert.deepEqual((await owner.get('/org')).groups, [{ ...input, ownerId: owner.id }]);
});

test("a member's group is hidden even from an administrator", async () => {
  const { group } = await addMemberWithGroup([admin.id]);
  assert.deepEqual((await admin.get('/org')).groups, []);
  await assert.rejects(admin.delete(`/org/groups/${group.id}`), { status: 404 });
});

test('a group with a deactivated member can be renamed', async () => {
  const colleague = await company.addMember('Tom');
  const { owner, group } = await addMemberWithGroup([colleague.id]);
  await company.deactivateMember(colleague);
  const renamed = await owner.patch(`/org/groups/${group.id}`, { name: 'Dinner' });
  assert.deepEqual(renamed, { ...group, name: 'Dinner' });
});

test('a member of another company cannot be added to a group', async () => {
  const other = await server.createCompany();
  await assert.rejects(addMemberWithGroup([other.admin.id]), { status: 400 });
});

test('the directory holds no recovery address', async () => {
  const member = await company.addMember('Mina');
  await admin.patch(`/org/members/${admin.id}`, { recoveryEmail: 'ada@home.example' });
  assert.doesNotMatch(JSON.stringify(await member.get('/org')), /home\.example/);
});

test('a member cannot change their own role', async () => {
  const employee = await company.addMember('Mina');
  const { member } = await employee.patch('/me', { phone: '010-1', role: 'admin' });
  assert.deepEqual([member.phone, member.role], ['010-1', 'employee']);
});

test('changing the recovery address needs the current password', async () => {
  const input = { recoveryEmail: 'thief@home.example', currentPassword: createRandomName('wrong') };
  await assert.rejects(admin.put('/me/recovery-email', input), { code: 'wrong_password' });
});

test('a muted module creates no notification', async () => {
  const [muted, unmuted] = [await company.addMember('Mina'), await company.addMember('Tom')];
  await muted.patch('/me', { mutedModules: ['project'] });
  await admin.post('/projects', { name: 'Launch', memberIds: [muted.id, unmuted.id] });
  assert.equal((await unmuted.get('/notifications')).items.length, 1);
  assert.equal((await muted.get('/notifications')).items.length, 0);
});
