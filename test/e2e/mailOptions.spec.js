import { DAY_MS } from '@intray/rules/limits.js';
import { expect } from '@playwright/test';
import { getLinkToken, listMail, listRelayedMessages } from '../support/mail.js';
import { createRandomName } from '../support/testServer.js';
import { expectAccessible } from './support/accessibility.js';
import {
  getButton,
  getInput,
  getSheetButton,
  getText,
  openModule,
  openNotification,
  setOffline,
} from './support/actions.js';
import { dumpDeviceStorage } from './support/deviceStorage.js';
import { attachFile, chooseFile, createTextFile, downloadText } from './support/files.js';
import {
  composeMail,
  getMailRow,
  openFolder,
  sendMailAndSkipUndo,
  setMailOptions,
} from './support/mailActions.js';
import { test } from './support/mailFixtures.js';

async function submitDecision(page, label, comment = '') {
  await getButton(page, label).click();
  await getInput(page, 'Comment').fill(comment);
  await getSheetButton(page, label).click();
  await getButton(page, 'Done').click();
}

test('Acceptance check 4: Approval mail', async ({ mail, openApp }) => {
  const { sender, recipient, approver } = mail;
  const senderPage = await openApp(sender);
  await composeMail(senderPage, { to: recipient.name, subject: 'Price list', body: '20% off' });
  await setMailOptions(senderPage, { approverName: approver.name });
  await getButton(senderPage, 'Send').click();

  const approverPage = await openApp(approver);
  await getButton(approverPage, 'To approve: 1').click();
  await approverPage.getByRole('button', { name: 'Price list' }).click();
  await expect(getButton(approverPage, 'Approve and send now')).toBeVisible();
  await expectAccessible(approverPage);
  await submitDecision(approverPage, 'Reject', 'Offer 10% at most');

  await openNotification(senderPage, 'rejected your mail');
  await expect(getText(senderPage, `Rejected by ${approver.name}`)).toBeVisible();
  await expect(getText(senderPage, /^Offer 10% at most$/)).toBeVisible();
  expect(await listMail(sender, 'drafts')).toMatchObject([{ state: 'rejected' }]);
});

test('a secure, scheduled mail is rejected, edited, approved, opened by an outsider and answered', async ({
  server,
  mail,
  openApp,
}) => {
  const { sender, approver, outsider, password } = mail;
  const [senderPage, approverPage] = await Promise.all([openApp(sender), openApp(approver)]);

  await test.step('submit', async () => {
    await composeMail(senderPage, {
      to: outsider,
      subject: 'Contract',
      body: 'We offer 20 percent off.',
    });
    await attachFile(senderPage, createTextFile('terms.txt', 'Net 30'));
    await setMailOptions(senderPage, { password, isScheduled: true, approverName: approver.name });
    const sentence =
      /^Goes to Daniel Cho for approval, then leaves .+ Seoul time, locked with a password$/;
    await expect(getText(senderPage, sentence)).toBeVisible();
    await getButton(senderPage, 'Send').click();
  });

  await test.step('reject and edit', async () => {
    await openNotification(approverPage, 'Contract');
    await expect(getText(approverPage, `${outsider} · Outside`)).toBeVisible();
    await expect(getText(approverPage, 'We offer 20 percent off.')).toBeVisible();
    await submitDecision(approverPage, 'Reject', 'Too generous');
    await openNotification(senderPage, 'rejected your mail');
    await getInput(senderPage, 'Message').fill('We offer 10 percent off.');
    await getButton(senderPage, 'Send').click();
  });

  await test.step('approve and release', async () => {
    await openNotification(approverPage, /^Unread: .*Contract/);
    await expect(getText(approverPage, /^Too generous$/)).toBeVisible();
    await expect(getText(approverPage, /^20$/)).toHaveCSS('text-decoration-line', 'line-through');
    await submitDecision(approverPage, 'Approve');
    expect(listRelayedMessages(server, outsider)).toEqual([]);
    const [{ scheduledAt }] = await listMail(sender, 'scheduled');
    await server.advanceTime(new Date(scheduledAt) - server.clock.now());
    await expect.poll(() => listRelayedMessages(server, outsider)).toHaveLength(1);
  });

  await test.step('open and answer', async () => {
    const page = await openApp();
    await page.goto(`${server.url}/secure#${await getLinkToken(server, outsider)}`);
    await getInput(page, 'Password').fill(password);
    await getButton(page, 'Open mail').click();
    await expect(getText(page, 'We offer 10 percent off.')).toBeVisible();
    expect(await downloadText(page, getButton(page, 'Download terms.txt'))).toBe('Net 30');

    await getInput(page, 'Your reply').fill('Agreed');
    await chooseFile(page, getButton(page, 'Attach files'), createTextFile('signed.txt', 'Sam'));
    await getButton(page, 'Send securely').click();
    await expect(getText(page, 'Your reply was sent securely.')).toBeVisible();
    await expectAccessible(page);
  });

  await openNotification(senderPage, 'Re: Contract');
  await expect(getText(senderPage, 'Agreed')).toBeVisible();
  await expect(getText(senderPage, 'signed.txt')).toBeVisible();
});

