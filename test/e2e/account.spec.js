import { HOUR_MS } from '@intray/rules/limits.js';
import { expect } from '@playwright/test';
import { createRandomName } from '../support/testServer.js';
import { expectAccessible } from './support/accessibility.js';
import { getText, openTab, setOffline, submitSignIn } from './support/actions.js';
import { test } from './support/fixtures.js';

test('a wrong password shows "Invalid credentials"', async ({ company, openApp }) => {
  const page = await openApp();
  await submitSignIn(page, { ...company.admin, password: createRandomName('wrong') });
  await expect(getText(page, 'Invalid credentials')).toBeVisible();
  await expectAccessible(page);
});

test('the session survives a restart of the app', async ({ company, openApp }) => {
  const page = await openApp(await company.addMember('Mina Seo'));
  await page.reload();
  await expect(getText(page, 'Mina Seo')).toBeVisible();
});

test('an expired session returns to Sign-in', async ({ server, company, openApp, appUrl }) => {
  const page = await openApp(company.admin);
  await page.goto('about:blank');
  server.clock.setTime(Date.now() + 13 * HOUR_MS);
  await page.goto(appUrl);
  await expect(getText(page, 'You were signed out')).toBeVisible();
});

test('losing the connection does not sign the member out', async ({ company, openApp }) => {
  const page = await openApp(company.admin);
  await setOffline(page, true);
  await openTab(page, 'Notifications');
  await expect(getText(page, 'Connection required')).toBeVisible();
  await setOffline(page, false);
  await expect(getText(page, 'No notifications')).toBeVisible();
});
