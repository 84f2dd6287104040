import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  MAX_CODE_REQUESTS_PER_HOUR,
  RESET_CODE_LIFETIME_MS,
} from '@intray/rules/accounts/limits.js';
import { DAY_MS, HOUR_MS, LOCKOUT_FAILURE_COUNT, MINUTE_MS } from '@intray/rules/limits.js';
import sql from 'sql-template-tag';
import { listMailedCodes } from '../../support/passwordCodes.js';
import { createRandomName, startTestServer } from '../../support/testServer.js';

const refusalCodesByAddress = new Map();
const server = await startTestServer({
  relayHandlers: {
    onRcptTo({ address }, session, done) {
      const responseCode = refusalCodesByAddress.get(address);
      done(responseCode && Object.assign(new Error('Refused'), { responseCode }));
    },
  },
});
const company = await server.createCompany();
const { admin } = company;
after(server.close);

const newPassword = createRandomName('new-');
const toLogin = ({ userId }) => ({ companyCode: company.code, userId });
const requestCode = (member) => server.anonymous.request('POST', '/auth/code', toLogin(member));
const redeemCode = (member, code) =>
  server.anonymous.request('POST', '/auth/code/redeem', { ...toLogin(member), code, newPassword });

function inviteMember(fields) {
  const userId = createRandomName('user');
  const addresses = {
    email: `${userId}@${company.domain}`,
    recoveryEmail: `${userId}@home.example`,
  };
  return admin.post('/org/members', { userId, name: 'Mina', ...addresses, ...fields });
}

async function addMemberWithRecoveryEmail() {
  const member = await company.addMember('Mina');
  const recoveryEmail = `${member.userId}@home.example`;
  await member.put('/me/recovery-email', { recoveryEmail, currentPassword: member.password });
  return { ...member, recoveryEmail };
}

async function receiveCode(member) {
  await server.runDueJobs();
  return (await listMailedCodes(server.relay, member.recoveryEmail)).at(-1);
}

async function repeatRequest(count, sendRequest) {
  const responses = [];
  for (let index = 0; index < count; index += 1) responses.push(await sendRequest());
  return responses.map(({ status, body }) => ({ status, body }));
}

test('a new member sets a password with the mailed code, days later', async () => {
  const member = await inviteMember();
  const code = await receiveCode(member);
  await server.advanceTime(6 * DAY_MS);
  await redeemCode(member, code);
  const session = await server.anonymous.post('/auth/sign-in', {
    ...toLogin(member),
    password: newPassword,
  });
  assert.equal(session.member.mustChangePassword, false);
});

test('a new member with a first password is mailed nothing', async () => {
  assert.equal(await receiveCode(await inviteMember({ password: newPassword })), undefined);
});

test('a code may be typed in upper case with spaces', async () => {
  const member = await inviteMember();
  const typedCode = (await receiveCode(member)).toUpperCase().replaceAll('-', ' ');
  assert.equal((await redeemCode(member, typedCode)).status, 200);
});

test('a code used twice at once works once', async () => {
  const member = await inviteMember();
  const code = await receiveCode(member);
  const responses = await Promise.all([redeemCode(member, code), redeemCode(member, code)]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 400]);
});

test('a reset code expires', async () => {
  const member = await addMemberWithRecoveryEmail();
  await requestCode(member);
  const code = await receiveCode(member);
  await server.advanceTime(RESET_CODE_LIFETIME_MS);
  assert.match((await redeemCode(member, code)).body.message, /expired/);
});

test('a reset signs the member out everywhere', async () => {
  const member = await addMemberWithRecoveryEmail();
  await requestCode(member);
  await redeemCode(member, await receiveCode(member));
  await assert.rejects(member.get('/me'), { status: 401 });
});

test('code requests are limited alike for known and unknown logins', async () => {
  const member = await addMemberWithRecoveryEmail();
  const count = MAX_CODE_REQUESTS_PER_HOUR + 1;
  const responses = await repeatRequest(count, () => requestCode(member));
  assert.equal(responses.at(-1).status, 429);
  assert.deepEqual(await repeatRequest(count, () => requestCode({ userId: 'nobody' })), responses);
});

test('the request limit ends after an hour', async () => {
  const member = await addMemberWithRecoveryEmail();
  await repeatRequest(MAX_CODE_REQUESTS_PER_HOUR + 1, () => requestCode(member));
  await server.setTime(server.getTimeAfter(HOUR_MS));
  assert.equal((await requestCode(member)).status, 200);
});

test('code guesses lock alike for known and unknown logins', async () => {
  const member = await inviteMember();
  await receiveCode(member);
  const guessCodes = (login) =>
    repeatRequest(LOCKOUT_FAILURE_COUNT, () => redeemCode(login, 'guess'));
  const responses = await guessCodes(member);
  assert.equal(responses.at(-1).status, 423);
  assert.deepEqual(await guessCodes({ userId: 'nobody' }), responses);
});

for (const changes of [
  { recoveryEmail: 'other@home.example' },
  { password: newPassword },
  { active: false },
]) {
  test(`a change of ${Object.keys(changes)} revokes the mailed code`, async () => {
    const member = await inviteMember();
    const code = await receiveCode(member);
    await admin.patch(`/org/members/${member.id}`, changes);
    assert.match((await redeemCode(member, code)).body.message, /wrong, used or expired/);
  });
}

test('a code mail is sent after a relay outage', async () => {
  const member = await inviteMember();
  refusalCodesByAddress.set(member.recoveryEmail, 451);
  assert.equal(await receiveCode(member), undefined);
  refusalCodesByAddress.delete(member.recoveryEmail);
  await server.advanceTime(MINUTE_MS);
  assert.equal((await redeemCode(member, await receiveCode(member))).status, 200);
});

test('an administrator sees that the relay refused the recovery address', async () => {
  const member = await inviteMember();
  refusalCodesByAddress.set(member.recoveryEmail, 550);
  await server.runDueJobs();
  assert.equal((await admin.get(`/org/members/${member.id}`)).codeMailState, 'failed');
});

test('a code is in neither the database nor the log', async () => {
  const code = await receiveCode(await inviteMember());
  const rows = await server.context.db.queryRows(sql`SELECT * FROM password_codes`);
  assert.doesNotMatch(JSON.stringify([rows, server.logLines]), new RegExp(code));
});
