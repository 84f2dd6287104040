import { addDaysToDate, getZonedDate } from '@intray/rules/dates.js';
import { HOUR_MS } from '@intray/rules/limits.js';
import { expect } from '@playwright/test';
import { listMail } from '../support/mail.js';
import { expectAccessible } from './support/accessibility.js';
import { getButton, getInput, getText, pickDateTime } from './support/actions.js';
import { getMailRow, openFolder, sendMailAndSkipUndo } from './support/mailActions.js';
import { test } from './support/mailFixtures.js';

async function openMail(page, folder) {
  await openFolder(page, folder);
  await getMailRow(page, 'Price list').click();
}

test('a scheduled mail gets a new time and is then sent now', async ({ mail, openMailbox }) => {
  await mail.submitMail({ scheduledAt: mail.getTimeAfter(HOUR_MS) });
  const page = await openMailbox(mail.sender);
  await openMail(page, 'Scheduled');
  await getButton(page, 'Change time').click();
  await pickDateTime(page, 'Send date', addDaysToDate(getZonedDate(new Date(), 'Asia/Seoul'), 3));
  await pickDateTime(page, 'Send time', '07:45');
  await getButton(page, 'Save time').click();
  await expect(getText(page, /^Leaves .+, 07:45 Seoul time\.$/)).toBeVisible();

  await getButton(page, 'Send now').click();
  await getButton(page, 'Send').click();
  await getButton(page, 'Timeline').click();
  await expect(getText(page, 'Delivered to Tom Reyes')).toBeVisible();
});

test('unread mail is recalled', async ({ mail, openMailbox }) => {
  await mail.submitMail();
  const page = await openMailbox(mail.sender);
  await openMail(page, 'Sent');
  await getButton(page, 'Recall').click();
  await getButton(page, 'Recall mail').click();
  await expect(getText(page, /^Recalled$/)).toBeVisible();
  expect(await listMail(mail.recipient)).toEqual([]);
});

test('a generated new password opens the mail, and the sender sees who opened it', async ({
  mail,
  openMailbox,
}) => {
  const { id } = await mail.submitMail({
    secure: true,
    password: mail.password,
    cc: [mail.outsider],
  });
  const page = await openMailbox(mail.sender);
  await openMail(page, 'Sent');
  await getButton(page, 'New password').click();
  await getButton(page, 'Generate a password').click();
  const password = await getInput(page, 'Mail password').inputValue();
  await getButton(page, 'Set password').click();
  await expect(getInput(page, 'Mail password')).toHaveCount(0);

  await mail.recipient.post(`/mail/${id}/unlock`, { password });
  await expect(getText(page, /^Opened /)).toBeVisible();
  await expectAccessible(page);
});

test('a forward carries the files, the earlier text and the signature', async ({
  server,
  mail,
  openMailbox,
}) => {
  const { sender, recipient, approver } = mail;
  const file = await sender.uploadFile({ name: 'prices.txt', content: 'Ten bags' });
  await mail.submitMail({ attachmentIds: [file.id] });
  await recipient.put('/mail/signature', { signature: 'Tom, Sales' });
  const page = await openMailbox(recipient);
  await getMailRow(page, 'Price list').click();
  await getButton(page, 'Forward').click();
  await getInput(page, 'To').fill(`${approver.email},`);
  await sendMailAndSkipUndo(page, server);

  await expect.poll(() => listMail(approver)).toHaveLength(1);
  expect(await approver.get(`/mail/${(await listMail(approver))[0].id}`)).toMatchObject({
    subject: 'Fwd: Price list',
    body: expect.stringMatching(/Tom, Sales[^]+Our new prices/),
    attachments: [{ name: 'prices.txt' }],
  });
});
