import { getZonedDateTime } from '@intray/rules/dates.js';
import { MINUTE_MS } from '@intray/rules/limits.js';
import { expect } from '@playwright/test';
import { createRandomPin, setRandomPin, WRONG_PIN } from '../support/notes.js';
import { expectAccessible } from './support/accessibility.js';
import {
  addRecipient,
  getButton,
  getInput,
  getRadio,
  getSwitch,
  getText,
  openModule,
  pickDateTime,
  setOffline,
} from './support/actions.js';
import { attachFile, createTextFile } from './support/files.js';
import { test as base } from './support/fixtures.js';
import { suspendToastTimeouts } from './support/toasts.js';

const BODY = 'Cupping at three';
const BODY_PATTERN = new RegExp(BODY);

const test = base.extend({
  sender: async ({ company }, use) => use(await company.addMember('Mina Seo')),
  recipient: async ({ company }, use) => use(await company.addMember('Daniel Cho')),
});

const listInbox = async (member) => (await member.get('/notes')).items;

async function composeNote(page, recipient) {
  await openModule(page, 'Notes');
  await getButton(page, 'New note').click();
  await addRecipient(page, 'To', recipient.name);
  await getInput(page, 'Note').fill(BODY);
}

async function pickSendTime(page, { timeZone }, delayMinutes) {
  const { date, time } = getZonedDateTime(Date.now() + delayMinutes * MINUTE_MS, timeZone);
  await getSwitch(page, 'Scheduled').check();
  await pickDateTime(page, 'Send date', date);
  await pickDateTime(page, 'Send time', time);
}

async function openSecureNote({ sender, recipient, openApp }) {
  await sender.post('/notes', { recipientIds: [recipient.id], body: BODY, secure: true });
  const page = await openApp(recipient);
  await openModule(page, 'Notes');
  await getButton(page, /Secure note/).click();
  return page;
}

async function reopenSecureNote(page) {
  await getButton(page, 'Back').click();
  await getButton(page, /Secure note/).click();
}

async function submitPin(page, pin) {
  await getInput(page, 'PIN').fill(pin);
  await getButton(page, 'Unlock').click();
}

async function enableBiometrics(page, pin) {
  page.on('dialog', (dialog) => dialog.accept());
  await getSwitch(page, 'Use biometrics next time').check();
  await submitPin(page, pin);
  await expect(getText(page, BODY)).toBeVisible();
  await reopenSecureNote(page);
}

test('Acceptance check 3: Scheduled note', async ({
  server,
  company,
  sender,
  recipient,
  openApp,
}) => {
  const recipientPage = await openApp(recipient);
  await openModule(recipientPage, 'Notes');
  const page = await openApp(sender);
  await composeNote(page, recipient);

  await pickSendTime(page, company, 2);
  await getButton(page, 'Schedule').click();
  await expect(getText(page, 'Choose a time at least 5 minutes from now')).toBeVisible();

  await pickSendTime(page, company, 10);
  await getButton(page, 'Schedule').click();
  await getRadio(page, 'Scheduled').click();
  await expect(getButton(page, BODY_PATTERN)).toContainText('Seoul time');

  await server.advanceTime(5 * MINUTE_MS);
  expect(await listInbox(recipient)).toEqual([]);
  await server.advanceTime(5 * MINUTE_MS);
  await expect(getButton(recipientPage, BODY_PATTERN)).toBeVisible();
  await expect(getText(page, 'No scheduled notes')).toBeVisible();
});

test("opening a note clears Home's unread count", async ({ sender, recipient, openApp }) => {
  await sender.post('/notes', { recipientIds: [recipient.id], body: BODY });
  const page = await openApp(recipient);
  await getButton(page, 'Unread notes: 1').click();
  await getButton(page, BODY_PATTERN).click();
  await expect.poll(() => listInbox(recipient)).toMatchObject([{ readBy: [recipient.id] }]);
  await expectAccessible(page);
  await page.reload();
  await expect(getButton(page, 'Unread notes: 0')).toBeVisible();
});

