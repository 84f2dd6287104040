import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listMailedCodes } from '../../support/passwordCodes.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);

/** In the `lines` given to `importLines`, "@work" stands for the company's domain. */
async function createImportingCompany() {
  const company = await server.createCompany();
  function importLines(lines, query = '') {
    const csv = ['User ID,Name,Email,Unit,Recovery email,Role', ...lines].join('\n');
    const content = csv.replaceAll('@work', `@${company.domain}`);
    return company.admin.uploadFile({ path: `/org/import${query}`, name: 'members.csv', content });
  }
  return { ...company, importLines };
}

const readState = async (admin) => [await admin.get('/org'), await admin.get('/company/audit-log')];

test('unit paths make each unit once, whatever their case', async () => {
  const { importLines } = await createImportingCompany();
  const { addedUnits } = await importLines([
    'a,Al,a@work,Sales / Seoul',
    'b,Bo,b@work,sales>SEOUL',
    'c,Cy,c@work,Lab / Seoul',
  ]);
  assert.deepEqual(addedUnits, ['Sales', 'Sales / Seoul', 'Lab', 'Lab / Seoul']);
});

test('an existing unit with a slash in its name is not split', async () => {
  const { importLines, addUnit } = await createImportingCompany();
  await addUnit({ name: 'UI/UX' });
  assert.deepEqual((await importLines(['a,Al,a@work,UI/UX'])).addedUnits, []);
});

test('importing a file twice changes nothing', async () => {
  const { admin, importLines } = await createImportingCompany();
  const lines = ['a,Al,a@work,Sales / Seoul,twice@home.example', 'b,Bo,b@work'];
  await importLines(lines, '?firstPasswords=true');
  await server.runDueJobs();
  const expectedState = await readState(admin);

  const { firstPasswords } = await importLines(lines, '?firstPasswords=true');
  await server.runDueJobs();
  assert.deepEqual(await readState(admin), expectedState);
  assert.deepEqual(firstPasswords, []);
  assert.equal((await listMailedCodes(server.relay, 'twice@home.example')).length, 1);
});

test('a preview writes nothing', async () => {
  const { admin, importLines } = await createImportingCompany();
  const expectedState = await readState(admin);
  await importLines(['a,Al,a@work,Sales'], '?preview=true');
  assert.deepEqual(await readState(admin), expectedState);
});

test('one bad row stops the whole import', async () => {
  const { admin, importLines } = await createImportingCompany();
  const expectedState = await readState(admin);
  await assert.rejects(importLines(['a,Al,a@work,Sales', 'b,Bo,b@other.example']), {
    status: 400,
    message: /Row 3, Email/,
  });
  assert.deepEqual(await readState(admin), expectedState);
});

test('a repeated user ID or address names the earlier row', async () => {
  const { importLines } = await createImportingCompany();
  const { errors } = await importLines(
    ['a,Al,a@work', 'A,Bo,b@work', 'c,Cy,A@work'],
    '?preview=true',
  );
  assert.deepEqual(
    errors.map(({ row, message }) => [row, message]),
    [
      [3, 'User ID: Row 2 has the same user ID'],
      [4, 'Email: Row 2 has the same address'],
    ],
  );
});

test('a user ID that lost its leading zeros does not add the member again', async () => {
  const { importLines } = await createImportingCompany();
  await importLines(['007,Al,a@work']);
  await assert.rejects(importLines(['7,Al,a@work']), { message: /Al \(user ID 007\)/ });
});

test('two members can swap addresses', async () => {
  const { importLines } = await createImportingCompany();
  await importLines(['a,Al,a@work', 'b,Bo,b@work']);
  assert.deepEqual((await importLines(['a,Al,b@work', 'b,Bo,a@work'])).changedUserIds, ['a', 'b']);
});

test('a blank cell keeps what the member has', async () => {
  const { admin, importLines } = await createImportingCompany();
  await importLines([`${admin.userId},Ada Lovelace,${admin.email},,,`]);
  const { member } = await admin.get('/me');
  assert.deepEqual([member.name, member.role], ['Ada Lovelace', 'admin']);
});

test('an import cannot demote the last administrator', async () => {
  const { admin, importLines } = await createImportingCompany();
  await assert.rejects(importLines([`${admin.userId},Ada,${admin.email},,,employee`]), {
    message: /last administrator/,
  });
});

test('a recovery address changed by an import signs the member out', async () => {
  const { addMember, importLines } = await createImportingCompany();
  const member = await addMember('Mina');
  await importLines([`${member.userId},Mina,${member.email},,new@home.example`]);
  await assert.rejects(member.get('/me'), { status: 401 });
});

test('3,000 members each get a different first password that signs them in', async () => {
  const { code, importLines } = await createImportingCompany();
  const lines = Array.from(
    { length: 3000 },
    (_, index) => `u${index},U,u${index}@work,Team ${index % 100}`,
  );
  const { firstPasswords } = await importLines(lines, '?firstPasswords=true');
  assert.equal(new Set(firstPasswords.map(({ password }) => password)).size, 3000);
  const { member } = await server.anonymous.post('/auth/sign-in', {
    companyCode: code,
    ...firstPasswords.at(-1),
  });
  assert.equal(member.mustChangePassword, true);
});
