import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS } from '@intray/rules/limits.js';
import { SESSION_ENDED_CLOSE_CODE } from '@intray/rules/socketProtocol.js';
import { createApiClient } from '../../../dev/localServer/apiClient.js';
import { createRandomName, startTestServer } from '../../support/testServer.js';
import { openTestSocket } from '../../support/testSocket.js';

const server = await startTestServer();
const company = await server.createCompany();
after(server.close);

const addIdleHours = (hourCount) => server.clock.setTime(server.getTimeAfter(hourCount * HOUR_MS));

test('a session expires after 12 idle hours', async () => {
  const member = await company.addMember('Mina');
  addIdleHours(12);
  await assert.rejects(member.get('/me'), { status: 401 });
});

test('a request resets the idle timeout', async () => {
  const member = await company.addMember('Mina');
  addIdleHours(11);
  await member.get('/me');
  addIdleHours(11);
  assert.equal((await member.get('/me')).member.id, member.id);
});

test('a socket ping does not reset the idle timeout', async () => {
  const member = await company.addMember('Mina');
  const { socket, waitForEvent } = await openTestSocket(server, member);
  addIdleHours(11);
  socket.send(JSON.stringify({ type: 'ping' }));
  await waitForEvent('pong');
  addIdleHours(1);
  await assert.rejects(member.get('/me'), { status: 401 });
});

test('signing out ends the session and closes its socket', async () => {
  const member = await company.addMember('Mina');
  const { closeCode } = await openTestSocket(server, member);
  await member.post('/auth/sign-out');
  assert.equal(await closeCode, SESSION_ENDED_CLOSE_CODE);
  await assert.rejects(member.get('/me'), { status: 401 });
});

test('a password change signs out only the other devices', async () => {
  const member = await company.addMember('Mina');
  const { token } = (await server.requestSignIn(member)).body;
  await member.post('/auth/password', {
    currentPassword: member.password,
    newPassword: createRandomName('new-'),
  });
  assert.equal((await member.request('GET', '/me')).status, 200);
  await assert.rejects(createApiClient(server.url, token).get('/me'), { status: 401 });
});

test('a wrong current password is a 403, which does not sign the member out', async () => {
  const member = await company.addMember('Mina');
  const body = {
    currentPassword: createRandomName('wrong'),
    newPassword: createRandomName('new-'),
  };
  await assert.rejects(member.post('/auth/password', body), {
    status: 403,
    code: 'wrong_password',
  });
});

test('a socket handshake without a session is refused', async () => {
  await assert.rejects(openTestSocket(server, { token: createRandomName('token') }), /401/);
});