test('a secure mail that was not sent asks for its password again', async ({ mail, openApp }) => {
  const { sender, recipient, password } = mail;
  const page = await openApp(sender);
  await composeMail(page, { to: recipient.name, subject: 'Salary', body: 'Private' });
  await setMailOptions(page, { password });
  await setOffline(page, true);
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Open')).toBeVisible();
  await setOffline(page, false);
  await getButton(page, 'Send now').click();
  await expect(getInput(page, 'Mail password')).toHaveValue('');
});

test('an outsider with an expired link asks for more time', async ({ server, mail, openApp }) => {
  const { sender, outsider, password, submitMail, reloadMail } = mail;
  const sentMail = await submitMail({ to: [outsider], secure: true, password, linkDays: 1 });
  await expect
    .poll(() => reloadMail(sentMail))
    .toMatchObject({ deliveries: [{ state: 'handedOver' }] });
  await server.advanceTime(DAY_MS);
  const page = await openApp();
  await page.goto(`${server.url}/secure#${await getLinkToken(server, outsider)}`);
  await expect(getText(page, 'This link has expired')).toBeVisible();
  await getButton(page, 'Ask for more time').click();
  await expect(getText(page, 'The sender has been asked.')).toBeVisible();
  expect((await sender.get('/notifications')).items[0].text).toContain('more time');
});

test('mail made secure after its first autosave leaves nothing on either device', async ({
  server,
  mail,
  openApp,
}) => {
  const { sender, recipient, password } = mail;
  const marker = createRandomName('marker');
  const [senderPage, recipientPage] = await Promise.all([openApp(sender), openApp(recipient)]);
  await composeMail(senderPage, { to: recipient.name, subject: 'Salary review', body: marker });
  await attachFile(senderPage, createTextFile(`${marker}.txt`, marker));
  await expect.poll(() => listMail(sender, 'drafts')).toMatchObject([{ hasAttachments: true }]);
  // Opening Drafts caches its list, with the preview of the draft.
  await getButton(senderPage, 'Back').click();
  await openModule(senderPage, 'Mail');
  await openFolder(senderPage, 'Drafts');
  await getMailRow(senderPage, 'Salary review').click();
  await setMailOptions(senderPage, { password });
  const draftStorage = await dumpDeviceStorage(senderPage);
  expect([draftStorage.includes(marker), draftStorage.includes(password)]).toEqual([true, false]);
  await sendMailAndSkipUndo(senderPage, server);

  await openFolder(senderPage, 'Sent');
  await getMailRow(senderPage, 'Salary review').click();
  await openNotification(recipientPage, 'Salary review');
  await getInput(recipientPage, 'Mail password').fill(password);
  await getInput(recipientPage, 'Mail password').press('Enter');
  for (const page of [senderPage, recipientPage]) {
    await expect(getText(page, `${marker}.txt`)).toBeVisible();
    await expect
      .poll(() => dumpDeviceStorage(page))
      .not.toMatch(new RegExp(`${marker}|${password}`));
    expect(await dumpDeviceStorage(page)).toContain('Salary review');
  }
});
