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
} from './support/actions.js';
import { test } from './support/fixtures.js';
import { suspendToastTimeouts } from './support/toasts.js';

async function openColleagueProfile(company, openApp) {
  const sales = await company.addUnit({ name: 'Sales' });
  await company.addMember('Tom Reyes', { unitId: sales.id, phone: '010-0000-1120' });
  const page = await openApp(await company.addMember('Mina Seo'));
  await openModule(page, 'Org chart');
  await getButton(page, 'Sales 1 person').click();
  await getButton(page, /^Tom Reyes/).click();
  return page;
}

const denyPermission = (page, name) =>
  page.evaluate((key) => localStorage.setItem(key, 'denied'), `permission/${name}`);

test('Acceptance check 8: No phone permission', async ({ company, openApp }) => {
  const page = await openColleagueProfile(company, openApp);
  await denyPermission(page, 'phone');
  await suspendToastTimeouts(page);
  await getButton(page, 'Call').click();
  await expect(getText(page, 'opens the dialer with 01000001120')).toBeVisible();
  await expect(getButton(page, 'Call')).toBeVisible();
});

test('a refused contacts permission gives a toast that says why', async ({ company, openApp }) => {
  const page = await openColleagueProfile(company, openApp);
  await expectAccessible(page);
  await denyPermission(page, 'contacts');
  await suspendToastTimeouts(page);
  await getButton(page, 'Save contact').click();
  await expect(getText(page, 'Intray has no access to your contacts')).toBeVisible();
});

test('a group made from a profile is offered in a recipient field', async ({
  company,
  openApp,
}) => {
  const page = await openColleagueProfile(company, openApp);
  await getButton(page, 'Add to My Group').click();
  await getButton(page, 'New group').click();
  await getInput(page, 'Name').fill('Lunch club');
  await addRecipient(page, 'People', 'Ada Admin');
  await getButton(page, 'Save').click();
  await expect(getCheckbox(page, 'Lunch club')).toBeChecked();
  await getButton(page, 'Done').click();

  await getButton(page, 'Send mail').click();
  await addRecipient(page, 'To', 'Lunch club');
  await expect(getButton(page, /^Remove (Tom Reyes|Ada Admin)/)).toHaveCount(2);
});

test('a group is renamed, then deleted', async ({ company, openApp }) => {
  await company.admin.post('/org/groups', { name: 'Lunch club' });
  const page = await openApp(company.admin);
  await openModule(page, 'Org chart');
  await getRadio(page, 'My Groups').click();
  await getButton(page, /^Lunch club/).click();
  await getButton(page, 'Group options').click();
  await getButton(page, /^Rename/).click();
  await getInput(page, 'Name').fill('Dinner club');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Dinner club' })).toBeVisible();
  await getButton(page, 'Group options').click();
  await getButton(page, 'Delete group').click();
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'No groups yet')).toBeVisible();
});

test('a search among 3,000 members mounts only the rows in view', async ({ company, openApp }) => {
  const lines = Array.from(
    { length: 3000 },
    (_, index) => `u${index},김사원 ${index},u${index}@${company.domain}`,
  );
  const content = ['User ID,Name,Email', ...lines].join('\n');
  await company.admin.uploadFile({ path: '/org/import', name: 'members.csv', content });
  const page = await openApp(company.admin);
  await openModule(page, 'Org chart');
  await getInput(page, 'Search people').fill('사원');
  await expect(getText(page, '김사원 0')).toBeVisible();
  expect(await page.getByText('김사원').count()).toBeLessThan(100);
  await getInput(page, 'Search people').fill('사원 2999');
  await expect(getText(page, '김사원')).toHaveText(['김사원 2999']);
});
