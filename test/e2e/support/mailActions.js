import { SECOND_MS } from '@intray/rules/limits.js';
import { UNDO_SEND_SECONDS } from '@intray/rules/mail/limits.js';
import { expect } from '@playwright/test';
import { getButton, getInput, getText, openTab } from './actions.js';

export const createTextFile = (name, content) => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(content),
});

export async function composeMail(page, { to, subject, body }) {
  await openTab(page, 'Home');
  await getButton(page, 'Write').click();
  await getButton(page.getByRole('dialog'), 'Mail').click();
  await getInput(page, 'To').fill(to);
  await getInput(page, 'To').press('Enter');
  await getInput(page, 'Subject').fill(subject);
  await getInput(page, 'Message').fill(body);
}

export async function setMailOptions(page, { password, isScheduled, approverName }) {
  await getButton(page, /^Options: /).click();
  if (password) {
    await page.getByRole('switch', { name: 'Secure' }).click();
    await getInput(page, 'Mail password').fill(password);
  }
  if (isScheduled) await page.getByRole('switch', { name: 'Scheduled' }).click();
  if (approverName) {
    await page.getByRole('switch', { name: 'Requires approval' }).click();
    await page.getByRole('radio', { name: approverName }).click();
  }
  await getButton(page, 'Done').click();
}

/** Taps Send and skips the time in which it could be undone. */
export async function sendMailAndSkipUndo(page, server) {
  await getButton(page, 'Send').click();
  await expect(getText(page, 'Mail is on its way')).toBeVisible();
  await server.advanceTime(UNDO_SEND_SECONDS * SECOND_MS);
}

export async function openNotification(page, text) {
  await openTab(page, 'Notifications');
  await page.getByRole('button', { name: text }).first().click();
}
