import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ROOM_ERROR_CODES } from '@intray/rules/rooms/errorCodes.js';
import { MAX_PARTICIPANT_COUNT } from '@intray/rules/rooms/limits.js';
import { startTestServer } from '../../support/testServer.js';
import { openTestSocket } from '../../support/testSocket.js';
import {
  createRoomFixture,
  drainEvents,
  getLatestMeeting,
  joinMeeting,
  listEvents,
} from './roomFixture.js';

const STUN_URL = 'stun:stun.intray.example';
const OFFER = { type: 'offer', sdp: 'v=0' };

const server = await startTestServer({ env: { ICE_SERVERS: STUN_URL } });
after(server.close);
const company = await server.createCompany();

test('two members who start at once share one meeting', async () => {
  const { ana, ben, room } = await createRoomFixture(company);
  const clients = await Promise.all([ana, ben].map((member) => joinMeeting(server, member, room)));
  assert.equal(clients[0].meeting.id, clients[1].meeting.id);
});

test("a participant gets the server's ICE servers", async () => {
  const { ana, room } = await createRoomFixture(company);
  const { meeting } = await joinMeeting(server, ana, room);
  assert.deepEqual(meeting.iceServers, [{ urls: STUN_URL }]);
});

test('starting a meeting notifies the other members', async () => {
  const { ana, ben, room } = await createRoomFixture(company);
  await joinMeeting(server, ana, room);
  const { items } = await ben.get('/notifications');
  assert.equal(items[0].text, 'Ana started a video meeting in Launch');
});

test('a colleague outside the room cannot join', async () => {
  const { cho, room } = await createRoomFixture(company);
  assert.equal((await joinMeeting(server, cho, room)).reply.data.status, 404);
});

test('of seven concurrent joins, one is refused as full', async () => {
  const { ana, room, roomPath } = await createRoomFixture(company);
  const members = await Promise.all(
    Array.from({ length: MAX_PARTICIPANT_COUNT + 1 }, () => company.addMember('Guest')),
  );
  await ana.post(`${roomPath}/members`, { memberIds: members.map(({ id }) => id) });
  const clients = await Promise.all(members.map((member) => joinMeeting(server, member, room)));
  const errorCodes = clients.map(({ reply }) => reply.data.code).filter(Boolean);
  assert.deepEqual(errorCodes, [ROOM_ERROR_CODES.meetingFull]);
});

test('a meeting continues after the member who started it leaves', async () => {
  const { ana, ben, room } = await createRoomFixture(company);
  const starter = await joinMeeting(server, ana, room);
  await joinMeeting(server, ben, room);
  await starter.sendRequest('meeting.leave', { roomId: room.id });
  const { endedAt, participantIds } = await getLatestMeeting(ana, room);
  assert.deepEqual({ endedAt, participantIds }, { endedAt: null, participantIds: [ben.id] });
});

test('a meeting ends when its last participant is deactivated', async () => {
  const { ana, ben, room } = await createRoomFixture(company);
  await joinMeeting(server, ana, room);
  const observer = await openTestSocket(server, ben);
  await company.deactivateMember(ana);
  const meeting = await observer.waitForEvent('meeting.updated', ({ endedAt }) => endedAt);
  assert.deepEqual(meeting.participantIds, []);
});

test('meeting.join and meeting.leave work without a requestId', async () => {
  const { ana, room } = await createRoomFixture(company);
  const client = await openTestSocket(server, ana);
  for (const type of ['meeting.join', 'meeting.leave']) {
    client.socket.send(JSON.stringify({ type, data: { roomId: room.id } }));
  }
  const meeting = await client.waitForEvent('meeting.updated', ({ endedAt }) => endedAt);
  assert.equal(meeting.startedBy, ana.id);
});

test("a meeting ends when its last participant's socket drops", async () => {
  const { ana, ben, room } = await createRoomFixture(company);
  const observer = await openTestSocket(server, ben);
  (await joinMeeting(server, ana, room)).socket.terminate();
  const meeting = await observer.waitForEvent('meeting.updated', ({ endedAt }) => endedAt);
  assert.deepEqual(meeting.participantIds, []);
});

test('leaving the room also leaves its meeting', async () => {
  const { ana, ben, room, roomPath } = await createRoomFixture(company);
  await joinMeeting(server, ana, room);
  await ana.post(`${roomPath}/leave`);
  assert.ok((await getLatestMeeting(ben, room)).endedAt);
});

test('a leave from a replaced device does not remove the new one', async () => {
  const { ana, room } = await createRoomFixture(company);
  const oldDevice = await joinMeeting(server, ana, room);
  const newDevice = await joinMeeting(server, ana, room);
  await oldDevice.sendRequest('meeting.leave', { roomId: room.id });
  const peerIds = (await getLatestMeeting(ana, room)).peers.map(({ id }) => id);
  assert.deepEqual(peerIds, [newDevice.meeting.peerId]);
});

test('a participant of another meeting cannot signal into this one', async () => {
  const { ana, ben, room } = await createRoomFixture(company);
  const { meeting } = await joinMeeting(server, ana, room);
  const outsider = await joinMeeting(server, ben, await ben.post('/rooms', { name: 'Other' }));
  const reply = await outsider.sendRequest('meeting.signal', {
    toPeerId: meeting.peerId,
    description: OFFER,
  });
  assert.equal(reply.data.status, 404);
});

test("a signal does not reach its recipient's other devices", async () => {
  const { ana, ben, room } = await createRoomFixture(company);
  const otherDevice = await openTestSocket(server, ana);
  const recipient = await joinMeeting(server, ana, room);
  const sender = await joinMeeting(server, ben, room);
  await sender.sendRequest('meeting.signal', {
    toPeerId: recipient.meeting.peerId,
    description: OFFER,
  });
  await recipient.waitForEvent('meeting.signal');
  await drainEvents(otherDevice, ana);
  assert.deepEqual(listEvents(otherDevice, 'meeting.signal'), []);
});
