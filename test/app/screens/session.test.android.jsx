import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { getDevice, setDevice } from '../../../app/src/services/device';
import { createErrorResponse } from '../../fakes/fakeRoutes';
import { createScriptedPushChannel } from '../../fakes/scriptedPushChannel';
import { installFakeServer } from '../support/fakeSession';
import { renderPhoneApp, submitSignIn } from '../support/phoneApp';

async function signInWithRoutes(routes) {
  const server = installFakeServer(routes);
  await renderPhoneApp();
  await submitSignIn(server.login);
}

test("NativeWind's phone styles are applied, with a 16-point rem", async () => {
  await renderPhoneApp();
  expect(screen.getByRole('button', { name: 'Sign in' })).toHaveStyle({ minHeight: 48 });
});

test('a refused sign-in shows the reason', async () => {
  const refusal = createErrorResponse(401, 'invalid_credentials', 'Invalid credentials');
  await signInWithRoutes({ 'POST /auth/sign-in': refusal });
  expect(await screen.findByText('Invalid credentials')).toBeOnTheScreen();
});

test('Home shows the counts after sign-in', async () => {
  await signInWithRoutes({ 'GET /home': { unreadMail: 3 } });
  expect(await screen.findByLabelText('Unread mail: 3')).toBeOnTheScreen();
});

test('the token is only in the secure store, and cached data is encrypted', async () => {
  await signInWithRoutes();
  await screen.findByText('Mina Seo');
  const { token } = JSON.parse(await SecureStore.getItemAsync('session'));
  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).toContain('/account');
  expect(stored).not.toMatch(new RegExp(`${token}|Mina Seo`));
});

test("a 401 that is not the server's own keeps the session", async () => {
  await signInWithRoutes({ 'GET /home': createErrorResponse(401) });
  expect(await screen.findByText('Could not refresh')).toBeOnTheScreen();
});

test('a notification from the PushChannel is shown at once', async () => {
  const pushChannel = createScriptedPushChannel();
  setDevice({ ...getDevice(), pushChannel });
  await signInWithRoutes();
  await screen.findByText('Mina Seo');
  const notification = { module: 'mail', text: 'Tom: Price list', link: { type: 'mail', id: '1' } };
  act(() => pushChannel.emitNotification(notification));
  expect(await screen.findByText('Tom: Price list')).toBeOnTheScreen();
});
