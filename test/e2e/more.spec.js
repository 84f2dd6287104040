import { getButton, getInput, openTab } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('Sign out returns to Sign-in', async ({ company, openApp }) => {
  const page = await openApp(company.admin);
  await openTab(page, 'More');
  await getButton(page, 'Sign out').click();
  await expect(getInput(page, 'User ID')).toHaveValue('');
});
