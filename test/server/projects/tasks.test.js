import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MAX_TASKS_PER_PROJECT } from '@intray/rules/projects/limits.js';
import sql from 'sql-template-tag';
import { listNotificationTexts } from '../../support/notifications.js';
import { startTestServer } from '../../support/testServer.js';
import { createProjectFixture } from './projectFixture.js';

const server = await startTestServer();
const company = await server.createCompany({ timeZone: 'Asia/Seoul' });
// March 5 in Seoul, and still March 4 in UTC.
await server.setTime('2030-03-04T16:00:00Z');
after(server.close);

test('a project without tasks has null progress', async () => {
  const { creator, path } = await createProjectFixture(company);
  assert.equal((await creator.get(path)).progress, null);
});

test('two done tasks of three round to 67 percent', async () => {
  const { creator, path, addTask } = await createProjectFixture(company);
  for (const status of ['done', 'done', 'doing']) await addTask({ status });
  assert.equal((await creator.get(path)).progress, 67);
});

test('a repeated create request adds one task', async () => {
  const { creator, path, addTask } = await createProjectFixture(company);
  const id = randomUUID();
  await Promise.all([addTask({ id }), addTask({ id })]);
  assert.equal((await creator.get(path)).tasks.length, 1);
});

test('a task cannot be assigned to someone outside the project', async () => {
  const { addTask } = await createProjectFixture(company);
  await assert.rejects(addTask({ assigneeId: company.admin.id }), {
    status: 400,
    fields: { assigneeId: 'Choose an assignee who is in this project' },
  });
});

test('invalid task changes are refused with a 400', async () => {
  const { creator, addTask } = await createProjectFixture(company);
  const task = await addTask();
  const invalidChanges = [
    { title: '  ' },
    { title: null },
    { title: ['a'] },
    { status: 'finished' },
    { status: null },
    { dueDate: '2030-02-30' },
    { dueDate: '' },
    { assigneeId: randomUUID() },
  ];
  for (const changes of invalidChanges) {
    const { status } = await creator.request('PATCH', task.path, changes);
    assert.equal(status, 400, JSON.stringify(changes));
  }
});

test('a task cannot be changed through another project', async () => {
  const task = await (await createProjectFixture(company)).addTask();
  const { creator, path } = await createProjectFixture(company);
  await assert.rejects(creator.patch(`${path}/tasks/${task.id}`, { status: 'done' }), {
    status: 404,
  });
});

test('simultaneous changes to different fields are both kept', async () => {
  const { creator, colleague, path, addTask } = await createProjectFixture(company);
  const task = await addTask();
  await Promise.all([
    creator.patch(task.path, { title: 'Order lids' }),
    colleague.patch(task.path, { status: 'doing' }),
  ]);
  const [{ title, status }] = (await creator.get(path)).tasks;
  assert.deepEqual({ title, status }, { title: 'Order lids', status: 'doing' });
});

test('a task beyond the limit is refused', async () => {
  const { creator, project, addTask } = await createProjectFixture(company);
  await server.context.db.execute(sql`
    INSERT INTO tasks (id, project_id, title, status, created_by, created_at, updated_at)
    SELECT gen_random_uuid(), ${project.id}, 'Task', 'todo', ${creator.id}, now(), now()
    FROM generate_series(1, ${MAX_TASKS_PER_PROJECT})`);
  await assert.rejects(addTask(), { status: 409, message: /1,000 tasks/ });
});

test('a deleted task is no longer found in search', async () => {
  const { creator, addTask } = await createProjectFixture(company);
  await creator.delete((await addTask()).path);
  assert.deepEqual((await creator.get('/search?q=cups')).items, []);
});

test('the activity log describes each change, newest first', async () => {
  const { creator, colleague, path, addTask } = await createProjectFixture(company);
  const task = await addTask();
  await creator.patch(task.path, { assigneeId: colleague.id, dueDate: '2030-03-09' });
  await colleague.patch(task.path, { status: 'done' });
  const texts = (await creator.get(`${path}/activity`)).items.map((activity) => activity.text);
  assert.deepEqual(texts, [
    'moved “Order cups” to Done',
    'set the due date of “Order cups” to Mar 9, 2030',
    'assigned “Order cups” to Mina',
    'added “Order cups”',
    'added Mina',
    'created the project',
  ]);
});

test('the assignee is notified of a new task', async () => {
  const { colleague, addTask } = await createProjectFixture(company);
  await addTask({ assigneeId: colleague.id });
  const [latestText] = await listNotificationTexts(colleague);
  assert.equal(latestText, 'Daniel assigned you “Order cups” in Spring expo');
});

test('a repeated completion notifies the author of the task once', async () => {
  const { creator, colleague, addTask } = await createProjectFixture(company);
  const task = await addTask();
  await colleague.patch(task.path, { status: 'done' });
  await colleague.patch(task.path, { status: 'done' });
  assert.deepEqual(await listNotificationTexts(creator), [
    'Mina finished “Order cups” in Spring expo',
  ]);
});

test("Home counts only my open tasks due on the company's date", async () => {
  const { creator, colleague, addTask } = await createProjectFixture(company);
  await addTask({ assigneeId: colleague.id, dueDate: '2030-03-05' });
  await addTask({ assigneeId: colleague.id, dueDate: '2030-03-05', status: 'doing' });
  await addTask({ assigneeId: colleague.id, dueDate: '2030-03-05', status: 'done' });
  await addTask({ assigneeId: colleague.id, dueDate: '2030-03-04' });
  await addTask({ assigneeId: creator.id, dueDate: '2030-03-05' });
  assert.equal((await colleague.get('/home')).tasksDueToday, 2);
});

test("the due list has today's tasks before overdue ones, and no later ones", async () => {
  const { colleague, addTask } = await createProjectFixture(company);
  for (const dueDate of ['2030-03-04', '2030-03-05', '2030-03-06', null]) {
    await addTask({ assigneeId: colleague.id, dueDate });
  }
  const dueDates = (await colleague.get('/projects/due-tasks')).items.map((task) => task.dueDate);
  assert.deepEqual(dueDates, ['2030-03-05', '2030-03-04']);
});
