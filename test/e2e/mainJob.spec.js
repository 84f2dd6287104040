import { expect } from '@playwright/test';
import {
  createMailFixture,
  listRelayedMessages,
  parseLastRelayedMessage,
} from '../support/mail.js';
import {
  addRecipient,
  getButton,
  getInput,
  getText,
  openComposer,
  openNotification,
} from './support/actions.js';
import { attachFile, attachPhoto, createTextFile } from './support/files.js';
import { test } from './support/fixtures.js';
import { composeMail, sendMailAndSkipUndo } from './support/mailActions.js';

test('an employee files a report and sends a mail, and a colleague reads both', async ({
  server,
  openApp,
}) => {
  const { sender, recipient, outsider } = await createMailFixture(server);
  const [page, colleaguePage] = await Promise.all([openApp(sender), openApp(recipient)]);

  await test.step('file a daily report with a photo', async () => {
    await openComposer(page, 'Daily report');
    await getInput(page, 'Title').fill('Store visits');
    await getInput(page, 'Body').fill('Visited three cafés');
    await addRecipient(page, 'Readers', recipient.name);
    await attachPhoto(page, 'shelf.png');
    await expect(getButton(page, 'Remove shelf.png')).toBeVisible();
    await getButton(page, 'File report').click();
  });

  await test.step('the colleague opens the report and its photo', async () => {
    await openNotification(colleaguePage, 'Store visits');
    await expect(getText(colleaguePage, 'Visited three cafés')).toBeVisible();
    await getButton(colleaguePage, 'Open photo').click();
    await expect(colleaguePage.getByRole('img', { name: 'shelf.png' })).toBeAttached();
    await getButton(colleaguePage, 'Close preview').click();
    await getButton(colleaguePage, 'Back').click();
  });

  await test.step('send a mail with a file to the colleague and an outside address', async () => {
    await composeMail(page, {
      to: `${recipient.email}; ${outsider}`,
      subject: '견적서',
      body: 'See the file',
    });
    await attachFile(page, createTextFile('quote.txt', 'Ten bags'));
    await expect(getButton(page, 'Remove quote.txt')).toBeVisible();
    await sendMailAndSkipUndo(page, server);
  });

  await test.step('the colleague opens the mail and its file', async () => {
    await openNotification(colleaguePage, '견적서');
    await getButton(colleaguePage, /^quote\.txt/).click();
    await expect(getText(colleaguePage, 'Ten bags')).toBeVisible();
  });

  await expect.poll(() => listRelayedMessages(server, outsider)).toHaveLength(1);
  expect(await parseLastRelayedMessage(server, outsider)).toMatchObject({
    subject: '견적서',
    attachments: [{ filename: 'quote.txt' }],
  });
});
