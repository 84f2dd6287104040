import { CONVERSATION_PAGE_SIZE } from '@intray/rules/mail/limits.js';
import { expect } from '@playwright/test';
import { sendComposedMessage } from '../../dev/localServer/smtpClient.js';
import { expectAccessible } from './support/accessibility.js';
import {
  getButton,
  getInput,
  getSheetButton,
  getText,
  openSetting,
  setOffline,
} from './support/actions.js';
import { downloadText } from './support/files.js';
import { expectFolderSubjects, getMailRow } from './support/mailActions.js';
import { test } from './support/mailFixtures.js';

const sendOutsideMail = (server, { outsider, recipient }, fields) =>
  sendComposedMessage(server.smtpPort, {
    from: { name: 'Sam Buyer', address: outsider },
    to: recipient.email,
    subject: 'Order',
    text: 'Ten bags, please',
    ...fields,
  });

test('quoted history is collapsed until it is expanded', async ({ mail, openMailbox }) => {
  await mail.submitMail({ body: 'Agreed\n\nOn Monday, Tom wrote:\n> Shall we raise them?' });
  const page = await openMailbox(mail.recipient);
  await getMailRow(page, 'Price list').click();
  await expect(getButton(page, 'Show quoted text')).toBeVisible();
  await expect(getText(page, 'Shall we raise them?')).toHaveCount(0);

  await getButton(page, 'Show quoted text').click();
  await expect(getText(page, 'Shall we raise them?')).toBeVisible();
  await expectAccessible(page);
});

test('a reply that arrives in an open conversation is shown and read', async ({
  mail,
  openMailbox,
}) => {
  const { id } = await mail.submitMail();
  const page = await openMailbox(mail.recipient);
  await getMailRow(page, 'Price list').click();
  await expect(getButton(page, 'Reply')).toBeVisible();

  await mail.submitMail({ replyToId: id, body: 'One correction' });
  await expect(getText(page, /^One correction$/)).toBeVisible();
  await expectFolderSubjects(mail.recipient, 'inbox', [], 'filter=unread');
});

test('a search result opens beyond the first page of its conversation', async ({
  mail,
  openMailbox,
}) => {
  const { id } = await mail.submitMail({ body: 'The first offer' });
  for (let index = 0; index < CONVERSATION_PAGE_SIZE; index += 1) {
    await mail.submitMail({ subject: 'Re: Price list', replyToId: id });
  }
  const page = await openMailbox(mail.recipient);
  await getInput(page, 'Search Inbox').fill('offer');
  await getMailRow(page, 'Price list').click();
  await expect(getButton(page, 'Reply')).toBeVisible();
  await expect(getText(page, 'The first offer')).toBeInViewport();
});

test('opened mail can be read and answered offline', async ({ mail, openMailbox }) => {
  await mail.submitMail();
  const page = await openMailbox(mail.recipient);
  await getMailRow(page, 'Price list').click();
  await expect(getButton(page, 'Reply')).toBeVisible();
  await getButton(page, 'Back').click();
  await setOffline(page, true);

  await getMailRow(page, 'Price list').click();
  await getButton(page, 'Reply').click();
  await expect(getInput(page, 'Subject')).toHaveValue('Re: Price list');
});

test("outside mail is not shown under a colleague's name", async ({
  server,
  mail,
  openMailbox,
}) => {
  await sendOutsideMail(server, mail, { from: { name: mail.sender.name, address: mail.outsider } });
  const page = await openMailbox(mail.recipient);
  await expect(getMailRow(page, 'Order')).toContainText('Outside sender');

  await getMailRow(page, 'Order').click();
  await expect(getText(page, 'This may not be from a colleague')).toBeVisible();
  await expect(getText(page, mail.outsider)).toBeVisible();
  await expect(getText(page, mail.sender.name)).toHaveCount(0);
  await expectAccessible(page);
});

test('the original of outside mail can be downloaded', async ({ server, mail, openMailbox }) => {
  await sendOutsideMail(server, mail);
  const page = await openMailbox(mail.recipient);
  await getMailRow(page, 'Order').click();
  await getButton(page, 'More for this mail').click();
  const original = await downloadText(page, getSheetButton(page, 'Download original'));
  expect(original).toContain('Subject: Order');
});

test('Block sender files this mail and the next in Junk', async ({ server, mail, openMailbox }) => {
  await sendOutsideMail(server, mail);
  const page = await openMailbox(mail.recipient);
  await getMailRow(page, 'Order').click();
  await getButton(page, 'More for this mail').click();
  await getSheetButton(page, 'Block sender').click();
  await getButton(page, 'Block').click();
  await expect(getText(page, 'Nothing in Inbox')).toBeVisible();

  await sendOutsideMail(server, mail, { subject: 'Reminder' });
  await expectFolderSubjects(mail.recipient, 'junk', ['Reminder', 'Order']);
});

test('a sender unblocked in More reaches the Inbox again', async ({ server, mail, openApp }) => {
  await mail.recipient.post('/mail/blocked-senders', { address: mail.outsider });
  const page = await openApp(mail.recipient);
  await openSetting(page, 'Mail settings');
  await getButton(page, `Unblock ${mail.outsider}`).click();
  await expect(getText(page, 'Nobody is blocked')).toBeVisible();
  await expectAccessible(page);

  await sendOutsideMail(server, mail);
  await expectFolderSubjects(mail.recipient, 'inbox', ['Order']);
});

test('a signature set in More is saved', async ({ mail, openApp }) => {
  const signature = 'Tom Reyes\nSales, 서울';
  const page = await openApp(mail.recipient);
  await openSetting(page, 'Mail settings');
  await getButton(page, 'Add a signature').click();
  await getInput(page, 'Signature').fill(signature);
  await getButton(page, 'Save signature').click();
  await expect(getButton(page, 'Edit signature')).toBeVisible();
  expect(await mail.recipient.get('/mail/signature')).toEqual({ signature });
});
