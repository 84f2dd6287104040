import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { listNotificationTexts } from '../../support/notifications.js';
import { startTestServer } from '../../support/testServer.js';
import { openTestSocket } from '../../support/testSocket.js';
import { createProjectFixture } from './projectFixture.js';

const server = await startTestServer();
const company = await server.createCompany();
after(server.close);

test('a repeated create request makes one project', async () => {
  const member = await company.addMember('Daniel');
  const input = { id: randomUUID(), name: 'Expo' };
  await Promise.all([member.post('/projects', input), member.post('/projects', input)]);
  assert.equal((await member.get('/projects')).items.length, 1);
});

test('a member of another company cannot be added', async () => {
  const { creator, path } = await createProjectFixture(company);
  const { admin } = await server.createCompany();
  await assert.rejects(creator.post(`${path}/members`, { memberIds: [admin.id] }), { status: 400 });
});

test('an administrator outside the project gets 404 on each of its routes', async () => {
  const { creator, path, addTask } = await createProjectFixture(company);
  const task = await addTask();
  const requests = [
    ['GET', path],
    ['GET', `${path}/activity`],
    ['PATCH', path, { name: 'Renamed' }],
    ['POST', `${path}/members`, { memberIds: [company.admin.id] }],
    ['DELETE', `${path}/members/${creator.id}`],
    ['POST', `${path}/comments`, { text: 'Hello' }],
    ['POST', `${path}/tasks`, { title: 'Task' }],
    ['PATCH', task.path, { status: 'done' }],
    ['DELETE', task.path],
  ];
  for (const request of requests) {
    assert.equal((await company.admin.request(...request)).status, 404, request.join(' '));
  }
});

test('an added member is notified', async () => {
  const { colleague } = await createProjectFixture(company);
  assert.deepEqual(await listNotificationTexts(colleague), ['Daniel added you to Spring expo']);
});

test('a member who is not the creator cannot remove others', async () => {
  const { creator, colleague, path } = await createProjectFixture(company);
  await assert.rejects(colleague.delete(`${path}/members/${creator.id}`), { status: 403 });
});

test('any member can remove others once the creator has left', async () => {
  const { creator, colleague, path } = await createProjectFixture(company);
  await creator.post(`${path}/members`, { memberIds: [company.admin.id] });
  await creator.delete(`${path}/members/${creator.id}`);
  await colleague.delete(`${path}/members/${company.admin.id}`);
  assert.deepEqual((await colleague.get(path)).memberIds, [colleague.id]);
});

test('the last member can leave a project that has tasks', async () => {
  const { creator, colleague, path, addTask } = await createProjectFixture(company);
  await addTask();
  await creator.delete(`${path}/members/${colleague.id}`);
  await creator.delete(`${path}/members/${creator.id}`);
  assert.deepEqual((await creator.get('/projects')).items, []);
});

test('removing a member unassigns their open tasks and keeps their done ones', async () => {
  const { creator, colleague, path, addTask } = await createProjectFixture(company);
  await addTask({ assigneeId: colleague.id, status: 'doing', dueDate: '2030-01-01' });
  await addTask({ assigneeId: colleague.id, status: 'done', dueDate: '2030-01-02' });
  await creator.delete(`${path}/members/${colleague.id}`);
  const assigneeIds = (await creator.get(path)).tasks.map((task) => task.assigneeId);
  assert.deepEqual(assigneeIds, [null, colleague.id]);
});

test('a reopened task does not wait on an assignee who has left', async () => {
  const { creator, colleague, path, addTask } = await createProjectFixture(company);
  const task = await addTask({ assigneeId: colleague.id, status: 'done' });
  await colleague.delete(`${path}/members/${colleague.id}`);
  assert.equal((await creator.patch(task.path, { status: 'todo' })).assigneeId, null);
});

test('the project is told of the tasks that a deactivated member leaves', async () => {
  const { creator, colleague, addTask } = await createProjectFixture(company);
  await addTask({ assigneeId: colleague.id });
  await company.deactivateMember(colleague);
  assert.deepEqual(await listNotificationTexts(creator), [
    'Mina left 1 open task without an assignee in Spring expo',
  ]);
});

test('an assignment that races a deactivation leaves the task unassigned', async () => {
  const { creator, colleague, path, addTask } = await createProjectFixture(company);
  const task = await addTask();
  await Promise.all([
    creator.request('PATCH', task.path, { assigneeId: colleague.id }),
    company.deactivateMember(colleague),
  ]);
  assert.equal((await creator.get(path)).tasks[0].assigneeId, null);
});

test('the app of a removed member is told to refresh', async () => {
  const { creator, colleague, project, path } = await createProjectFixture(company);
  const { waitForEvent } = await openTestSocket(server, colleague);
  await creator.delete(`${path}/members/${colleague.id}`);
  assert.deepEqual(await waitForEvent('project.changed'), { id: project.id });
});

test('search finds the project, its tasks and its comments', async () => {
  const { creator, colleague, project, path, addTask } = await createProjectFixture(company);
  await addTask({ title: 'Book the expo hall' });
  await creator.post(`${path}/comments`, { text: 'The expo opens at nine' });
  const sourceIds = (await colleague.get('/search?q=expo')).items.map((item) => item.sourceId);
  assert.deepEqual(sourceIds, [project.id, project.id, project.id]);
});

test('a removed member no longer finds the project in search', async () => {
  const { creator, colleague, path } = await createProjectFixture(company);
  await creator.delete(`${path}/members/${colleague.id}`);
  assert.deepEqual((await colleague.get('/search?q=expo')).items, []);
});

test('a mention reaches members of the project only', async () => {
  const { creator, colleague, path } = await createProjectFixture(company);
  await company.addMember('Oliver');
  const comment = await creator.post(`${path}/comments`, { text: '@Mina and @Oliver, look' });
  assert.deepEqual(comment.mentionIds, [colleague.id]);
});
