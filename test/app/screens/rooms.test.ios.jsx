import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { mediaDevices } from 'react-native-webrtc';
import { EchoSocket } from '../../fakes/EchoSocket';
import { installFakeServer } from '../support/fakeSession';
import { pressButton, renderPhoneApp, submitSignIn } from '../support/phoneApp';

const ROOM = { id: randomUUID(), name: 'Launch', memberIds: [], unreadCount: 0 };
const MESSAGE = {
  id: randomUUID(),
  sequence: 1,
  senderId: randomUUID(),
  text: 'Samples are ready',
  mentionIds: [],
  sentAt: '2026-03-02T09:00:00.000Z',
};

/** Acknowledges meeting.join with a meeting in which the caller is alone. */
class EmptyMeetingSocket extends EchoSocket {
  send(json) {
    const frame = JSON.parse(json);
    const peerId = randomUUID();
    if (frame.type === 'meeting.join') frame.data = { peerId, peers: [{ id: peerId }] };
    super.send(JSON.stringify(frame));
  }
}

async function openRoom() {
  const server = installFakeServer({
    'GET /rooms': { items: [ROOM] },
    [`GET /rooms/${ROOM.id}`]: ROOM,
    [`GET /rooms/${ROOM.id}/messages`]: { items: [MESSAGE], lastSequence: 1 },
    [`POST /rooms/${ROOM.id}/read`]: {},
  });
  globalThis.WebSocket = EmptyMeetingSocket;
  await renderPhoneApp();
  await submitSignIn(server.login);
  await pressButton('Messaging', 'tab');
  await pressButton(/Launch/);
}

test('a room shows its messages with the phone styles', async () => {
  await openRoom();
  expect(await screen.findByText(MESSAGE.text)).toBeOnTheScreen();
});

test('with every permission refused, the member joins muted and without video', async () => {
  await openRoom();
  await pressButton('Video');
  expect(await screen.findByLabelText('You, muted, camera off')).toBeOnTheScreen();
});

test('a camera that opens after the member has left is released', async () => {
  const stream = { getTracks: () => [], release: jest.fn() };
  let resolveStream;
  requestCameraPermissionsAsync.mockResolvedValueOnce({ status: 'granted' });
  mediaDevices.getUserMedia.mockReturnValueOnce(
    new Promise((resolve) => {
      resolveStream = resolve;
    }),
  );
  await openRoom();
  await pressButton('Video');
  await pressButton('Back');
  resolveStream(stream);
  await waitFor(() => expect(stream.release).toHaveBeenCalledTimes(1));
});
