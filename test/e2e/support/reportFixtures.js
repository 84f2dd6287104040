import { createSalesTeam } from '../../support/salesTeam.js';
import { getInput, getText, openModule, openTab, signIn } from './actions.js';
import { test as base, expect } from './fixtures.js';

export { expect };

/** `team` is a `createSalesTeam` company. `openTeamApp` is `openApp` with the server's clock. */
export const test = base.extend({
  team: async ({ server }, use) => {
    await use(await createSalesTeam(server));
    await server.setTime(new Date());
  },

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