test('a note written offline is sent once on reconnect', async ({ sender, recipient, openApp }) => {
  const page = await openApp(sender);
  await composeNote(page, recipient);
  await setOffline(page, true);
  await attachFile(page, createTextFile('beans.txt', 'Guji'));
  await expect(getText(page, 'beans.txt')).toBeVisible();
  await getButton(page, 'Send').click();
  await expect(getText(page, 'Waiting to send')).toBeVisible();

  await setOffline(page, false);
  await expect(getText(page, 'Waiting to send')).toBeHidden();
  const expectedNote = { body: BODY, attachments: [{ name: 'beans.txt' }] };
  expect(await listInbox(recipient)).toMatchObject([expectedNote]);
});

test('a slow send does not close the screen opened meanwhile', async ({
  sender,
  recipient,
  openApp,
}) => {
  const page = await openApp(sender);
  await composeNote(page, recipient);
  async function openAnotherComposer(route) {
    await getButton(page, 'Back').click();
    await getButton(page, 'New note').click();
    await route.continue();
  }
  await page.route('**/notes', openAnotherComposer, { times: 1 });

  await suspendToastTimeouts(page);
  await getButton(page, 'Send').click();
  await expect(getText(page, 'Note sent')).toBeVisible();
  await expect(getInput(page, 'Note')).toBeVisible();
});

test('a refused queued note shows why and keeps its text', async ({
  server,
  company,
  sender,
  recipient,
  openApp,
}) => {
  const page = await openApp(sender);
  await composeNote(page, recipient);
  await pickSendTime(page, company, 10);
  await setOffline(page, true);
  await getButton(page, 'Schedule').click();
  await expect(getText(page, 'Waiting to send')).toBeVisible();
  await server.advanceTime(15 * MINUTE_MS);

  await setOffline(page, false);
  await getButton(page, /Not sent.*at least 5 minutes from now/).click();
  await getSwitch(page, 'Scheduled').uncheck();
  await getButton(page, 'Send').click();
  await expect.poll(() => listInbox(recipient)).toMatchObject([{ body: BODY }]);
});

test('a secure note needs the PIN each time it is opened', async ({
  sender,
  recipient,
  openApp,
}) => {
  const pin = createRandomPin();
  const page = await openSecureNote({ sender, recipient, openApp });
  await getButton(page, 'Set a PIN').click();
  await getInput(page, 'Account password').fill(recipient.password);
  await getInput(page, 'New PIN').fill(pin);
  await expectAccessible(page);
  await getButton(page, 'Save PIN').click();

  await submitPin(page, WRONG_PIN);
  await expect(getText(page, 'Wrong PIN').first()).toBeVisible();
  await submitPin(page, pin);
  await expect(getText(page, BODY)).toHaveCSS('user-select', 'none');
  await expect(getButton(page, 'Forward')).toBeHidden();

  await reopenSecureNote(page);
  await expect(getInput(page, 'PIN')).toHaveValue('');
  await expect(page.getByText(BODY)).toHaveCount(0);
});

test('a biometric check opens a secure note', async ({ sender, recipient, openApp }) => {
  const pin = await setRandomPin(recipient);
  const page = await openSecureNote({ sender, recipient, openApp });
  await enableBiometrics(page, pin);
  await getButton(page, 'Unlock with biometrics').click();
  await expect(getText(page, BODY)).toBeVisible();
});

test('a PIN reset elsewhere ends biometric unlock', async ({ sender, recipient, openApp }) => {
  const pin = await setRandomPin(recipient);
  const page = await openSecureNote({ sender, recipient, openApp });
  await enableBiometrics(page, pin);
  await setRandomPin(recipient);
  await suspendToastTimeouts(page);
  await getButton(page, 'Unlock with biometrics').click();
  await expect(getText(page, 'Your PIN has changed')).toBeVisible();
  await expect(getButton(page, 'Unlock with biometrics')).toBeHidden();
});
