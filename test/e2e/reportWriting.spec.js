import { DAY_MS } from '@intray/rules/limits.js';
import { expect } from '@playwright/test';
import { fileOccasional } from '../support/salesTeam.js';
import { createRandomName } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { expectAccessible } from './support/accessibility.js';
import {
  getButton,
  getConfirmationButton,
  getInput,
  getRadio,
  getText,
  openModule,
  pickDateTime,
  setOffline,
} from './support/actions.js';
import { attachPhoto } from './support/files.js';
import { openOccasionalReport, test } from './support/reportFixtures.js';
import { suspendToastTimeouts } from './support/toasts.js';

async function startDaily(page, sales) {
  await getText(page, "Today's report is due").click();
  await getInput(page, 'Sales (KRW)').fill(sales);
}

async function getNewestReport(member) {
  const { id } = await waitUntil(async () => (await member.get('/reports')).items[0]);
  return member.get(`/reports/${id}`);
}

const waitForServerDrafts = (member, count) =>
  waitUntil(async () => {
    const { items } = await member.get('/reports/drafts');
    return items.length === count && items;
  });

test('an employee files a prefilled daily in two taps from Home', async ({ team, openTeamApp }) => {
  const page = await openTeamApp(team.mina);
  await startDaily(page, '1,200');
  await expectAccessible(page);
  await getButton(page, 'File report').click();
  await expect(getText(page, "Today's report is filed")).toBeVisible();
  expect(await getNewestReport(team.head)).toMatchObject({
    title: 'Daily sales, Mar 4',
    values: { sales: 1200 },
  });
});

test('a reader is notified at once and opens the photo', async ({ team, openTeamApp }) => {
  const readerPage = await openTeamApp(team.head);
  const page = await openTeamApp(team.mina);
  await startDaily(page, '5');
  await attachPhoto(page, 'shelf.png');
  await suspendToastTimeouts(readerPage);
  await getButton(page, 'File report').click();
  await getButton(readerPage, 'Open').click();
  await getButton(readerPage, 'Open photo').click();
  await expect(readerPage.getByRole('img', { name: 'shelf.png' })).toBeAttached();
});

test('a report dated the 7th shows the 7th in far-apart zones', async ({ team, openTeamApp }) => {
  const page = await openTeamApp(team.mina, { timezoneId: 'Pacific/Kiritimati' });
  await startDaily(page, '5');
  await pickDateTime(page, 'Date', '2030-02-07');
  await getButton(page, 'File report').click();
  const readerPage = await openTeamApp(team.head, { timezoneId: 'Pacific/Pago_Pago' });
  await openModule(readerPage, 'Reports');
  await getText(readerPage, 'Daily sales, Feb 7').click();
  await expect(getText(readerPage, 'Mina · Thu, Feb 7')).toBeVisible();
});

test('a second daily is offered as a revision that keeps both texts', async ({
  team,
  openTeamApp,
}) => {
  await team.fileDaily(team.mina, { body: 'Morning round' });
  const page = await openTeamApp(team.mina);
  await openModule(page, 'Reports');
  await getButton(page, 'Write a report').click();
  await getInput(page, 'Sales (KRW)').fill('7');
  await getInput(page, 'Body').fill('Afternoon round');
  await getButton(page, 'File report').click();
  await getButton(page, 'Save revision').click();
  await getButton(page, /Afternoon round/).click();
  await getRadio(page, 'History').click();
  await expect(getText(page, 'Morning round')).toBeVisible();
});

test('"Start from my last report" leaves what was typed in Drafts', async ({
  team,
  openTeamApp,
}) => {
  await team.fileDaily(team.mina, { body: 'Friday round', reportDate: '2030-03-01' });
  const page = await openTeamApp(team.mina);
  await startDaily(page, '42');
  await getButton(page, 'Start from my last report').click();
  await expect(getInput(page, 'Body')).toHaveValue('Friday round');
  const [{ id }] = await waitForServerDrafts(team.mina, 1);
  expect((await team.mina.get(`/reports/drafts/${id}`)).values.sales).toBe('42');
});

test('a report filed offline survives a restart and is sent with one tap', async ({
  team,
  openTeamApp,
}) => {
  const page = await openTeamApp(team.mina);
  await startDaily(page, '9');
  await setOffline(page, true);
  await getButton(page, 'File report').click();
  await expect(getText(page, /^Not sent$/)).toBeVisible();
  await setOffline(page, false);
  await page.reload();
  await getButton(page, 'Send now').click();
  expect((await getNewestReport(team.head)).values.sales).toBe(9);
});

test('a draft is finished on another device', async ({ team, openTeamApp }) => {
  await startDaily(await openTeamApp(team.mina), '31');
  const page = await openTeamApp(team.mina);
  await openModule(page, 'Reports');
  await getRadio(page, 'Drafts').click();
  await getText(page, 'Daily sales, Mar 4').click();
  await getButton(page, 'File report').click();
  await expect(getText(page, 'No daily drafts')).toBeVisible();
  expect((await getNewestReport(team.head)).values.sales).toBe(31);
});

test('a draft that two devices changed keeps both texts', async ({ team, openTeamApp }) => {
  const page = await openTeamApp(team.mina);
  await startDaily(page, '1');
  const [{ id }] = await waitForServerDrafts(team.mina, 1);
  await team.mina.put(`/reports/drafts/${id}`, { type: 'daily', body: 'From the tablet' });
  await getInput(page, 'Body').fill('From the phone');
  await getButton(page, 'Keep both').click();
  const excerpts = (await waitForServerDrafts(team.mina, 2)).map((draft) => draft.excerpt);
  expect(excerpts).toEqual(['From the phone', 'From the tablet']);
});

test('an edit replaces a waiting secure copy with a secure one', async ({
  server,
  team,
  openTeamApp,
}) => {
  const password = createRandomName('p');
  await fileOccasional(team.mina, [team.head], {
    externalEmails: ['buyer@partner.example'],
    mailOptions: { secure: true, password, scheduledAt: new Date(+server.clock.now() + DAY_MS) },
  });
  const page = await openTeamApp(team.mina);
  await openOccasionalReport(page, 'Site visit');
  await getButton(page, 'Report options').click();
  await getButton(page, /^Edit Readers are told/).click();
  await getInput(page, 'Body').fill('Corrected');
  await getButton(page, 'Save changes').click();
  await getInput(page, 'Mail password').fill(password);
  await getButton(page, 'Done').click();
  await getButton(page, 'Save changes').click();
  await expect(getText(page, 'Cancelled before it left')).toBeVisible();
  const [{ mail }] = (await getNewestReport(team.mina)).outsideCopies;
  expect(mail).toMatchObject({ state: 'scheduled', secure: true });
});

test('a withdrawn report can be written again', async ({ team, openTeamApp }) => {
  await fileOccasional(team.mina, [team.head]);
  const page = await openTeamApp(team.mina);
  await openOccasionalReport(page, 'Site visit');
  await getButton(page, 'Report options').click();
  await getButton(page, 'Withdraw').click();
  await getConfirmationButton(page, 'Withdraw').click();
  await getButton(page, 'Write it again').click();
  await getButton(page, 'File report').click();
  expect((await getNewestReport(team.head)).body).toBe('All is well');
});
