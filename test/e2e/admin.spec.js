import { expect } from '@playwright/test';
import { createRandomName } from '../support/testServer.js';
import { expectAccessible } from './support/accessibility.js';
import {
  addRecipient,
  getButton,
  getCheckbox,
  getInput,
  getText,
  openSetting,
  openTab,
  pickDateTime,
  selectOption,
} from './support/actions.js';
import { test } from './support/fixtures.js';
import { suspendToastTimeouts } from './support/toasts.js';

test('an administrator adds a member, then corrects them', async ({ company, openApp }) => {
  await company.addUnit({ name: 'Sales' });
  const page = await openApp(company.admin);
  await openSetting(page, 'Admin', 'Members', 'New member');
  await getInput(page, 'Name').fill('Mina Seo');
  await getInput(page, 'Work address').fill('mina@other.example');
  await getInput(page, 'User ID').fill(createRandomName('user'));
  await getInput(page, 'First password').fill(createRandomName('first'));
  await getButton(page, 'Add member').click();
  await expect(getText(page, `Use an address in ${company.domain}`).first()).toBeVisible();
  await getInput(page, 'Work address').fill(`mina@${company.domain}`);
  await getButton(page, 'Add member').click();

  await getButton(page, /^Mina Seo/).click();
  await getButton(page, 'Edit member').click();
  await selectOption(page, 'Unit', 'Sales');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Has a first password')).toBeVisible();
  await expect(getText(page, 'Sales')).toBeVisible();
});

test('a deactivated member is taken to Sign-in at once', async ({ company, openApp }) => {
  const memberPage = await openApp(await company.addMember('Mina Seo'));
  await openTab(memberPage, 'More');
  const page = await openApp(company.admin);
  await openSetting(page, 'Admin', 'Members', 'Mina Seo', 'Deactivate member');
  await getButton(page, 'Deactivate').click();
  await expect(getText(memberPage, 'You were signed out')).toBeVisible();
  await expect(getButton(page, 'Reactivate member')).toBeVisible();
});

test('a new unit gets a head and moves up', async ({ company, openApp }) => {
  await company.addUnit({ name: 'Sales' });
  const page = await openApp(company.admin);
  await openSetting(page, 'Admin', 'Units', 'New unit');
  await getInput(page, 'Name').fill('Board');
  await selectOption(page, 'Head', 'Ada Admin');
  await getButton(page, 'Save').click();
  await getButton(page, 'Options for Board').click();
  await getButton(page, 'Move up').click();
  await expect
    .poll(async () => (await company.admin.get('/org')).units[0])
    .toMatchObject({ name: 'Board', headId: company.admin.id });
});

test("saving company settings keeps another administrator's change", async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.admin);
  await openSetting(page, 'Admin', 'Company settings');
  await addRecipient(page, 'Approvers', 'Ada Admin');
  await selectOption(page, 'Time zone', 'UTC');
  await getCheckbox(page, 'Sat').click();
  await pickDateTime(page, 'Holiday', '2030-12-25');
  await expectAccessible(page);
  await company.admin.patch('/company', { name: 'Renamed meanwhile' });
  await suspendToastTimeouts(page);
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Company settings saved')).toBeVisible();
  expect((await company.admin.get('/me')).company).toMatchObject({
    name: 'Renamed meanwhile',
    externalMailApproverIds: [company.admin.id],
    timeZone: 'UTC',
    workingDays: [1, 2, 3, 4, 5, 6],
    holidays: ['2030-12-25'],
  });
});
