import { expect } from '@playwright/test';
import {
  createRoomFixture,
  listMessageTexts,
  sendNumberedMessages,
} from '../server/rooms/roomFixture.js';
import { expectAccessible } from './support/accessibility.js';
import {
  addRecipient,
  getButton,
  getInput,
  getText,
  openNotification,
  openTab,
  pickSuggestion,
  setOffline,
} from './support/actions.js';
import { attachFile, createTextFile } from './support/files.js';
import { test } from './support/fixtures.js';
import { getRoomCard, openRoom } from './support/roomActions.js';

const TEXT_FILE = createTextFile('plan.txt', 'Roast on Monday');

const getMessageList = (page) => page.getByLabel('Messages', { exact: true });
const getMessage = (page, text) => getMessageList(page).getByText(text, { exact: true });

async function sendText(page, text) {
  await getInput(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}

/** Scrolls the messages by `deltaY` at a time until the message `text` is on screen. */
async function scrollToMessage(page, text, deltaY) {
  await getMessageList(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, deltaY);
    await expect(getMessage(page, text)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}

test('Acceptance check 5: Mention', async ({ company, openApp }) => {
  const { ana, ben, room } = await createRoomFixture(company);
  const anaPage = await openApp(ana);
  const benPage = await openApp(ben);
  await openTab(benPage, 'Notifications');
  await openRoom(anaPage, room.name);

  await getInput(anaPage, 'Message').fill('@B');
  await pickSuggestion(anaPage, 'Ben');
  await getInput(anaPage, 'Message').pressSequentially('check');
  await getButton(anaPage, 'Send').click();

  await getText(benPage, 'Ana mentioned you in Launch: @Ben check').click();
  await expect(getMessage(benPage, '@Ben check')).toBeInViewport();
  await expectAccessible(benPage);
});

test('Acceptance check 10: Offline chat', async ({ company, openApp }) => {
  const { ana, ben, room, messagesPath } = await createRoomFixture(company);
  const page = await openApp(ana);
  await openRoom(page, room.name);
  await setOffline(page, true);
  await sendText(page, 'In the tunnel');
  await expect(getMessage(page, 'In the tunnel')).toBeInViewport();
  await expect(getText(page, /^Pending$/)).toBeVisible();
  expect(await listMessageTexts(ben, messagesPath)).toEqual([]);

  await setOffline(page, false);
  await expect(getText(page, /^Pending$/)).toBeHidden();
  expect(await listMessageTexts(ben, messagesPath)).toEqual(['In the tunnel']);
});

test('unacknowledged messages survive a restart and arrive once, in order', async ({
  company,
  openApp,
}) => {
  const { ana, ben, room, messagesPath } = await createRoomFixture(company);
  const page = await openApp(ana);
  let dropsServerFrames = true;
  await page.routeWebSocket(/\/socket$/, (socket) => {
    const serverSocket = socket.connectToServer();
    if (dropsServerFrames) serverSocket.onMessage(() => {});
  });
  await page.reload();
  await openRoom(page, room.name);
  for (const text of ['One', 'Two', 'Three']) await sendText(page, text);
  await expect.poll(() => listMessageTexts(ben, messagesPath)).toEqual(['One']);
  await getButton(page, 'Back').click();
  await expect(getRoomCard(page, room.name)).toContainText('Pending');

  dropsServerFrames = false;
  await page.reload();
  await expect.poll(() => listMessageTexts(ben, messagesPath)).toEqual(['One', 'Two', 'Three']);
});

test('more than a page of messages that arrived offline is fetched', async ({
  company,
  openApp,
}) => {
  const { ana, ben, room, messagesPath } = await createRoomFixture(company);
  await ben.post(messagesPath, { text: 'Before' });
  const page = await openApp(ana);
  await openRoom(page, room.name);
  await expect(getMessage(page, 'Before')).toBeVisible();
  await setOffline(page, true);
  await sendNumberedMessages(ben, room, 70);
  await setOffline(page, false);
  await expect(getMessage(page, 'Message 70')).toBeInViewport();
  await scrollToMessage(page, 'Before', -600);
});

test('an old mention opens at its message and scrolls on to the newest', async ({
  company,
  openApp,
}) => {
  const { ana, ben, room, messagesPath } = await createRoomFixture(company);
  await sendNumberedMessages(ana, room, 40);
  await ana.post(messagesPath, { text: '@Ben check' });
  await sendNumberedMessages(ana, room, 90);
  const page = await openApp(ben);
  await openNotification(page, 'Ana mentioned you');
  await expect(getButton(page, 'Go to the latest message')).toBeVisible();
  await expect(getMessage(page, '@Ben check')).toBeInViewport();
  await scrollToMessage(page, 'Message 90', 600);
});

test('a refused message shows why and does not block the next one', async ({
  company,
  openApp,
}) => {
  const { ana, ben, room, messagesPath } = await createRoomFixture(company);
  const page = await openApp(ana);
  await openRoom(page, room.name);
  await sendText(page, 'Pasted \0 text');
  await sendText(page, 'Next');
  await expect(getText(page, 'The text has a broken character')).toBeVisible();
  await expect.poll(() => listMessageTexts(ben, messagesPath)).toEqual(['Next']);
  await expectAccessible(page);
});

test('the newest message stays in view during a burst of uneven messages', async ({
  company,
  openApp,
}) => {
  const { ana, ben, room, messagesPath } = await createRoomFixture(company);
  const page = await openApp(ben);
  await openRoom(page, room.name);
  for (let index = 0; index < 40; index += 1) {
    await ana.post(messagesPath, { text: 'Line\n'.repeat(1 + ((index * 7) % 20)) });
  }
  await ana.post(messagesPath, { text: 'Last' });
  await expect(getMessage(page, 'Last')).toBeInViewport();
});

test('the newest message stays in view when the list shrinks, as for a keyboard', async ({
  company,
  openApp,
}) => {
  const { ana, ben, room } = await createRoomFixture(company);
  await sendNumberedMessages(ana, room, 30);
  const page = await openApp(ben);
  await openRoom(page, room.name);
  await expect(getMessage(page, 'Message 30')).toBeInViewport();
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(getMessage(page, 'Message 30')).toBeInViewport();
});

test('a stalled chat upload does not keep other lists from loading', async ({
  company,
  openApp,
}) => {
  const { ben, room } = await createRoomFixture(company);
  const page = await openApp(ben);
  await page.route('**/files', () => {});
  await openRoom(page, room.name);
  await attachFile(page, TEXT_FILE);
  await expect(getText(page, /^Pending$/)).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Notifications');
  await expect(getText(page, 'Ana added you to Launch')).toBeVisible();
});

test('the unread badge follows new messages and clears on reading', async ({
  company,
  openApp,
}) => {
  const { ana, ben, room } = await createRoomFixture(company);
  const page = await openApp(ben);
  await openTab(page, 'Messaging');
  await sendNumberedMessages(ana, room, 2);
  await expect(getRoomCard(page, room.name)).toHaveAccessibleName(/Ana: Message 2 2 unread$/);
  await expectAccessible(page);
  await getRoomCard(page, room.name).click();
  await expect(getMessage(page, 'Message 2')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getRoomCard(page, room.name)).toHaveAccessibleName(/Ana: Message 2$/);
});

test('an emoticon and a file reach the other member', async ({ company, openApp }) => {
  const { ana, ben, room } = await createRoomFixture(company);
  const anaPage = await openApp(ana);
  const benPage = await openApp(ben);
  await openRoom(anaPage, room.name);
  await openRoom(benPage, room.name);
  await getButton(anaPage, 'Emoticons').click();
  await getButton(anaPage, 'Coffee').click();
  await attachFile(anaPage, TEXT_FILE);

  await expect(benPage.getByRole('img', { name: 'Coffee' })).toBeVisible();
  await getMessage(benPage, 'plan.txt').click();
  await expect(getText(benPage, 'Roast on Monday')).toBeVisible();
});

test('a member creates a room, adds a colleague and leaves', async ({ company, openApp }) => {
  const ben = await company.addMember('Ben');
  const cho = await company.addMember('Cho');
  const page = await openApp(company.admin);
  await openTab(page, 'Messaging');
  await getButton(page, 'Create a room').click();
  await getInput(page, 'Room name').fill('Trade fair');
  await addRecipient(page, 'Members', 'Ben');
  await expectAccessible(page);
  await getButton(page, 'Create room').click();

  await getButton(page, 'Members').click();
  await getButton(page, 'Add members').click();
  await addRecipient(page, 'People', 'Cho');
  await getButton(page, 'Add to room').click();
  await expect(getText(page, '3 members')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Leave room').click();
  await getButton(page, 'Leave').click();
  await expect(getText(page, 'No rooms yet')).toBeVisible();
  expect((await cho.get('/rooms')).items[0].memberIds.sort()).toEqual([ben.id, cho.id].sort());
});
