import { getZonedDate, toInstant } from '@intray/rules/dates.js';
import { expect } from '@playwright/test';
import { expectAccessible } from './support/accessibility.js';
import {
  addRecipient,
  getButton,
  getCheckbox,
  getInput,
  getRadio,
  getText,
  openModule,
  openNotification,
  openTab,
  pickDateTime,
  pickSuggestion,
  selectOption,
  setOffline,
} from './support/actions.js';
import { test } from './support/fixtures.js';
import { suspendToastTimeouts } from './support/toasts.js';

async function createProject(member, tasks, memberIds = []) {
  const { id } = await member.post('/projects', { name: 'Spring expo', memberIds });
  for (const task of tasks) await member.post(`/projects/${id}/tasks`, task);
  return `/projects/${id}`;
}

async function openProject(page) {
  await openModule(page, 'Projects');
  await getButton(page, /^Spring expo/).click();
  await expect(getButton(page, 'Add task')).toBeVisible();
}

const getDoneCheckbox = (page, title) => getCheckbox(page, `Done: ${title}`);

test('Acceptance check 9: Project progress', async ({ company, openApp }) => {
  const path = await createProject(company.admin, [
    { title: 'Book the hall', status: 'done' },
    { title: 'Order cups' },
    { title: 'Print brochures' },
    { title: 'Hire a van' },
  ]);
  const page = await openApp(company.admin);
  await openProject(page);
  await expect(getText(page, '25%')).toBeVisible();

  await getDoneCheckbox(page, 'Order cups').click();
  await expect(getText(page, '50%')).toBeVisible();
  await expect.poll(async () => (await company.admin.get(path)).progress).toBe(50);
  await expectAccessible(page);
});

test('a member creates a project and assigns its first task', async ({ company, openApp }) => {
  await company.addMember('Mina Seo');
  const page = await openApp(company.admin);
  await openModule(page, 'Projects');
  await expect(getText(page, 'No projects yet')).toBeVisible();
  await getButton(page, 'New project').last().click();
  await getInput(page, 'Name').fill('Spring expo');
  await addRecipient(page, 'Members', 'Mina Seo');
  await getButton(page, 'Create project').click();
  await expect(getText(page, 'No tasks yet')).toBeVisible();

  await getButton(page, 'Add task').click();
  await getInput(page, 'Title').fill('Order cups');
  await selectOption(page, 'Assignee', 'Mina Seo');
  await pickDateTime(page, 'Due date', '2099-03-05');
  await expectAccessible(page);
  await getButton(page, 'Save task').click();
  await expect(getText(page, 'Mina Seo · Due Thu, Mar 5, 2099')).toBeVisible();
});

test("Home's count opens the tasks due today", async ({ server, company, openApp }) => {
  const { admin } = company;
  const dueDate = getZonedDate(new Date(), company.timeZone);
  const noon = toInstant(dueDate, '12:00', company.timeZone);
  await server.setTime(noon);
  await createProject(admin, [{ title: 'Order cups', assigneeId: admin.id, dueDate }]);
  const page = await openApp(admin);
  await page.clock.setSystemTime(noon);

  await getButton(page, 'Tasks due today: 1').click();
  await expect(getText(page, 'Spring expo · Due today')).toBeVisible();
  await expectAccessible(page);
  await getDoneCheckbox(page, 'Order cups').click();
  await openTab(page, 'Home');
  await expect(getButton(page, 'Tasks due today: 0')).toBeVisible();
});

test('offline, a status change queues and a new task waits as a draft', async ({
  company,
  openApp,
}) => {
  const path = await createProject(company.admin, [{ title: 'Order cups' }]);
  const page = await openApp(company.admin);
  await openProject(page);
  await setOffline(page, true);
  await getDoneCheckbox(page, 'Order cups').click();
  await expect(getText(page, '100%')).toBeVisible();
  await getButton(page, 'Add task').click();
  await getInput(page, 'Title').fill('Hire a van');
  await getButton(page, 'Save task').click();
  await expect(getText(page, /^Not sent$/)).toBeVisible();

  await setOffline(page, false);
  await getButton(page, 'Send now').click();
  await expect(getText(page, '1 of 2 tasks done')).toBeVisible();
  expect((await company.admin.get(path)).progress).toBe(50);
});

test('editing a task keeps the change that a colleague made meanwhile', async ({
  company,
  openApp,
}) => {
  const colleague = await company.addMember('Mina Seo');
  const path = await createProject(colleague, [{ title: 'Order cups' }], [company.admin.id]);
  const getTask = async () => (await colleague.get(path)).tasks[0];
  const page = await openApp(company.admin);
  await openProject(page);
  await getButton(page, /^Order cups/).click();
  await getInput(page, 'Title').fill('Order lids');

  await colleague.patch(`${path}/tasks/${(await getTask()).id}`, { status: 'doing' });
  await expect(getRadio(page, 'Doing')).toBeChecked();
  await getButton(page, 'Save').click();
  await expect.poll(getTask).toMatchObject({ title: 'Order lids', status: 'doing' });
});

test('a mention in a comment opens that comment for the colleague', async ({
  company,
  openApp,
}) => {
  const colleague = await company.addMember('Mina Seo');
  await createProject(company.admin, [], [colleague.id]);
  const page = await openApp(company.admin);
  await openProject(page);
  await getRadio(page, 'Comments').click();
  await getInput(page, 'Write a comment').pressSequentially('Cups are late @Mi');
  await pickSuggestion(page, 'Mina Seo');
  await getButton(page, 'Send').click();
  await expect(getInput(page, 'Write a comment')).toHaveValue('');
  await expectAccessible(page);

  const colleaguePage = await openApp(colleague);
  await openNotification(colleaguePage, 'mentioned you in Spring expo');
  await expect(getText(colleaguePage, /^Cups are late @Mina Seo/)).toBeVisible();
});

test('text typed while a comment is being sent is kept', async ({ company, openApp }) => {
  await createProject(company.admin, []);
  const page = await openApp(company.admin);
  await openProject(page);
  await getRadio(page, 'Comments').click();
  const input = getInput(page, 'Write a comment');
  await page.route('**/comments', async (route) => {
    await input.fill('Cups are late. So are lids.');
    await route.continue();
  });

  await input.fill('Cups are late. ');
  await getButton(page, 'Send').click();
  await expect(input).toHaveValue('So are lids.');
});

test('a comment edited after a lost response is not treated as a duplicate', async ({
  company,
  openApp,
}) => {
  const path = await createProject(company.admin, []);
  const page = await openApp(company.admin);
  await openProject(page);
  await getRadio(page, 'Comments').click();
  const loseResponse = async (route) =>
    route.fulfill({ response: await route.fetch(), status: 504 });
  await page.route('**/comments', loseResponse, { times: 1 });
  await getInput(page, 'Write a comment').fill('Cups are late');
  await suspendToastTimeouts(page);
  await getButton(page, 'Send').click();
  await expect(getText(page, /^Not sent/)).toBeVisible();

  await getInput(page, 'Write a comment').fill('Lids are late');
  await getButton(page, 'Send').click();
  await expect(getInput(page, 'Write a comment')).toHaveValue('');
  expect((await company.admin.get(path)).comments.at(-1).text).toBe('Lids are late');
});
