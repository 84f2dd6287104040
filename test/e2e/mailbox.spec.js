import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { expectAccessible } from './support/accessibility.js';
import {
  getButton,
  getCheckbox,
  getInput,
  getRadio,
  getText,
  setOffline,
} from './support/actions.js';
import { expectFolderSubjects, getMailRow, openFolder, swipeRow } from './support/mailActions.js';
import { test } from './support/mailFixtures.js';
import { suspendToastTimeouts } from './support/toasts.js';

const SHORT_SWIPE = 120;
const FULL_SWIPE = 280;

async function trashMail(page, subject) {
  await getCheckbox(page, `Select ${subject}`).click();
  await getButton(page, 'Move to Trash').click();
}

test('seven rows fit a phone screen', async ({ mail, openMailbox }) => {
  for (let index = 7; index >= 1; index -= 1) await mail.submitMail({ subject: `Order ${index}` });
  const page = await openMailbox(mail.recipient);
  await expect(getMailRow(page, 'Order 7')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
});

test('chips and the search field narrow the list', async ({ mail, openMailbox }) => {
  const { id } = await mail.submitMail({ subject: 'Lunch' });
  await mail.submitMail({ subject: 'Quote', body: '성수점 견적서' });
  await mail.recipient.patch('/mail', { ids: [id], starred: true });
  const page = await openMailbox(mail.recipient);

  await getRadio(page, 'Starred').click();
  await expect(getMailRow(page, 'Lunch')).toBeVisible();
  await expect(getMailRow(page, 'Quote')).toHaveCount(0);

  await getInput(page, 'Search Inbox').fill('견적');
  await expect(getText(page, 'No matching mail')).toBeVisible();
  await getRadio(page, 'All').click();
  await expect(getMailRow(page, 'Quote')).toBeVisible();
  await expect(getMailRow(page, 'Lunch')).toHaveCount(0);
});

test('a short swipe reveals actions without opening the mail', async ({ mail, openMailbox }) => {
  await mail.submitMail();
  const page = await openMailbox(mail.recipient);
  await swipeRow(getMailRow(page, 'Price list'), SHORT_SWIPE);
  await getButton(page, 'Star').click();
  await expect(getCheckbox(page, 'Star Price list')).toBeChecked();
  await expectFolderSubjects(mail.recipient, 'inbox', ['Price list'], 'filter=starred');
});

test('Undo returns a whole conversation that a full swipe trashed', async ({
  mail,
  openMailbox,
}) => {
  const { id } = await mail.submitMail();
  await mail.submitMail({ subject: 'Re: Price list', replyToId: id });
  const subjects = ['Re: Price list', 'Price list'];
  const page = await openMailbox(mail.recipient);

  await suspendToastTimeouts(page);
  await swipeRow(getMailRow(page, 'Re: Price list'), -FULL_SWIPE);
  await expect(getText(page, 'Nothing in Inbox')).toBeVisible();
  await expectFolderSubjects(mail.recipient, 'trash', subjects, 'threads=false');

  await getButton(page, 'Undo').click();
  await expect(getMailRow(page, 'Re: Price list')).toBeInViewport({ ratio: 1 });
  await expectFolderSubjects(mail.recipient, 'inbox', subjects, 'threads=false');
});

test('selected mail moves to a new folder', async ({ mail, openMailbox }) => {
  for (const subject of ['Lunch', 'Order', 'Quote']) await mail.submitMail({ subject });
  const page = await openMailbox(mail.recipient);

  await getMailRow(page, 'Order').hover();
  await page.mouse.down();
  await expect(getCheckbox(page, 'Select Order')).toBeChecked();
  await page.mouse.up();
  await getMailRow(page, 'Quote').click();
  await expectAccessible(page);

  await getButton(page, 'Move to folder').click();
  await getButton(page, 'New folder').click();
  await getInput(page, 'Name').fill('Customers');
  await getButton(page, 'Create folder').click();
  await getRadio(page, 'Customers').click();

  await expectFolderSubjects(mail.recipient, 'inbox', ['Lunch']);
  await openFolder(page, 'Customers, 2 unread');
  await expect(getMailRow(page, 'Quote')).toBeVisible();
});

test('deleting a folder keeps its mail', async ({ mail, openMailbox }) => {
  const { id } = await mail.submitMail();
  const folder = await mail.recipient.post('/mail/folders', { name: 'Customers' });
  await mail.recipient.patch('/mail', { ids: [id], folder: folder.id });
  const page = await openMailbox(mail.recipient);

  await openFolder(page, 'Customers');
  await getButton(page, 'Folder options').click();
  await getButton(page, 'Delete folder').click();
  await getButton(page, 'Delete').click();
  await expect(getInput(page, 'Search Inbox')).toBeVisible();
  await expect(getMailRow(page, 'Price list')).toBeVisible();
});

test('offline changes show at once and reach the server later', async ({ mail, openMailbox }) => {
  for (const subject of ['Lunch', 'Order', 'Quote']) await mail.submitMail({ subject });
  const page = await openMailbox(mail.recipient);
  await expect(getMailRow(page, 'Lunch')).toBeVisible();
  await expect(getText(page, '3 unread')).toBeVisible();
  await setOffline(page, true);

  await getCheckbox(page, 'Star Quote').click();
  await suspendToastTimeouts(page);
  await trashMail(page, 'Lunch');
  await getButton(page, 'Undo').click();
  await trashMail(page, 'Order');
  await expect(getMailRow(page, 'Order')).toHaveCount(0);
  await expect(getText(page, '2 unread')).toBeVisible();

  await setOffline(page, false);
  await expectFolderSubjects(mail.recipient, 'trash', ['Order']);
  await expectFolderSubjects(mail.recipient, 'inbox', ['Quote'], 'filter=starred');
});

test('Restore returns mail to the folder it was trashed from', async ({ mail, openMailbox }) => {
  const { id } = await mail.submitMail();
  const folder = await mail.recipient.post('/mail/folders', { name: 'Customers' });
  await mail.recipient.patch('/mail', { ids: [id], folder: folder.id });
  await mail.recipient.patch('/mail', { ids: [id], folder: 'trash' });
  const page = await openMailbox(mail.recipient);

  await openFolder(page, 'Trash');
  await getMailRow(page, 'Price list').click();
  await getButton(page, 'Restore').click();
  await expect(getText(page, 'Nothing in Trash')).toBeVisible();
  await expectFolderSubjects(mail.recipient, folder.id, ['Price list']);
});

test('Trash is emptied only after a confirmation', async ({ mail, openMailbox }) => {
  const { id } = await mail.submitMail();
  await mail.recipient.patch('/mail', { ids: [id], folder: 'trash' });
  const page = await openMailbox(mail.recipient);
  await openFolder(page, 'Trash');

  await getButton(page, 'Empty Trash').click();
  await getButton(page, 'Cancel').click();
  await expectFolderSubjects(mail.recipient, 'trash', ['Price list']);

  await getButton(page, 'Empty Trash').click();
  await getButton(page, 'Delete all').click();
  await expect(getText(page, 'Nothing in Trash')).toBeVisible();
});

test('a draft written offline is listed once, before and after it syncs', async ({
  mail,
  openMailbox,
}) => {
  await mail.saveDraft(randomUUID());
  const page = await openMailbox(mail.sender);
  await openFolder(page, 'Drafts');
  await expect(getMailRow(page, 'Price list')).toBeVisible();
  await setOffline(page, true);

  await getButton(page, 'New mail').click();
  await getInput(page, 'Subject').fill('Ideas');
  await getButton(page, 'Back').click();
  await expect(getMailRow(page, 'Ideas')).toHaveCount(1);

  await setOffline(page, false);
  await expectFolderSubjects(mail.sender, 'drafts', ['Ideas', 'Price list']);
  await expect(getMailRow(page, 'Ideas')).toHaveCount(1);
});

test('beside the list, a conversation marked unread closes and stays unread', async ({
  mail,
  openMailbox,
}) => {
  await mail.submitMail();
  const page = await openMailbox(mail.recipient, { viewport: { width: 1100, height: 800 } });
  await getMailRow(page, 'Price list').click();
  await expect(getButton(page, 'Reply')).toBeVisible();
  await expectFolderSubjects(mail.recipient, 'inbox', [], 'filter=unread');
  await expectAccessible(page);

  await getCheckbox(page, 'Select Price list').click();
  await getButton(page, 'Mark as unread').first().click();
  await expect(getText(page, 'No mail selected')).toBeVisible();
  await expectFolderSubjects(mail.recipient, 'inbox', ['Price list'], 'filter=unread');
});
