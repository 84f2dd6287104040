import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startServerProcess } from '../../../dev/localServer/serverProcess.js';
import { startTestServer } from '../../support/testServer.js';
import { openTestSocket } from '../../support/testSocket.js';
import { createRoomFixture, drainEvents, joinMeeting, listEvents } from './roomFixture.js';

// The in-process server only creates fixtures. Sockets connect to the two child processes.
const server = await startTestServer();
const [firstProcess, secondProcess] = await Promise.all([
  startServerProcess(server.env),
  startServerProcess(server.env),
]);
after(async () => {
  await Promise.all([firstProcess.stop(), secondProcess.stop()]);
  await server.close();
});
const company = await server.createCompany();

test('messages sent concurrently through two processes reach both in one order', async () => {
  const { ana, ben, room, messagesPath } = await createRoomFixture(company);
  const clients = [
    await openTestSocket(firstProcess, ana),
    await openTestSocket(secondProcess, ben),
  ];
  await Promise.all(
    Array.from({ length: 30 }, (_, index) =>
      clients[index % 2].sendRequest('message.send', { roomId: room.id, text: `Text ${index}` }),
    ),
  );
  await Promise.all([drainEvents(clients[0], ana), drainEvents(clients[1], ben)]);

  const history = (await ana.get(messagesPath)).items.reverse();
  assert.equal(history.length, 30);
  for (const client of clients) assert.deepEqual(listEvents(client, 'message.new'), history);
});

test('an SDP larger than a NOTIFY payload reaches a peer on another process', async () => {
  const { ana, ben, room } = await createRoomFixture(company);
  const recipient = await joinMeeting(firstProcess, ana, room);
  const sender = await joinMeeting(secondProcess, ben, room);
  const signal = {
    toPeerId: recipient.meeting.peerId,
    description: { type: 'offer', sdp: 'a=rtcp-mux\r\n'.repeat(2000) },
  };
  await sender.sendRequest('meeting.signal', signal);
  assert.deepEqual(await recipient.waitForEvent('meeting.signal'), {
    ...signal,
    fromPeerId: sender.meeting.peerId,
  });
});
