import { expect } from '@playwright/test';
import { expectAccessible } from './support/accessibility.js';
import {
  getButton,
  getCheckbox,
  getInput,
  getSwitch,
  getText,
  openSetting,
  openTab,
} from './support/actions.js';
import { test } from './support/reportFixtures.js';

test('an administrator makes a form a duty of a unit', async ({ team, openTeamApp }) => {
  const page = await openTeamApp(team.admin);
  await openSetting(page, 'Admin', 'Report forms');
  await getButton(page, 'New form').click();
  await getInput(page, 'Form name').fill('Van check');
  await getSwitch(page, 'Duty').click();
  await getCheckbox(page, 'Sales › Busan').click();
  await getButton(page, 'Add field').click();
  await getInput(page, 'Field name').fill('Distance');
  await getButton(page, 'Done').click();
  await expect(getInput(page, 'Distance')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Save form').click();
  await expect(getText(page, 'Due by 18:00 from Busan')).toBeVisible();
  const { duties } = await team.tom.get('/reports/overview');
  expect(duties.map((duty) => duty.formName)).toEqual(['Daily sales', 'Van check']);
});

test('away dates remove the due report from Home', async ({ team, openTeamApp }) => {
  const page = await openTeamApp(team.mina);
  await expect(getText(page, "Today's report is due")).toBeVisible();
  await openSetting(page, 'Away dates');
  await getButton(page, 'Add dates').click();
  await getButton(page, 'Save').click();
  await expect(getText(page, '1 day')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Back').click();
  await openTab(page, 'Home');
  await expect(getText(page, 'Unread mail')).toBeVisible();
  await expect(getText(page, "Today's report is due")).toHaveCount(0);
});
