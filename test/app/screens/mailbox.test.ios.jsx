import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import Toast from 'react-native-toast-message';
import { getDevice } from '../../../app/src/services/device';
import { conversationStore } from '../../../app/src/store/mail/mailboxStore';
import { installFakeServer } from '../support/fakeSession';
import { pressButton, renderPhoneApp, submitSignIn } from '../support/phoneApp';

const BODY = 'Your new band is B4';

// Serves as both the list row and the Mail.
const LOCKED_MAIL = {
  id: randomUUID(),
  conversationId: randomUUID(),
  senderId: randomUUID(),
  from: { name: 'Tom Reyes', address: 'tom@acme.test' },
  to: ['mina@acme.test'],
  cc: [],
  replyTo: [],
  subject: 'Salary review',
  state: 'sent',
  folder: 'inbox',
  date: '2027-01-05T00:00:00.000Z',
  mailCount: 1,
  unreadCount: 1,
  secure: true,
  locked: true,
  access: 'active',
  attachments: [],
};

// A toast's animation would outlive its test.
jest.spyOn(Toast, 'show').mockImplementation(() => {});

async function openInbox(mail = LOCKED_MAIL) {
  const server = installFakeServer({
    'GET /home': { unreadMail: 1 },
    'GET /mail': { items: [LOCKED_MAIL] },
    'PATCH /mail': {},
    [`GET /mail/${mail.id}`]: mail,
    [`GET /mail/${mail.id}/conversation`]: { items: [mail] },
    [`POST /mail/${mail.id}/unlock`]: { ...mail, body: BODY, others: [] },
  });
  await renderPhoneApp();
  await submitSignIn(server.login);
  await pressButton('Unread mail: 1');
  return server;
}

async function unlockMail() {
  await openInbox();
  await pressButton(/Salary review/);
  fireEvent.changeText(await screen.findByLabelText('Mail password'), randomUUID());
  await pressButton('Unlock');
  await screen.findByText(BODY);
}

test("a screen reader can run a row's swipe action", async () => {
  const server = await openInbox();
  const row = await screen.findByRole('button', { name: /Salary review/ });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Move to Trash' } });
  const body = expect.objectContaining({ ids: [LOCKED_MAIL.id], folder: 'trash' });
  await waitFor(() => expect(server.requests).toContainEqual({ route: 'PATCH /mail', body }));
});

test('a long press selects a row', async () => {
  await openInbox();
  fireEvent(await screen.findByRole('button', { name: /Salary review/ }), 'longPress');
  expect(screen.getByRole('checkbox', { name: 'Select Salary review' })).toBeChecked();
});

test('screen capture is blocked once secure mail is unlocked', async () => {
  const blockCapture = jest.spyOn(getDevice().screenCapture, 'blockCapture');
  await unlockMail();
  expect(blockCapture).toHaveBeenCalledTimes(1);
});

test('secure mail locks when the app goes to the background', async () => {
  await unlockMail();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  act(() => handleAppStateChange('background'));
  expect(screen.queryByText(BODY)).toBeNull();
  expect(screen.getByLabelText('Mail password')).toHaveDisplayValue('');
});

test('secure content that needs no password stays out of the cached store', async () => {
  await openInbox({ ...LOCKED_MAIL, locked: false, body: BODY });
  await pressButton(/Salary review/);
  await screen.findByText(BODY);
  const [storedMail] = conversationStore.getData({ id: LOCKED_MAIL.id }).items;
  expect(JSON.stringify(storedMail)).not.toContain(BODY);
});
