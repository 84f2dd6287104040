import { expect } from '@playwright/test';
import { readSheet } from 'read-excel-file/node';
import { listNotificationTexts } from '../support/notifications.js';
import { fileOccasional } from '../support/salesTeam.js';
import { expectAccessible } from './support/accessibility.js';
import {
  addRecipient,
  getButton,
  getInput,
  getText,
  openModule,
  openTab,
  selectOption,
  setOffline,
} from './support/actions.js';
import { openOccasionalReport, test } from './support/reportFixtures.js';

const countConfirmed = async (reader) =>
  (await reader.get('/reports')).items.filter((report) => report.confirmedAt).length;

test('Acceptance check 7: Search permissions', async ({ company, openApp }) => {
  const reader = await company.addMember('Ana Brito');
  const colleague = await company.addMember('Chris Park');
  const authorPage = await openApp(company.admin);
  await openModule(authorPage, 'Reports');
  await openTab(authorPage, 'Occasional');
  await getButton(authorPage, 'Write a report').click();
  await getInput(authorPage, 'Title').fill('Harbor contract review');
  await getInput(authorPage, 'Body').fill('For Ana only');
  await addRecipient(authorPage, 'Readers', reader.name);
  await getButton(authorPage, 'File report').click();
  await expect(getText(authorPage, 'Not read yet')).toBeVisible();

  async function searchTitle(member) {
    const page = await openApp(member);
    await openTab(page, 'Search');
    await getInput(page, 'Search all work').fill('Harbor contract review');
    return page;
  }
  await expect(getText(await searchTitle(colleague), 'No results')).toBeVisible();
  const readerPage = await searchTitle(reader);
  await getButton(readerPage, /For Ana only/).click();
  await expect(getButton(readerPage, 'Confirm')).toBeVisible();
});

test('a head of twelve reminds the missing and confirms the rest on one screen', async ({
  team,
  openTeamApp,
}) => {
  const names = [...'ABCDEFGHIJ'].map((letter) => `Seller ${letter}`);
  for (const name of names) {
    const seller = await team.company.addMember(name, { unitId: team.sales.id });
    await team.fileDaily(seller, { body: `Round of ${name}` });
  }
  const page = await openTeamApp(team.head);
  await getText(page, '10 of 12 filed').click();
  await expect(getText(page, 'Daily sales · due by 18:00')).toHaveCount(2);
  await expectAccessible(page);
  await getButton(page, 'Remind the missing').click();
  await expect(getButton(page, 'Reminded today')).toBeDisabled();
  expect(await listNotificationTexts(team.tom)).toEqual([
    'Daniel is waiting for your report: Daily sales, Mar 4',
  ]);

  for (const name of names.reverse()) {
    await expect(getText(page, `Round of ${name}`)).toBeVisible();
    await getButton(page, `Confirm: report of ${name}`).click();
  }
  await expect.poll(() => countConfirmed(team.head)).toBe(10);
});

test('Confirm shows at once offline and arrives later', async ({ team, openTeamApp }) => {
  await fileOccasional(team.mina, [team.head]);
  const page = await openTeamApp(team.head);
  await openOccasionalReport(page, 'Site visit');
  await setOffline(page, true);
  await getButton(page, 'Confirm').click();
  await expect(getText(page, 'Confirmed')).toBeVisible();
  await setOffline(page, false);
  await expect.poll(() => countConfirmed(team.head)).toBe(1);
});

test('on a tablet, an answer beside the list unpins the report', async ({ team, openTeamApp }) => {
  await fileOccasional(team.mina, [team.head], { needsAnswer: true });
  const page = await openTeamApp(team.head, { viewport: { width: 1100, height: 800 } });
  await openOccasionalReport(page, 'Site visit');
  await expect(getText(page, 'Waiting for your answer')).toBeVisible();
  await getInput(page, 'Write a comment').fill('Go ahead');
  await getButton(page, 'Send').click();
  await expect(getText(page, 'Waiting for your answer')).toHaveCount(0);
  await expectAccessible(page);
});

test('a list filtered by author exports the same reports', async ({ team, openTeamApp }) => {
  await team.fileDaily(team.mina);
  await team.fileDaily(team.tom);
  const page = await openTeamApp(team.head);
  await openModule(page, 'Reports');
  await getButton(page, 'Filters').click();
  await selectOption(page, 'Author', 'Tom');
  await getButton(page, 'Apply').click();
  await expect(getText(page, '100 KRW')).toHaveCount(1);

  await getButton(page, 'Export').click();
  const download = page.waitForEvent('download');
  await getText(page, 'Export to Excel').click();
  const rows = await readSheet(await (await download).path());
  expect(rows.map(([, author]) => author)).toEqual(['Author', 'Tom']);
});

test('totals follow a new report while they are open', async ({ team, openTeamApp }) => {
  await team.fileDaily(team.mina, { values: { sales: 1200 } });
  const page = await openTeamApp(team.head);
  await openModule(page, 'Reports');
  await getText(page, 'Totals').click();
  await expect(page.getByLabel('Sales by day')).toBeVisible();
  await team.fileDaily(team.tom, { values: { sales: 300 } });
  await expect(getText(page, '1,500 KRW').first()).toBeVisible();
  await expectAccessible(page);
});

test('the printed page has the report and none of its comments', async ({ team, openTeamApp }) => {
  const { id } = await fileOccasional(team.mina, [team.head]);
  await team.head.post(`/reports/${id}/comments`, { text: 'Internal remark' });
  const page = await openTeamApp(team.mina);
  await openOccasionalReport(page, 'Site visit');
  await getButton(page, 'Print or share').click();
  await getButton(page, 'Print').click();
  const printedBody = page.getByTitle('Printed page').contentFrame().locator('body');
  await expect(printedBody).toContainText('All is well');
  await expect(printedBody).not.toContainText('Internal remark');
});
