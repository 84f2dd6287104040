import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE_MS } from '@intray/rules/limits.js';
import { listNotificationTexts } from '../../support/notifications.js';
import { createSalesTeam, MONDAY, reviseReport, TUESDAY } from '../../support/salesTeam.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);

test('a report is filed before the deadline and late after it', async () => {
  const { mina, tom, fileDaily, getStatus, setLocalTime } = await createSalesTeam(server);
  await fileDaily(mina);
  await setLocalTime(MONDAY, '18:01');
  await fileDaily(tom);
  assert.deepEqual([await getStatus(mina), await getStatus(tom)], ['filed', 'late']);
});

test('an edit after the deadline does not make a report late', async () => {
  const { mina, fileDaily, getStatus, setLocalTime } = await createSalesTeam(server);
  const report = await fileDaily(mina);
  await setLocalTime(MONDAY, '20:00');
  await reviseReport(mina, report);
  assert.equal(await getStatus(mina), 'filed');
});

test('a withdrawn report is missing again', async () => {
  const { mina, fileDaily, getStatus } = await createSalesTeam(server);
  await mina.post(`/reports/${(await fileDaily(mina)).id}/withdraw`);
  assert.equal(await getStatus(mina), 'missing');
});

test('a member owes nothing on their away dates', async () => {
  const { mina, getStatus, setLocalTime } = await createSalesTeam(server);
  await mina.post('/away-dates', { from: MONDAY, to: MONDAY });
  await setLocalTime(TUESDAY, '09:00');
  assert.deepEqual([await getStatus(mina), await getStatus(mina, TUESDAY)], ['away', 'missing']);
});

test('nobody is missing on a holiday, before the duty began, or tomorrow', async () => {
  const { admin, mina, getStatus } = await createSalesTeam(server);
  await admin.patch('/company', { holidays: [MONDAY] });
  for (const date of ['2030-03-01', MONDAY, TUESDAY]) {
    assert.equal(await getStatus(mina, date), 'notDue', date);
  }
});

test('nobody is missing before they joined the company', async () => {
  const { company, sales, getStatus, setLocalTime } = await createSalesTeam(server);
  await setLocalTime(TUESDAY, '09:00');
  assert.equal(await getStatus(await company.addMember('New', { unitId: sales.id })), 'notDue');
});

test('nobody is missing before they moved into the unit', async () => {
  const { company, sales, getStatus, setLocalTime } = await createSalesTeam(server);
  const member = await company.addMember('Moved');
  await setLocalTime(TUESDAY, '09:00');
  await company.admin.patch(`/org/members/${member.id}`, { unitId: sales.id });
  assert.equal(await getStatus(member), 'notDue');
});

test('widening a duty after its deadline makes nobody missing that day', async () => {
  const { form, busan, mina, changeForm, getStatus, setLocalTime } = await createSalesTeam(server);
  await changeForm({ duty: { ...form.duty, unitIds: [busan.id] } });
  await setLocalTime(MONDAY, '19:00');
  await changeForm({ duty: form.duty });
  await setLocalTime(TUESDAY, '09:00');
  assert.deepEqual([await getStatus(mina), await getStatus(mina, TUESDAY)], ['notDue', 'missing']);
});

test('the deadline holds its local time across a clock change', async () => {
  const { mina, setLocalTime } = await createSalesTeam(server, 'America/New_York');
  const getDueAt = async () => (await mina.get('/reports/overview')).duties[0].dueAt;
  assert.equal(await getDueAt(), '2030-03-04T23:00:00.000Z');
  await setLocalTime('2030-03-11', '09:00');
  assert.equal(await getDueAt(), '2030-03-11T22:00:00.000Z');
});

test('only who has not filed is reminded before the deadline, once', async () => {
  const { mina, tom, fileDaily, setLocalTime } = await createSalesTeam(server);
  await fileDaily(mina);
  await server.runDueJobs();
  assert.deepEqual(await listNotificationTexts(tom), []);
  await setLocalTime(MONDAY, '17:00');
  await server.advanceTime(MINUTE_MS);
  await server.advanceTime(MINUTE_MS);
  assert.deepEqual(await listNotificationTexts(mina), []);
  assert.deepEqual(await listNotificationTexts(tom), [
    "Today's report is due by 18:00: Daily sales",
  ]);
});

test('a head reminds the missing once a day', async () => {
  const { head, mina, tom, fileDaily } = await createSalesTeam(server);
  await fileDaily(mina);
  assert.deepEqual(await head.post('/reports/team-day/remind'), { remindedIds: [tom.id] });
  await assert.rejects(head.post('/reports/team-day/remind'), { code: 'already_reminded' });
});

test('a head who is no recipient sees that a report was filed, and nothing of it', async () => {
  const { head, mina, tom, fileDaily } = await createSalesTeam(server);
  await fileDaily(mina, { title: 'Private', body: 'Private', internalRecipientIds: [tom.id] });
  const teamDay = await head.get('/reports/team-day');
  assert.equal(teamDay.counts.filed, 1);
  assert.doesNotMatch(JSON.stringify(teamDay), /Private/);
});

test("a sub-unit's head does not see the unit above", async () => {
  const { company, sales, busan, tom } = await createSalesTeam(server);
  const busanHead = await company.addMember('Junho', { unitId: busan.id, isHead: true });
  const { members } = await busanHead.get(`/reports/team-day?unitId=${sales.id}`);
  assert.deepEqual(
    members.map(({ memberId }) => memberId),
    [tom.id],
  );
});

test('only a head has a team day', async () => {
  const { admin, mina } = await createSalesTeam(server);
  await assert.rejects(admin.get('/reports/team-day'), { status: 403 });
  await assert.rejects(mina.post('/reports/team-day/remind'), { status: 403 });
});

test('the usual reader is at first the nearest head', async () => {
  const { head, tom } = await createSalesTeam(server);
  assert.deepEqual((await tom.get('/reports/overview')).usualReaderIds, [head.id]);
});

test('the usual readers follow the last daily, without those added afterwards', async () => {
  const { mina, tom, outsider, fileDaily } = await createSalesTeam(server);
  const { id } = await fileDaily(mina, { internalRecipientIds: [tom.id] });
  await mina.post(`/reports/${id}/recipients`, { internalRecipientIds: [outsider.id] });
  assert.deepEqual((await mina.get('/reports/overview')).usualReaderIds, [tom.id]);
});
