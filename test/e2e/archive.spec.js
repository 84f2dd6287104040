import { expect } from '@playwright/test';
import { expectAccessible } from './support/accessibility.js';
import {
  addRecipient,
  getButton,
  getConfirmationButton,
  getInput,
  getRadio,
  getSheetButton,
  getText,
  openModule,
  setOffline,
} from './support/actions.js';
import { chooseFile, createTextFile, downloadText } from './support/files.js';
import { test } from './support/fixtures.js';
import { suspendToastTimeouts } from './support/toasts.js';

const FILE_NAME = '견적서 "final".txt';
const FILE_TEXT = 'House espresso, 28,000 KRW';

async function createItem(owner) {
  const file = await owner.uploadFile({ name: 'Prices.txt', content: FILE_TEXT });
  return owner.post('/archive', { fileId: file.id });
}

async function uploadFile(page) {
  await getButton(page, 'Upload').first().click();
  await chooseFile(page, getButton(page, 'Files'), createTextFile(FILE_NAME, FILE_TEXT));
}

async function chooseItemAction(page, label) {
  await getButton(page, 'Options for Prices.txt').click();
  await getButton(page, label).click();
}

test('an uploaded file is previewed and downloads unchanged', async ({ company, openApp }) => {
  const page = await openApp(company.admin);
  await openModule(page, 'Archive');
  await expect(getText(page, 'Nothing filed yet')).toBeVisible();
  await uploadFile(page);
  await getButton(page, /^견적서/).click();
  await expect(getText(page, FILE_TEXT)).toBeVisible();
  await expectAccessible(page);

  expect(await downloadText(page, getButton(page, 'Download'))).toBe(FILE_TEXT);
});

test('a file picked offline is uploaded once on reconnect', async ({ company, openApp }) => {
  const page = await openApp(company.admin);
  await openModule(page, 'Archive');
  await setOffline(page, true);
  await uploadFile(page);
  await expect(getText(page, 'Uploads when you are online')).toBeVisible();

  await setOffline(page, false);
  await expect(getButton(page, `Options for ${FILE_NAME}`)).toBeVisible();
  expect((await company.admin.get('/archive')).items).toHaveLength(1);
});

test('an item is moved into a new folder', async ({ company, openApp }) => {
  await createItem(company.admin);
  const page = await openApp(company.admin);
  await openModule(page, 'Archive');
  await chooseItemAction(page, 'Move to folder');
  await getSheetButton(page, 'New folder').click();
  await getInput(page, 'Name').fill('Price lists');
  await getButton(page, 'Create folder').click();
  await getRadio(page, 'Price lists').click();
  await expectAccessible(page);

  await getButton(page, 'Price lists 1 item').click();
  await expect(getText(page, 'Prices.txt')).toBeVisible();
});

test('a colleague sees a shared item until its owner deletes it', async ({ company, openApp }) => {
  await createItem(company.admin);
  const colleaguePage = await openApp(await company.addMember('Mina Seo'));
  await openModule(colleaguePage, 'Archive');
  await getButton(colleaguePage, /^Shared with me/).click();
  const page = await openApp(company.admin);
  await openModule(page, 'Archive');

  await chooseItemAction(page, 'Share with members');
  await addRecipient(page, 'Shared with', 'Mina Seo');
  await getButton(page, 'Save').click();
  await expect(getText(colleaguePage, 'Shared by Ada Admin')).toBeVisible();

  await chooseItemAction(page, 'Delete');
  await getConfirmationButton(page, 'Delete').click();
  await expect(getText(colleaguePage, 'Nothing shared with you yet')).toBeVisible();
});

test('a preview that failed offline loads on reconnect', async ({ company, openApp }) => {
  await createItem(company.admin);
  const page = await openApp(company.admin);
  await openModule(page, 'Archive');
  await getButton(page, /^Prices.txt/).click();
  await expect(getText(page, FILE_TEXT)).toBeVisible();
  await getButton(page, 'Back').click();
  await setOffline(page, true);
  await getButton(page, /^Prices.txt/).click();
  await expect(getText(page, 'Connection required')).toBeVisible();

  await setOffline(page, false);
  await expect(getText(page, FILE_TEXT)).toBeVisible();
});

test('an approval document is filed with its attachment', async ({ company, openApp }) => {
  const author = await company.addMember('Mina Seo');
  const template = await company.admin.post('/approvals/templates', {
    name: 'Purchase request',
    fields: [{ key: 'amount', label: 'Amount', type: 'number' }],
    defaultLine: [company.admin.id],
  });
  const file = await author.uploadFile({ name: 'Prices.txt', content: FILE_TEXT });
  await author.post('/approvals', {
    templateId: template.id,
    values: { amount: 1200 },
    attachmentIds: [file.id],
  });
  const page = await openApp(company.admin);
  await openModule(page, 'Approvals');
  await getButton(page, /Purchase request/).click();

  await suspendToastTimeouts(page);
  await getButton(page, 'File in archive').click();
  await getRadio(page, 'No folder').click();
  await getButton(page, 'Open').click();
  await expect(getText(page, 'Amount: 1,200')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, /^Prices.txt/).click();
  await expect(getText(page, FILE_TEXT)).toBeVisible();
});
