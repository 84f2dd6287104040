import { openTestSocket } from '../../support/testSocket.js';

/** Returns a room of Ana and Ben, and their colleague Cho, who is not in it. */
export async function createRoomFixture(company) {
  const ana = await company.addMember('Ana');
  const ben = await company.addMember('Ben');
  const cho = await company.addMember('Cho');
  const room = await ana.post('/rooms', { name: 'Launch', memberIds: [ben.id] });
  const roomPath = `/rooms/${room.id}`;
  return { company, ana, ben, cho, room, roomPath, messagesPath: `${roomPath}/messages` };
}

/** Sends "Message 1" to "Message <messageCount>" in order, and returns them. */
export async function sendNumberedMessages(sender, room, messageCount) {
  const messages = [];
  for (let number = 1; number <= messageCount; number += 1) {
    messages.push(await sender.post(`/rooms/${room.id}/messages`, { text: `Message ${number}` }));
  }
  return messages;
}

/** Returns the texts of a page of messages, oldest first. */
export const listMessageTexts = async (member, path) =>
  (await member.get(path)).items.map(({ text }) => text).reverse();

export const getLatestMeeting = async (member, room) =>
  (await member.get(`/rooms/${room.id}/meetings`)).items[0];

/** Opens a socket and joins. Returns the test socket with the join's `reply` and `meeting`. */
export async function joinMeeting(server, member, room) {
  const client = await openTestSocket(server, member);
  const reply = await client.sendRequest('meeting.join', { roomId: room.id });
  return { ...client, reply, meeting: reply.data.result };
}

/** Resolves once `client` has received every event that was committed before this call. */
export async function drainEvents(client, member) {
  const markerRoom = await member.post('/rooms', { name: 'Marker' });
  await client.waitForEvent('room.changed', ({ id }) => id === markerRoom.id);
}

export const listEvents = (client, type) =>
  client.frames.filter((frame) => frame.type === type).map((frame) => frame.data);
