import { setImmediate } from 'node:timers/promises';
import { cleanupAsync, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { signOut } from '../../../app/src/store/sessionStore';
import './consoleGuard';

process.env.EXPO_PUBLIC_SERVER_URL = process.env.SAMPLE_SERVER_URL;
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../app/index');
const Root = registerComponent.mock.lastCall[1]();

// The whole app runs on real timers and sockets, whose updates no act() scope can enclose.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
afterAll(closePhoneApp);

// With a cold cache, the first render includes Babel's work on lazily imported files.
configure({ asyncUtilTimeout: 60_000 });

/** Renders what app/index.js registers, signed out, with the phone's own adapters and styles. */
export async function renderPhoneApp() {
  await closePhoneApp();
  render(<Root />);
  await screen.findByLabelText('Company code');
}

async function closePhoneApp() {
  await cleanupAsync();
  await signOut();
}

export async function submitSignIn({ companyCode, userId, password }) {
  fireEvent.changeText(screen.getByLabelText('Company code'), companyCode);
  fireEvent.changeText(screen.getByLabelText('User ID'), userId);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}

/** Presses the first control that has `name`. */
export async function pressButton(name, role = 'button') {
  const [button] = await screen.findAllByRole(role, { name });
  fireEvent.press(button);
  await setImmediate();
}
