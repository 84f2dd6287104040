import { createMailFixture, listMail } from '../../support/mail.js';
import { getButton, openModule } from './actions.js';
import { expect, test as base } from './fixtures.js';

/** `mail` is the result of `createMailFixture`. `openMailbox(member)` returns a page on the Inbox. */
export const test = base.extend({
  mail: async ({ server }, use) => {
    await server.setTime(new Date());
    await use(await createMailFixture(server));
  },
  openMailbox: async ({ openApp }, use) => {
    await use(async (member, contextOptions) => {
      const page = await openApp(member, contextOptions);
      await openModule(page, 'Mail');
      return page;
    });
  },
});

export const getMailRow = (page, subject) => page.getByRole('button', { name: `, ${subject},` });

export async function openFolder(page, name) {
  await getButton(page, 'Open folders').click();
  await getButton(page.getByRole('dialog'), new RegExp(`^${name}(,|$)`)).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Drags `row` sideways by `distance` pixels; a negative one goes to the left. */
export async function swipeRow(row, distance) {
  const { mouse } = row.page();
  const { x, y, width, height } = await row.boundingBox();
  const startX = distance > 0 ? x + 10 : x + width - 60;
  await mouse.move(startX, y + height / 2);
  await mouse.down();
  await mouse.move(startX + distance, y + height / 2, { steps: 16 });
  await mouse.up();
}

/** Waits until the server lists exactly `subjects` in `folder` of `member`. */
export async function expectFolderSubjects(member, folder, subjects, query) {
  const listSubjects = async () =>
    (await listMail(member, folder, query)).map((row) => row.subject);
  await expect.poll(listSubjects).toEqual(subjects);
}
