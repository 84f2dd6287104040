import { getButton, getInput, openTab } from './actions.js';

export const getRoomCard = (page, name) => getButton(page, new RegExp(`^${name} `));

export async function openRoom(page, name) {
  await openTab(page, 'Messaging');
  await getRoomCard(page, name).click();
  await getInput(page, 'Message').waitFor();
}
