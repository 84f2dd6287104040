import { expect } from '@playwright/test';
import { listMailedCodes } from '../support/passwordCodes.js';
import { createRandomName } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { expectAccessible } from './support/accessibility.js';
import {
  getButton,
  getInput,
  getSwitch,
  getText,
  openComposer,
  openModule,
  openSetting,
  setOffline,
  signIn,
} from './support/actions.js';
import { test } from './support/fixtures.js';

test('the next person on the device sees nothing of the last one', async ({ company, openApp }) => {
  const [mina, tom] = [await company.addMember('Mina Seo'), await company.addMember('Tom Reyes')];
  await company.admin.post('/notes', { recipientIds: [mina.id], body: 'Confidential raise' });
  const page = await openApp(mina);
  await openComposer(page, 'Note');
  await getInput(page, 'Note').fill('Confidential draft');
  await getButton(page, 'Back').click();
  await openModule(page, 'Notes');
  await expect(getText(page, 'Confidential raise')).toBeVisible();
  await expect(getText(page, 'Confidential draft')).toBeVisible();

  await openSetting(page, 'Sign out');
  await expect(getInput(page, 'User ID')).toHaveValue('');
  await signIn(page, tom);
  await setOffline(page, true);
  await openModule(page, 'Notes');
  await expect(getText(page, 'Connection required')).toBeVisible();
  await expect(page.getByText('Confidential')).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /Confidential|Mina Seo/,
  );
});

test('a module muted offline is muted on the server after reconnecting', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.admin);
  await openSetting(page, 'Notification preferences');
  await setOffline(page, true);
  await getSwitch(page, 'Projects').uncheck();
  await expectAccessible(page);
  await setOffline(page, false);
  await expect
    .poll(async () => (await company.admin.get('/me')).member.mutedModules)
    .toEqual(['project']);
});

test('a member adds a recovery address, and later resets a forgotten password', async ({
  server,
  company,
  openApp,
}) => {
  const mina = await company.addMember('Mina Seo');
  const recoveryEmail = `${mina.userId}@home.example`;
  const page = await openApp(mina);
  await openSetting(page, 'Profile', 'Recovery address');
  await getInput(page, 'Recovery address').fill(recoveryEmail);
  await getInput(page, 'Current password').fill(mina.password);
  await getButton(page, 'Save').click();
  await expect(getText(page, recoveryEmail)).toBeVisible();
  await getButton(page, 'Back').click();
  await expectAccessible(page);
  await getButton(page, 'Sign out').click();

  await getButton(page, 'Forgot password').click();
  await getInput(page, 'User ID').fill(mina.userId);
  await getButton(page, 'Mail me a code').click();
  const code = await waitUntil(async () => (await listMailedCodes(server.relay, recoveryEmail))[0]);
  await getInput(page, 'Code').fill(code);
  await getInput(page, 'New password').fill(createRandomName('new-'));
  await getButton(page, 'Save and sign in').click();
  await expect(getText(page, 'Mina Seo')).toBeVisible();
});

test('a member is told on Home that an administrator changed their recovery address', async ({
  company,
  openApp,
}) => {
  const mina = await company.addMember('Mina Seo');
  await company.admin.patch(`/org/members/${mina.id}`, { recoveryEmail: 'ada@home.example' });
  const page = await openApp(mina);
  await expect(getText(page, 'Ada Admin changed your recovery address')).toBeVisible();
});
