import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { buildRawMessage, createInbox } from '../../support/incomingMail.js';
import { createRandomName, startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const company = await server.createCompany();
const otherCompany = await server.createCompany();
const { admin } = company;
after(server.close);

const createAddress = (fields) =>
  admin.post('/shared-addresses', {
    address: `${createRandomName('sales')}@${company.domain}`,
    memberIds: [admin.id],
    ...fields,
  });

async function createSharedInboxes() {
  const inboxes = [await createInbox(server, company), await createInbox(server, company)];
  const shared = await createAddress({ memberIds: inboxes.map(({ member }) => member.id) });
  return {
    ...shared,
    sendMessage: () => inboxes[0].sendRaw(buildRawMessage('Hello'), { to: shared.address }),
    countMail: () => Promise.all(inboxes.map((inbox) => inbox.countMail())),
  };
}

test('outside mail to a shared address reaches each of its members', async () => {
  const { sendMessage, countMail } = await createSharedInboxes();
  await sendMessage();
  assert.deepEqual(await countMail(), [1, 1]);
});

test('a colleague can write to a shared address', async () => {
  const { address, countMail } = await createSharedInboxes();
  await admin.post('/mail', { to: [address], subject: 'Lead', body: 'Call them' });
  assert.deepEqual(await countMail(), [1, 1]);
});

test('a member who is taken off an address gets no more of its mail', async () => {
  const { id, address, memberIds, sendMessage, countMail } = await createSharedInboxes();
  await admin.put(`/shared-addresses/${id}`, { address, memberIds: [memberIds[1]] });
  await sendMessage();
  assert.deepEqual(await countMail(), [0, 1]);
});

test('a deleted address refuses mail', async () => {
  const { id, sendMessage } = await createSharedInboxes();
  await admin.delete(`/shared-addresses/${id}`);
  await assert.rejects(sendMessage(), { responseCode: 550 });
});

test('an address whose members are all deactivated refuses mail', async () => {
  const { memberIds, sendMessage } = await createSharedInboxes();
  for (const id of memberIds) await admin.patch(`/org/members/${id}`, { active: false });
  await assert.rejects(sendMessage(), { responseCode: 550 });
});

test('the address of a member who has left can go to their successor', async () => {
  const predecessor = await createInbox(server, company);
  const successor = await createInbox(server, company);
  await company.deactivateMember(predecessor.member);
  await createAddress({ address: predecessor.member.email, memberIds: [successor.member.id] });
  await predecessor.sendRaw(buildRawMessage('Hello'));
  assert.equal(await successor.countMail(), 1);
});

test('a repeated request creates one address', async () => {
  const fields = { id: randomUUID(), address: `help@${company.domain}` };
  assert.deepEqual(await createAddress(fields), await createAddress(fields));
});

const INVALID_FIELDS = {
  'a member’s address': { address: admin.email },
  'a +tag of a member’s address': { address: admin.email.replace('@', '+bank@') },
  'another company’s domain': { address: `sales@${otherCompany.domain}` },
  'another company’s member': { memberIds: [otherCompany.admin.id] },
  'an empty list of members': { memberIds: [] },
  'an address that is not text': { address: { local: 'sales' } },
};

for (const [name, fields] of Object.entries(INVALID_FIELDS)) {
  test(`${name} is refused beside its field`, async () => {
    const error = await createAddress(fields).catch((refusal) => refusal);
    assert.deepEqual([error.status, Object.keys(error.fields)], [400, Object.keys(fields)]);
  });
}

test('an employee cannot list shared addresses', async () => {
  const employee = await company.addMember('Tom');
  await assert.rejects(employee.get('/shared-addresses'), { status: 403 });
});

test('another company’s administrator cannot delete an address', async () => {
  const { id } = await createAddress();
  await assert.rejects(otherCompany.admin.delete(`/shared-addresses/${id}`), { status: 404 });
});
