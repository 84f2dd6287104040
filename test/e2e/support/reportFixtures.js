import { expect } from '@playwright/test';
import { createSalesTeam } from '../../support/salesTeam.js';
import { getInput, getText, openModule, openTab, signIn } from './actions.js';
import { test as base } from './fixtures.js';

/** `team` is a `createSalesTeam` company. `openTeamApp` is `openApp` with the server's clock. */
export const test = base.extend({
  team: async ({ server }, use) => use(await createSalesTeam(server)),

  openTeamApp: async ({ server, openApp }, use) => {
    await use(async (member, contextOptions) => {
      const page = await openApp(undefined, contextOptions);
      await page.clock.setSystemTime(server.clock.now());
      await signIn(page, member);
      return page;
    });
  },
});

export async function openOccasionalReport(page, title) {
  await openModule(page, 'Reports');
  await openTab(page, 'Occasional');
  await getText(page, title).click();
  await expect(getInput(page, 'Write a comment')).toBeVisible();
}
