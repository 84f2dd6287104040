import { expect } from '@playwright/test';

// Covered screens stay mounted, so text is looked up among visible elements only.
export const getText = (page, text) => page.getByText(text).filter({ visible: true });

/** A string `name` must match exactly. */
export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export const getInput = (page, label) =>
  page.getByLabel(label, { exact: true }).and(page.locator('input:visible, textarea:visible'));

export const getRadio = (page, name) => page.getByRole('radio', { name });

export const getSwitch = (page, name) => page.getByRole('switch', { name });

/** A string `name` must match exactly. */
export const getCheckbox = (page, name) => page.getByRole('checkbox', { name, exact: true });

export const getSheetButton = (page, name) => getButton(page.getByRole('dialog'), name);

export const getConfirmationButton = (page, name) => getButton(page.getByRole('alertdialog'), name);

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export async function signIn(page, member) {
  await submitSignIn(page, member);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

export async function submitSignIn(page, { companyCode, userId, password }) {
  await getInput(page, 'Company code').fill(companyCode);
  await getInput(page, 'User ID').fill(userId);
  await getInput(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Opens a module, such as 'Mail', from Home. */
export async function openModule(page, label) {
  await openTab(page, 'Home');
  await getButton(page, new RegExp(`^${label}(,|$)`)).click();
}

/** Opens More, then follows the rows with `titles`, as in ('Admin', 'Units'). */
export async function openSetting(page, ...titles) {
  await openTab(page, 'More');
  for (const title of titles) await getButton(page, new RegExp(`^${title}`)).click();
}

/** Opens a composer, such as 'Daily report', from Home's Write menu. */
export async function openComposer(page, label) {
  await openTab(page, 'Home');
  await getButton(page, 'Write').click();
  await getSheetButton(page, label).click();
}

export async function openNotification(page, text) {
  await openTab(page, 'Notifications');
  await page.getByRole('button', { name: text }).first().click();
}

export async function selectOption(page, fieldLabel, optionName) {
  await getButton(page, new RegExp(`^${fieldLabel}: `)).click();
  await getRadio(page, optionName).click();
}

export async function addRecipient(page, fieldLabel, name) {
  await getInput(page, fieldLabel).fill(name);
  await pickSuggestion(page, name);
}

export const pickSuggestion = (page, name) =>
  page.getByRole('group', { name: 'Suggestions' }).getByRole('button', { name }).first().click();

/** Sets the date or time field `label` to a YYYY-MM-DD or HH:mm `value`. */
export async function pickDateTime(page, label, value) {
  await getButton(page, new RegExp(`^${label}: `)).click();
  await getInput(page, `Pick ${label}`).fill(value);
  await getButton(page, 'Set').click();
}

export async function setOffline(page, isOffline) {
  await page.context().setOffline(isOffline);
  await expect(getText(page, /^Offline$/)).toHaveCount(isOffline ? 1 : 0);
}
