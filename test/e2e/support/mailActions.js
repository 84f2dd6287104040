import { SECOND_MS } from '@intray/rules/limits.js';
import { UNDO_SEND_SECONDS } from '@intray/rules/mail/limits.js';
import { expect } from '@playwright/test';
import { listMail } from '../../support/mail.js';
import {
  getButton,
  getInput,
  getRadio,
  getSheetButton,
  getSwitch,
  getText,
  openComposer,
} from './actions.js';
import { suspendToastTimeouts } from './toasts.js';

export async function composeMail(page, { to, subject, body }) {
  await openComposer(page, 'Mail');
  await getInput(page, 'To').fill(to);
  await getInput(page, 'To').press('Enter');
  await getInput(page, 'Subject').fill(subject);
  await getInput(page, 'Message').fill(body);
}

export async function setMailOptions(page, { password, isScheduled, approverName }) {
  await getButton(page, /^Options: /).click();
  if (password) {
    await getSwitch(page, 'Secure').click();
    await getInput(page, 'Mail password').fill(password);
  }
  if (isScheduled) await getSwitch(page, 'Scheduled').click();
  if (approverName) {
    await getSwitch(page, 'Requires approval').click();
    await getRadio(page, approverName).click();
  }
  await getButton(page, 'Done').click();
}

/** Taps Send and skips the time in which it could be undone. */
export async function sendMailAndSkipUndo(page, server) {
  await suspendToastTimeouts(page);
  await getButton(page, 'Send').click();
  await expect(getText(page, 'Mail is on its way')).toBeVisible();
  await server.advanceTime(UNDO_SEND_SECONDS * SECOND_MS);
}

export const getMailRow = (page, subject) => page.getByRole('button', { name: `, ${subject},` });

export async function openFolder(page, name) {
  await getButton(page, 'Open folders').click();
  await getSheetButton(page, new RegExp(`^${name}(,|$)`)).click();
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
