import { writeFile } from 'node:fs/promises';
import { MEGABYTE, MINUTE_MS } from '@intray/rules/limits.js';
import { MAX_HOLD_SECONDS, UNDO_SEND_SECONDS } from '@intray/rules/mail/limits.js';
import { expect } from '@playwright/test';
import { listMail } from '../support/mail.js';
import { expectAccessible } from './support/accessibility.js';
import { getButton, getInput, getText, setOffline, signIn } from './support/actions.js';
import { attachFile, createTextFile } from './support/files.js';
import { composeMail, getMailRow, openFolder, sendMailAndSkipUndo } from './support/mailActions.js';
import { test } from './support/mailFixtures.js';
import { suspendToastTimeouts } from './support/toasts.js';

const CONTENT = { subject: 'Price list', body: '10*20*30 <b>bags</b>\n견적 확인' };
const FILE = createTextFile('견적서.txt', 'ten bags');

// On a slow machine, the server could otherwise release the mail before Undo is tapped.
function extendUndoPeriod(route) {
  const body = route.request().postDataJSON();
  expect(body.holdSeconds).toBe(UNDO_SEND_SECONDS);
  return route.continue({ postData: { ...body, holdSeconds: MAX_HOLD_SECONDS } });
}

test('Acceptance check 11: Attachment size', async ({ mail, openApp }) => {
  const { sender, recipient } = mail;
  const page = await openApp(sender);
  await composeMail(page, { ...CONTENT, to: recipient.name });
  // Playwright copies a buffer into the page as base64, which can time out at this size.
  const videoPath = test.info().outputPath('video.bin');
  await writeFile(videoPath, Buffer.alloc(30 * MEGABYTE));
  await suspendToastTimeouts(page);
  await attachFile(page, videoPath);
  await expect(
    getText(page, 'video.bin is too large. Each file can be at most 25 MB.'),
  ).toBeVisible();
  await expect(getButton(page, 'Remove video.bin')).toHaveCount(0);
  await expectAccessible(page);
});

test('Undo reopens the mail with its file, and it is not delivered', async ({
  server,
  mail,
  openApp,
}) => {
  const { sender, recipient } = mail;
  const page = await openApp(sender);
  await composeMail(page, { ...CONTENT, to: recipient.name });
  await attachFile(page, FILE);
  await expect(getButton(page, `Remove ${FILE.name}`)).toBeVisible();
  await suspendToastTimeouts(page);
  await page.route(`${server.url}/mail`, extendUndoPeriod);
  await getButton(page, 'Send').click();
  await getButton(page, 'Undo').click();
  await expect(getInput(page, 'Message')).toHaveValue(CONTENT.body);
  await expect(getButton(page, `Remove ${FILE.name}`)).toBeVisible();
  await server.advanceTime(MINUTE_MS);
  expect(await listMail(recipient)).toEqual([]);
});

test('a mail written offline survives a restart and is sent with one tap', async ({
  server,
  mail,
  openApp,
}) => {
  const { sender, recipient } = mail;
  const page = await openApp(sender);
  await setOffline(page, true);
  await composeMail(page, { ...CONTENT, to: recipient.email });
  await attachFile(page, FILE);
  await expect(getText(page, 'Uploads when you are online')).toBeVisible();
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Open')).toBeVisible();

  await setOffline(page, false);
  await page.reload();
  await suspendToastTimeouts(page);
  await getButton(page, 'Send now').click();
  await expect(getText(page, 'Mail is on its way')).toBeVisible();
  await server.advanceTime(MINUTE_MS);
  await expect
    .poll(() => listMail(recipient))
    .toMatchObject([{ subject: CONTENT.subject, hasAttachments: true }]);
});

test('a send whose response was lost is delivered once', async ({ server, mail, openApp }) => {
  const { sender, recipient } = mail;
  const page = await openApp(sender);
  await composeMail(page, { ...CONTENT, to: recipient.name });
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await page.route(`${server.url}/mail`, dropResponse, { times: 1 });
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Send now')).toBeVisible();
  await server.advanceTime(MINUTE_MS);
  await expect.poll(() => listMail(recipient)).toHaveLength(1);

  await suspendToastTimeouts(page);
  await getButton(page, 'Send now').click();
  await expect(getText(page, 'Mail sent')).toBeVisible();
  expect(await listMail(recipient, 'inbox', 'threads=false')).toHaveLength(1);
});

