import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE_MS } from '@intray/rules/limits.js';
import sql from 'sql-template-tag';
import { createRandomName, startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const company = await server.createCompany();
after(server.close);

async function failSignIn(login, attemptCount) {
  const responses = [];
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    const { status, body } = await server.requestSignIn({
      ...login,
      password: createRandomName('wrong'),
    });
    responses.push({ status, body });
  }
  return responses;
}

const getStatuses = (responses) => responses.map((response) => response.status);

test('correct credentials in any letter case return the member', async () => {
  const member = await company.addMember('Mina');
  const { body } = await server.requestSignIn({
    ...member,
    userId: ` ${member.userId.toUpperCase()}`,
  });
  assert.equal(body.member.id, member.id);
  assert.equal(body.member.passwordHash, undefined);
});

test('the database does not hold the session token', async () => {
  const { body } = await server.requestSignIn(await company.addMember('Mina'));
  const sessions = await server.context.db.queryRows(sql`SELECT * FROM sessions`);
  assert.equal(JSON.stringify(sessions).includes(body.token), false);
});

test('the fifth failure in 10 minutes locks the account', async () => {
  const responses = await failSignIn(await company.addMember('Mina'), 5);
  assert.deepEqual(getStatuses(responses), [401, 401, 401, 401, 423]);
  assert.equal(responses[0].body.message, 'Invalid credentials');
});

test('a lock refuses the correct password for 15 minutes', async () => {
  const member = await company.addMember('Mina');
  await failSignIn(member, 5);
  await server.advanceTime(14 * MINUTE_MS);
  assert.equal((await server.requestSignIn(member)).status, 423);
  await server.advanceTime(MINUTE_MS);
  assert.equal((await server.requestSignIn(member)).status, 200);
});

test('failures older than 10 minutes do not count', async () => {
  const member = await company.addMember('Mina');
  await failSignIn(member, 4);
  await server.advanceTime(10 * MINUTE_MS);
  assert.deepEqual(getStatuses(await failSignIn(member, 1)), [401]);
});

test('an unknown user or company answers like a known one', async () => {
  const member = await company.addMember('Mina');
  const expected = await failSignIn(member, 6);
  assert.deepEqual(await failSignIn({ ...member, userId: 'nobody' }, 6), expected);
  assert.deepEqual(await failSignIn({ ...member, companyCode: 'nowhere' }, 6), expected);
});

test('parallel guesses cannot bypass the lockout', async () => {
  const member = await company.addMember('Mina');
  const responses = await Promise.all(Array.from({ length: 30 }, () => failSignIn(member, 1)));
  assert.equal(getStatuses(responses.flat()).filter((status) => status === 401).length, 4);
});
