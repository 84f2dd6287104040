import { createMailFixture } from '../../support/mail.js';
import { openModule } from './actions.js';
import { test as base } from './fixtures.js';

/** `mail` is the result of `createMailFixture`. `openMailbox(member)` returns a page on the Inbox. */
export const test = base.extend({
  mail: async ({ server }, use) => use(await createMailFixture(server)),
  openMailbox: async ({ openApp }, use) => {
    await use(async (member, contextOptions) => {
      const page = await openApp(member, contextOptions);
      await openModule(page, 'Mail');
      return page;
    });
  },
});
