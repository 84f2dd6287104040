import { expect } from '@playwright/test';
import { expectAccessible } from './support/accessibility.js';
import { getButton, getInput, getText, setOffline } from './support/actions.js';
import { getMailRow, openFolder } from './support/mailActions.js';
import { test } from './support/mailFixtures.js';

const BODY = 'Your new band is B4';

const sendSecureMail = (mail, fields) =>
  mail.submitMail({ body: BODY, secure: true, password: mail.password, ...fields });

async function submitPassword(page, password) {
  await getInput(page, 'Mail password').fill(password);
  await getButton(page, 'Unlock').click();
}

async function openUnlockedMail({ mail, openMailbox }) {
  const page = await openMailbox(mail.recipient);
  await getMailRow(page, 'Price list').click();
  await submitPassword(page, mail.password);
  await expect(getText(page, BODY)).toBeVisible();
  return page;
}

test('a wrong password keeps secure mail locked', async ({ mail, openMailbox }) => {
  await sendSecureMail(mail, { hint: 'The usual one' });
  const page = await openMailbox(mail.recipient);
  await getMailRow(page, 'Price list').click();
  await expect(getText(page, 'Hint: The usual one')).toBeVisible();

  await submitPassword(page, `${mail.password}x`);
  await expect(page.getByRole('alert').first()).toContainText(/password/i);
  await expect(getText(page, BODY)).toHaveCount(0);
  await expectAccessible(page);
});

test('unlocked mail locks again when another screen covers it', async ({ mail, openMailbox }) => {
  await sendSecureMail(mail);
  const page = await openUnlockedMail({ mail, openMailbox });
  await getButton(page, 'Reply').click();
  await expect(getInput(page, 'Subject')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getInput(page, 'Mail password')).toHaveValue('');
  await expect(page.getByText(BODY)).toHaveCount(0);
});

test('unlocked mail cannot be selected, forwarded or filed', async ({ mail, openMailbox }) => {
  await sendSecureMail(mail);
  const page = await openUnlockedMail({ mail, openMailbox });
  await expect(getText(page, BODY)).toHaveCSS('user-select', 'none');
  await getButton(page, 'More for this mail').click();
  await expect(getButton(page, 'View profile')).toBeVisible();
  await expect(getText(page, /^(Forward|File in archive)$/)).toHaveCount(0);
});

test('a secure file is previewed without Download or Share', async ({ mail, openMailbox }) => {
  const file = await mail.sender.uploadFile({ name: 'bands.txt', content: 'B4 starts at 52,000' });
  await sendSecureMail(mail, { attachmentIds: [file.id] });
  const page = await openUnlockedMail({ mail, openMailbox });
  await getButton(page, /^bands\.txt/).click();
  await expect(getText(page, 'B4 starts at 52,000')).toBeVisible();
  await expect(getButton(page, /^(Download|Share)$/)).toHaveCount(0);
});

test('revoking access closes mail that is open', async ({ mail, openMailbox }) => {
  const { id } = await sendSecureMail(mail);
  const page = await openUnlockedMail({ mail, openMailbox });
  await mail.sender.post(`/mail/${id}/revoke`, {});
  await expect(getText(page, 'The sender has withdrawn access')).toBeVisible();
  await expect(page.getByText(BODY)).toHaveCount(0);
});

test('the sender needs a connection but no password to read secure mail', async ({
  mail,
  openMailbox,
}) => {
  await sendSecureMail(mail);
  const page = await openMailbox(mail.sender);
  await openFolder(page, 'Sent');
  await getMailRow(page, 'Price list').click();
  await expect(getText(page, BODY)).toBeVisible();
  await getButton(page, 'Back').click();
  await setOffline(page, true);

  await getMailRow(page, 'Price list').click();
  await expect(getText(page, 'Secure mail is never saved on this device')).toBeVisible();
  await expect(page.getByText(BODY)).toHaveCount(0);
});
