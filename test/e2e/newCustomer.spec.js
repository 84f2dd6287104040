import { expect } from '@playwright/test';
import { startServerProcess } from '../../dev/localServer/serverProcess.js';
import { runCreateCompany } from '../support/createCompanyCommand.js';
import { listMailedCodes } from '../support/passwordCodes.js';
import { createRandomName, createTestEnvironment } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { expectAccessible } from './support/accessibility.js';
import {
  addRecipient,
  getButton,
  getInput,
  getText,
  openComposer,
  openSetting,
  openTab,
  submitSignIn,
} from './support/actions.js';
import { chooseFile } from './support/files.js';
import { test as base } from './support/fixtures.js';

// Here `server` is the production process, on a database that only `company:create` has filled.
const test = base.extend({
  server: [
    async ({ appUrl }, use) => {
      const { env, relay, dispose } = await createTestEnvironment({
        env: { ALLOWED_ORIGINS: appUrl },
      });
      const [code, password] = [createRandomName('company'), createRandomName('password-')];
      expect(runCreateCompany(env, { code, password }).status).toBe(0);
      const { url, stop } = await startServerProcess(env);
      await use({ url, relay, admin: { companyCode: code, userId: code, password } });
      await stop();
      await dispose();
    },
    { scope: 'worker' },
  ],
  // That process has no adjustable clock.
  resetServerClock: async ({}, use) => use(),
});

test('a new customer imports two members, who sign in and file a report', async ({
  server,
  openApp,
}) => {
  test.slow();
  const { companyCode } = server.admin;
  const adminPage = await openApp(server.admin);
  await importSpreadsheet(adminPage, [
    'User ID;Name;Email;Recovery email;Unit',
    `001;Mina Seo;mina@${companyCode}.example;mina@home.example;Sales / Seoul`,
    `002;김도윤;doyun@${companyCode}.example;;Sales / 부산`,
  ]);
  const firstPassword = await readPrintedPassword(adminPage);

  const invitedPage = await openApp();
  const code = await waitUntil(
    async () => (await listMailedCodes(server.relay, 'mina@home.example'))[0],
  );
  await redeemCode(invitedPage, { companyCode, userId: '001', code });
  await fileReport(invitedPage);

  const slipPage = await openApp();
  await replaceFirstPassword(slipPage, { companyCode, userId: '002', password: firstPassword });
  await fileReport(slipPage);

  for (const label of ['Done', 'Leave', 'Back']) await getButton(adminPage, label).click();
  await openTab(adminPage, 'Notifications');
  await expect(getButton(adminPage, /Mina Seo|김도윤/)).toHaveCount(2);
});

async function importSpreadsheet(page, lines) {
  await openSetting(page, 'Admin', 'Import members');
  const file = { name: 'staff.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
  await chooseFile(page, getButton(page, 'Choose a file'), file);
  await expect(getText(page, '3 new units')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Import').click();
}

async function readPrintedPassword(page) {
  await getButton(page, 'Print slips').click();
  const slipText = await page.frameLocator('#print-frame').locator('section').textContent();
  return /Password: (\S+)/.exec(slipText)[1];
}

async function redeemCode(page, { companyCode, userId, code }) {
  await getButton(page, 'I have a code').click();
  await getInput(page, 'Code').fill(code);
  await getInput(page, 'Company code').fill(companyCode);
  await getInput(page, 'User ID').fill(userId);
  await getInput(page, 'New password').fill(createRandomName('new-'));
  await getButton(page, 'Save and sign in').click();
}

async function replaceFirstPassword(page, login) {
  await submitSignIn(page, login);
  await getInput(page, 'Current password').fill(login.password);
  await getInput(page, 'New password').fill(createRandomName('new-'));
  await getButton(page, 'Save password').click();
}

async function fileReport(page) {
  await openComposer(page, 'Daily report');
  await getInput(page, 'Body').fill('My first day');
  await addRecipient(page, 'Readers', 'Ada');
  await getButton(page, 'File report').click();
  await expect(getButton(page, 'File report')).toBeHidden();
}
