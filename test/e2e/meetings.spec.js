import { MAX_PARTICIPANT_COUNT } from '@intray/rules/rooms/limits.js';
import { expect } from '@playwright/test';
import { createRoomFixture, getLatestMeeting, joinMeeting } from '../server/rooms/roomFixture.js';
import { expectAccessible } from './support/accessibility.js';
import { getButton, getText, setOffline } from './support/actions.js';
import { test } from './support/fixtures.js';
import { openRoom } from './support/roomActions.js';
import { suspendToastTimeouts } from './support/toasts.js';

const MIN_FRAME_COUNT = 5;

const getTile = (page, name) => page.getByRole('img', { name: new RegExp(`^${name}(,|$)`) });

async function openMeeting(openApp, member, room, permissions = ['camera', 'microphone']) {
  const page = await openApp(member, { permissions });
  await openRoom(page, room.name);
  await getButton(page, 'Video').click();
  return page;
}

/** Waits until the tile of `name` has decoded MIN_FRAME_COUNT more video frames. */
async function expectVideoFrames(page, name) {
  const video = getTile(page, name).locator('video');
  const getFrameCount = () =>
    video.evaluate((element) => element.getVideoPlaybackQuality().totalVideoFrames);
  await expect.poll(getFrameCount).toBeGreaterThan((await getFrameCount()) + MIN_FRAME_COUNT);
}

test('Acceptance check 6: Video meeting', async ({ company, openApp }) => {
  const { ana, ben, room } = await createRoomFixture(company);
  const anaPage = await openMeeting(openApp, ana, room);
  const benPage = await openMeeting(openApp, ben, room);
  await expect(getText(anaPage, '2 participants')).toBeVisible();
  await expect(getText(benPage, '2 participants')).toBeVisible();
  await expectVideoFrames(anaPage, 'Ben');
  await expectVideoFrames(benPage, 'Ana');
  await expectAccessible(anaPage);

  await getButton(anaPage, 'Leave').click();
  await expect(getText(benPage, '1 participant')).toBeVisible();
  expect((await getLatestMeeting(ana, room)).endedAt).toBeNull();
  await getButton(benPage, 'Leave').click();
  await expect.poll(async () => (await getLatestMeeting(ana, room)).endedAt).not.toBeNull();
});

test('mute and camera toggles reach the tracks and the other participant', async ({
  company,
  openApp,
}) => {
  const { ana, ben, room } = await createRoomFixture(company);
  const anaPage = await openMeeting(openApp, ana, room);
  const benPage = await openMeeting(openApp, ben, room);
  await getButton(anaPage, 'Mute').click();
  await getButton(anaPage, 'Stop camera').click();
  await expect(getTile(benPage, 'Ana')).toHaveAccessibleName('Ana, muted, camera off');
  const enabledStates = await getTile(anaPage, 'You')
    .locator('video')
    .evaluate((element) => element.srcObject.getTracks().map((track) => track.enabled));
  expect(enabledStates).toEqual([false, false]);
});

test('a refused microphone joins muted, with video', async ({ company, openApp }) => {
  const { ana, ben, room } = await createRoomFixture(company);
  await openMeeting(openApp, ana, room, ['camera']);
  const benPage = await openMeeting(openApp, ben, room);
  await expect(getTile(benPage, 'Ana')).toHaveAccessibleName('Ana, muted');
  await expectVideoFrames(benPage, 'Ana');
});

test('a refused camera still receives video, and sends it once permitted', async ({
  company,
  openApp,
}) => {
  const { ana, ben, room } = await createRoomFixture(company);
  const anaPage = await openMeeting(openApp, ana, room);
  const benPage = await openMeeting(openApp, ben, room, []);
  await expect(getTile(anaPage, 'Ben')).toHaveAccessibleName('Ben, muted, camera off');
  await expectVideoFrames(benPage, 'Ana');

  await benPage.context().grantPermissions(['camera', 'microphone']);
  await getButton(benPage, 'Start camera').click();
  await expect(getTile(anaPage, 'Ben')).toHaveAccessibleName('Ben, muted');
  await expectVideoFrames(anaPage, 'Ben');
});

test('losing the connection in a meeting releases the camera and microphone', async ({
  company,
  openApp,
}) => {
  const { ana, room } = await createRoomFixture(company);
  const page = await openMeeting(openApp, ana, room);
  const tracks = await getTile(page, 'You')
    .locator('video')
    .evaluateHandle((element) => element.srcObject.getTracks());
  await setOffline(page, true);
  await expect(getText(page, 'Connection required')).toBeVisible();
  expect(await tracks.evaluate((items) => items.map((track) => track.readyState))).toEqual([
    'ended',
    'ended',
  ]);
});

test('Video shows "Connection required" offline', async ({ company, openApp }) => {
  const { ana, room } = await createRoomFixture(company);
  const page = await openApp(ana);
  await openRoom(page, room.name);
  await expect(getText(page, 'No messages yet')).toBeVisible();
  await setOffline(page, true);
  await suspendToastTimeouts(page);
  await getButton(page, 'Video').click();
  await expect(getText(page, 'Connection required')).toBeVisible();
});

test('the seventh person is told that the meeting is full', async ({
  server,
  company,
  openApp,
}) => {
  const { ana, room, roomPath } = await createRoomFixture(company);
  for (let index = 0; index < MAX_PARTICIPANT_COUNT; index += 1) {
    const guest = await company.addMember('Guest');
    await ana.post(`${roomPath}/members`, { memberIds: [guest.id] });
    await joinMeeting(server, guest, room);
  }
  const page = await openMeeting(openApp, ana, room);
  await expect(getText(page, 'This meeting is full')).toBeVisible();
});
