import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { openTestSocket } from '../../support/testSocket.js';
import { ACCESS_TABLE, listOperations } from './accessTable.js';
import { COMPANY_MARKER, PRIVATE_MARKER } from './policies.js';
import { prepareRow, sendRequest, startAccessServer } from './requests.js';

const COMPANY_EVENT_TYPES = ['approvalTemplate.changed', 'org.changed', 'reportForm.changed'];

const server = await startAccessServer();
const company = await server.createCompany();
const otherCompany = await server.createCompany({ password: company.admin.password });
const operations = listOperations(server);
after(server.close);

// They make no request while the rows run, so whatever reaches them has leaked.
const observers = await Promise.all(
  [
    ["another company's administrator", otherCompany.admin],
    ["the company's administrator", company.admin],
    ['a colleague', await company.addMember('Observer')],
  ].map(async ([name, member]) => ({ name, member, ...(await openTestSocket(server, member)) })),
);

test('every route and socket event has a row', () => {
  const coveredOperations = new Set(ACCESS_TABLE.map((row) => row.operation));
  assert.deepEqual([...coveredOperations].sort(), [...operations.keys()].sort());
});

for (const row of ACCESS_TABLE) {
  test(row.title, async () => {
    const { fixture, request, forgeRequest } = await prepareRow(server, company, row);
    const actor = fixture[row.actor];
    const { deactivated: deactivatedStatus, ...statuses } = row.statuses;
    const callers = await createCallers(fixture);

    for (const [name, status] of Object.entries(statuses)) {
      await assertResponse(name, callers[name], forgeRequest(), status);
    }

    const control = await sendRequest(server, actor, request);
    const message = `authorized member: ${control.text}`;
    assert.equal(control.status, 200, message);
    assert.ok(control.text.includes(request.expectedText ?? ''), message);

    await company.deactivateMember(actor);
    const formerMember = { ...actor, connection: null };
    await assertResponse('deactivated', formerMember, forgeRequest(), deactivatedStatus);
  });
}

for (const row of ACCESS_TABLE.filter(acceptsRecordId)) {
  test(`${row.title}, with the id of someone else's record`, async () => {
    const { fixture, request } = await prepareRow(server, company, row);
    const colleague = await company.addMember('Colleague');
    const { id } = await colleague.post('/projects', { name: PRIVATE_MARKER });
    const body = { ...request.body, id };
    await assertResponse(row.actor, fixture[row.actor], { ...request, body }, 404);
  });
}

for (const { name, member, frames, waitForEvent } of observers) {
  test(`after all rows, ${name} has no count on Home`, async () => {
    assert.deepEqual(Object.values(await member.get('/home')).filter(Boolean), []);
  });

  test(`after all rows, ${name} finds nothing by search`, async () => {
    assert.deepEqual((await member.get(`/search?q=${PRIVATE_MARKER}`)).items, []);
  });

  test(`after all rows, ${name} has received only company-wide events`, async () => {
    // Frames leave in commit order, so every earlier one precedes this one.
    await member.put('/mail/signature', { signature: '' });
    await waitForEvent('mail.changed');
    const privateFrames = frames.filter(({ type }) => !COMPANY_EVENT_TYPES.includes(type));
    assert.deepEqual(privateFrames, [{ type: 'mail.changed', data: {} }]);
  });
}

function acceptsRecordId({ title, operation }) {
  const isCreation = /^(POST|EVENT) /.test(operation) && title === operation;
  return isCreation && Boolean(operations.get(operation)?.body?.fields.id);
}

async function createCallers({ admin }) {
  return {
    anonymous: server.anonymous,
    otherAdmin: await otherCompany.addMember('Other', { role: 'admin' }),
    admin,
    colleague: await company.addMember('Colleague'),
  };
}

async function assertResponse(callerName, caller, request, expectedStatus) {
  const { status, text } = await sendRequest(server, caller, request);
  const message = `${callerName} got status ${status}: ${text}`;
  assert.equal(status, expectedStatus, message);

  const secrets = new Set([PRIVATE_MARKER, COMPANY_MARKER, request.expectedText].filter(Boolean));
  if (['admin', 'colleague'].includes(callerName)) secrets.delete(COMPANY_MARKER);
  for (const secret of secrets) assert.ok(!text.includes(secret), message);
}
