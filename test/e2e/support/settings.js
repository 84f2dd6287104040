import { getButton, openTab } from './actions.js';

/** Opens More, then follows the rows with `titles`, as in ('Admin', 'Units'). */
export async function openSetting(page, ...titles) {
  await openTab(page, 'More');
  for (const title of titles) await getButton(page, new RegExp(`^${title}`)).click();
}
