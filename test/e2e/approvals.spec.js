import { expect } from '@playwright/test';
import { createApprovalFixture } from '../support/approvals.js';
import { expectAccessible } from './support/accessibility.js';
import {
  getButton,
  getConfirmationButton,
  getInput,
  getRadio,
  getSheetButton,
  getText,
  openModule,
  openTab,
  setOffline,
} from './support/actions.js';
import { attachFile, createTextFile } from './support/files.js';
import { test } from './support/fixtures.js';
import { suspendToastTimeouts } from './support/toasts.js';

const TITLE_PATTERN = /^Expense claim: Taxi to Incheon/;

const getSteps = (page, name = 'Approval line') =>
  page.getByRole('list', { name }).getByRole('listitem');

async function openDocument(page, filter) {
  await openModule(page, 'Approvals');
  await getRadio(page, filter).click();
  await getButton(page, TITLE_PATTERN).click();
}

async function fillExpenseClaim(page) {
  await openModule(page, 'Approvals');
  await getButton(page, 'New').click();
  await getButton(page, /^Expense claim/).click();
  await getInput(page, 'Purpose').fill('Taxi to Incheon');
  await getInput(page, 'Amount (KRW)').fill('48,000');
}

test('Acceptance check 1: Approval routing', async ({ company, openApp }) => {
  const { author, firstApprover, secondApprover } = await createApprovalFixture(company);
  const secondApproverPage = await openApp(secondApprover);
  await openTab(secondApproverPage, 'Notifications');

  const authorPage = await openApp(author);
  await fillExpenseClaim(authorPage);
  await attachFile(authorPage, createTextFile('receipt.txt', '48,000'));
  await expect(getText(authorPage, 'receipt.txt')).toBeVisible();
  await expectAccessible(authorPage);
  await getButton(authorPage, 'Submit').click();
  await expect(getSteps(authorPage)).toHaveText([/Daniel Cho.*Current/, /Grace Han.*Waiting/]);

  const firstApproverPage = await openApp(firstApprover);
  await openDocument(firstApproverPage, 'To approve');
  await expect(getText(firstApproverPage, 'receipt.txt')).toBeVisible();
  await expectAccessible(firstApproverPage);
  await getButton(firstApproverPage, 'Approve').click();
  await getSheetButton(firstApproverPage, 'Approve').click();

  await expect(getSteps(authorPage)).toHaveText([/Daniel Cho.*Approved/, /Grace Han.*Current/]);
  await expect(getText(authorPage, /^Pending$/)).toBeVisible();
  await expect(getButton(secondApproverPage, /Mina Seo asks you to approve/)).toBeVisible();
});

test('Acceptance check 2: Return and resubmit', async ({ company, openApp }) => {
  const { author, firstApprover, submitApproval } = await createApprovalFixture(company);
  await submitApproval();

  const approverPage = await openApp(firstApprover);
  await openDocument(approverPage, 'To approve');
  await getButton(approverPage, 'Return').click();
  await getSheetButton(approverPage, 'Return').click();
  await expect(getText(approverPage, 'Comment required')).toBeVisible();
  await getInput(approverPage, 'Comment').fill('Leave out the tip');
  await getSheetButton(approverPage, 'Return').click();
  await expect(getSteps(approverPage).first()).toContainText('Returned');

  const authorPage = await openApp(author);
  await openDocument(authorPage, 'Drafted');
  await expect(getText(authorPage, 'Returned by Daniel Cho')).toBeVisible();
  await getButton(authorPage, 'Edit and resubmit').click();
  await getInput(authorPage, 'Amount (KRW)').fill('45000');
  await getButton(authorPage, 'Submit').click();
  await expect(getSteps(authorPage).first()).toContainText('Current');
  await expect(getText(authorPage, '45,000 KRW')).toBeVisible();
  await expect(getSteps(authorPage, 'Earlier rounds')).toContainText('Leave out the tip');
});

test('a decision offline shows "Connection required"', async ({ company, openApp }) => {
  const { firstApprover, submitApproval } = await createApprovalFixture(company);
  await submitApproval();
  const page = await openApp(firstApprover);
  await openDocument(page, 'To approve');
  await expect(getButton(page, 'Approve')).toBeVisible();
  await setOffline(page, true);
  await suspendToastTimeouts(page);
  await getButton(page, 'Approve').click();
  await expect(getText(page, 'Connection required')).toBeVisible();
});

test('a document submitted offline waits, and one tap sends it', async ({ company, openApp }) => {
  const page = await openApp((await createApprovalFixture(company)).author);
  await fillExpenseClaim(page);
  await setOffline(page, true);
  await getButton(page, 'Submit').click();
  await getRadio(page, 'Drafted').click();
  await expect(getButton(page, TITLE_PATTERN)).toContainText('Not sent');
  await setOffline(page, false);
  await openTab(page, 'Home');
  await getButton(page, 'Send now').click();
  await expect(getSteps(page).first()).toContainText('Current');
});

test('a withdrawn and deleted document leaves the list', async ({ company, openApp }) => {
  const { author, submitApproval } = await createApprovalFixture(company);
  await submitApproval();
  const page = await openApp(author);
  await openDocument(page, 'In progress');
  await getButton(page, 'Withdraw').click();
  await getConfirmationButton(page, 'Withdraw').click();
  await getButton(page, 'Delete draft').click();
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'Nothing in progress')).toBeVisible();
  expect((await author.get('/approvals')).items).toEqual([]);
});

test('the author replaces a deactivated approver in a fixed line', async ({ company, openApp }) => {
  const { author, firstApprover, submitApproval } = await createApprovalFixture(company);
  await submitApproval();
  await company.admin.patch(`/org/members/${firstApprover.id}`, { active: false });
  const page = await openApp(author);
  await openDocument(page, 'Drafted');
  await getButton(page, 'Edit and resubmit').click();
  await getButton(page, 'Replace Daniel Cho').click();
  await getRadio(page, 'Ada Admin').click();
  await getButton(page, 'Submit').click();
  await expect(getSteps(page)).toHaveText([/Ada Admin.*Current/, /Grace Han.*Waiting/]);
});

test('an administrator creates the first template', async ({ company, openApp }) => {
  const approver = await company.addMember('Grace Han');
  const page = await openApp(company.admin);
  await openModule(page, 'Approvals');
  await getButton(page, 'New document').click();
  await getButton(page, 'Create a template').click();
  await getInput(page, 'Template name').fill('Leave request');
  await getButton(page, 'Add field').click();
  await getInput(page, 'Field name').fill('Reason');
  await getSheetButton(page, 'Done').click();
  await getButton(page, 'Add approver').click();
  await getRadio(page, 'Grace Han').click();
  await expectAccessible(page);
  await getButton(page, 'Save template').click();

  await expect(getButton(page, /^Leave request/)).toBeVisible();
  const { items } = await approver.get('/approvals/templates');
  expect(items).toMatchObject([{ fields: [{ label: 'Reason' }], defaultLine: [approver.id] }]);
});
