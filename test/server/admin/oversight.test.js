import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LOCKOUT_FAILURE_COUNT } from '@intray/rules/limits.js';
import { adminFeature } from '../../../server/src/features/admin/index.js';
import { createRandomName, startTestServer } from '../../support/testServer.js';
import { openTestSocket } from '../../support/testSocket.js';

const server = await startTestServer({
  relayHandlers: {
    onRcptTo: ({ address }, session, done) =>
      done(address.startsWith('unknown') ? new Error('No such mailbox') : null),
  },
});
const company = await server.createCompany();
const { admin } = company;
after(server.close);

const getLastAuditText = async () => (await admin.get('/company/audit-log')).items[0].text;

test('every Admin route refuses an employee', async () => {
  const employee = await company.addMember('Mina');
  for (const { method, url } of adminFeature.routes) {
    const { status } = await employee.request(method, url.replace(':id', employee.id));
    assert.equal(status, 403, `${method} ${url}`);
  }
});

const RESETS = [
  {
    changes: { password: createRandomName('first') },
    auditText: 'Issued a first password to Mina',
  },
  {
    changes: { recoveryEmail: 'ada@home.example' },
    auditText: 'Changed the recovery address of Mina',
  },
];

for (const { changes, auditText } of RESETS) {
  test(`a reset of ${Object.keys(changes)} is logged, signs the member out and is shown to them`, async () => {
    const member = await company.addMember('Mina');
    await admin.patch(`/org/members/${member.id}`, changes);
    assert.equal(await getLastAuditText(), auditText);
    await assert.rejects(member.get('/me'), { status: 401 });
    const { body } = await server.requestSignIn({ ...member, ...changes });
    assert.equal(body.member.credentialResets[0].actorName, 'Ada Admin');
  });
}

test('an administrator lifts a sign-in lock', async () => {
  const member = await company.addMember('Mina');
  for (let count = 0; count < LOCKOUT_FAILURE_COUNT; count += 1) {
    await server.requestSignIn({ ...member, password: createRandomName('wrong') });
  }
  assert.ok((await admin.get(`/org/members/${member.id}`)).lockedUntil);
  await admin.post(`/org/members/${member.id}/unlock`);
  assert.equal((await server.requestSignIn(member)).status, 200);
});

test("the audit log holds no other company's entries", async () => {
  await admin.patch('/company', { name: createRandomName('Company ') });
  const other = await server.createCompany();
  assert.deepEqual((await other.admin.get('/company/audit-log')).items, []);
});

test('a settings change reaches the sockets of other members', async () => {
  const member = await company.addMember('Mina');
  const { waitForEvent } = await openTestSocket(server, member);
  await admin.patch('/company', { holidays: ['2030-12-25', '2030-01-01'] });
  await waitForEvent('org.changed');
  assert.deepEqual((await member.get('/me')).company.holidays, ['2030-01-01', '2030-12-25']);
});

test('removing the outside-mail approvers is logged', async () => {
  await admin.patch('/company', { externalMailApproverIds: [admin.id] });
  await admin.patch('/company', { externalMailApproverIds: [] });
  assert.equal(await getLastAuditText(), 'Let outside mail go without approval');
});

for (const changes of [
  { workingDays: [] },
  { timeZone: 'Mars/Base' },
  { holidays: ['2030-02-30'] },
  { name: '' },
]) {
  test(`the setting ${JSON.stringify(changes)} is refused`, async () => {
    await assert.rejects(admin.patch('/company', changes), { status: 400 });
  });
}

test('a test mail goes through the relay', async () => {
  const { accepted } = await admin.post('/company/test-mail', { to: 'ada@home.example' });
  assert.equal(accepted, true);
  assert.deepEqual(server.relay.messages.at(-1).to, ['ada@home.example']);
});

test("a refused test mail reports the relay's response", async () => {
  assert.deepEqual(await admin.post('/company/test-mail', { to: 'unknown@home.example' }), {
    accepted: false,
    reason: '550 No such mailbox',
  });
});
