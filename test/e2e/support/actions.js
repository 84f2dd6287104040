import { expect } from '@playwright/test';
import axe from 'axe-core';

// Covered screens stay mounted, so text is looked up among visible elements only.
export const getText = (page, text) => page.getByText(text).filter({ visible: true });

/** A string `name` must match exactly. */
export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export const getInput = (page, label) =>
  page.getByLabel(label, { exact: true }).and(page.locator('input:visible, textarea:visible'));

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

export async function addRecipient(page, fieldLabel, name) {
  await getInput(page, fieldLabel).fill(name);
  await pickSuggestion(page, name);
}

export const pickSuggestion = (page, name) =>
  page.getByRole('group', { name: 'Suggestions' }).getByRole('button', { name }).first().click();

/** `file` is `{name, mimeType, buffer}`; `source` is 'Files' or 'Album'. */
export async function attachFile(page, file, source = 'Files') {
  await getButton(page, 'Attach files or photos').click();
  await chooseFile(page, getButton(page, source), file);
}

export async function chooseFile(page, button, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(file);
}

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

/** Fails if axe finds a serious or critical accessibility violation on the current screen. */
export async function expectAccessible(page) {
  await page.evaluate(axe.source);
  const violations = await page.evaluate(async () => {
    const fades = document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations === 1);
    await Promise.allSettled(fades.map((animation) => animation.finished));
    // react-native-web removes the role of a modal that another covers, but keeps `aria-modal`.
    const selector = ':not([aria-modal]), [role]';
    globalThis.axe.configure({ rules: [{ id: 'aria-allowed-attr', selector }] });
    return (await globalThis.axe.run({ resultTypes: ['violations'], iframes: false })).violations;
  });
  const descriptions = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
  expect(descriptions).toEqual([]);
}