test('a slow send is not offered again until it has failed', async ({ server, mail, openApp }) => {
  const { sender, recipient } = mail;
  const page = await openApp(sender);
  await composeMail(page, { ...CONTENT, to: recipient.name });
  const heldRoutes = [];
  await page.route(`${server.url}/mail`, (route) => heldRoutes.push(route));
  await getButton(page, 'Send').click();
  await expect.poll(() => heldRoutes.length).toBe(1);
  await getButton(page, 'Back').click();
  await expect(getText(page, /^Sending$/)).toBeVisible();
  await expect(getButton(page, 'Send now')).toHaveCount(0);

  await heldRoutes[0].abort();
  await expect(getButton(page, 'Send now')).toBeVisible();
});

test('a mail refused with a 401 is still there after the next sign-in', async ({
  server,
  mail,
  openApp,
}) => {
  const { sender, recipient } = mail;
  const page = await openApp(sender);
  await composeMail(page, { ...CONTENT, to: recipient.name });
  const removeSession = (route) =>
    route.continue({ headers: { 'content-type': 'application/json' } });
  await page.route(`${server.url}/mail`, removeSession, { times: 1 });
  await getButton(page, 'Send').click();
  await signIn(page, sender);
  await suspendToastTimeouts(page);
  await getButton(page, 'Send now').click();
  await expect(getText(page, 'Mail is on its way')).toBeVisible();
});

test('a half-typed address stops the send instead of being dropped', async ({ mail, openApp }) => {
  const { sender, recipient } = mail;
  const page = await openApp(sender);
  await composeMail(page, { ...CONTENT, to: recipient.name });
  await getInput(page, 'To').fill('sam@cafe.example, lee.cafe.example');
  await getButton(page, 'Send').click();
  await expect(getText(page, '“lee.cafe.example” is not a mail address')).toBeVisible();
  expect(await listMail(sender, 'scheduled')).toEqual([]);
});

test('with outside mail switched off, an outside Bcc is refused at compose', async ({
  mail,
  openApp,
}) => {
  const { company, sender, recipient, outsider } = mail;
  await company.admin.patch('/company', { externalMailAllowed: false });
  const page = await openApp(sender);
  await composeMail(page, { ...CONTENT, to: recipient.name });
  await getButton(page, 'Cc, Bcc').click();
  await getInput(page, 'Bcc').fill(`${outsider},`);
  await expect(getText(page, 'Outside mail is switched off')).toBeVisible();
  await getButton(page, 'Send').click();
  await expect(getText(page, 'does not allow mail to outside addresses')).toBeVisible();
});

test("a draft changed on another device keeps this device's text", async ({
  server,
  mail,
  openApp,
}) => {
  const { sender, recipient, saveDraft, reloadMail } = mail;
  const page = await openApp(sender);
  await composeMail(page, { ...CONTENT, to: recipient.name, body: 'First text' });
  await expect.poll(() => listMail(sender, 'drafts')).toMatchObject([{ preview: 'First text' }]);
  const { id, version } = await reloadMail((await listMail(sender, 'drafts'))[0]);
  await saveDraft(id, { version, body: 'Tablet text' });

  await getInput(page, 'Message').fill('Phone text');
  await getButton(page, 'Keep as new').click();
  await expect(getButton(page, 'Keep as new')).toHaveCount(0);
  await sendMailAndSkipUndo(page, server);
  await expect.poll(() => listMail(recipient)).toMatchObject([{ preview: 'Phone text' }]);
  expect(await listMail(sender, 'drafts')).toMatchObject([{ preview: 'Tablet text' }]);
});

test('a synced draft opens while the request for its server copy hangs', async ({
  server,
  mail,
  openMailbox,
}) => {
  const page = await openMailbox(mail.sender);
  await openFolder(page, 'Drafts');
  await getButton(page, 'New mail').click();
  const saveResponse = page.waitForResponse((response) => response.request().method() === 'PUT');
  await getInput(page, 'Subject').fill('Ideas');
  const { id } = await (await saveResponse).json();
  await getButton(page, 'Back').click();

  await page.route(`${server.url}/mail/${id}`, () => {});
  await Promise.all([
    page.waitForRequest(`${server.url}/mail/${id}`),
    getMailRow(page, 'Ideas').click(),
  ]);
  await expect(getInput(page, 'Subject')).toHaveValue('Ideas');
});
