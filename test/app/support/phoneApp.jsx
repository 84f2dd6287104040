import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { signOut } from '../../../app/src/store/sessionStore';

process.env.EXPO_PUBLIC_SERVER_URL = 'https://intray.test';
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../app/index');
const Root = registerComponent.mock.lastCall[1]();

afterEach(async () => {
  await act(signOut);
  cleanup();
});

/** Renders what app/index.js registers, with the phone's own adapters and styles. */
export async function renderPhoneApp() {
  render(<Root />);
  await screen.findByLabelText('Company code');
}

export async function submitSignIn({ companyCode, userId, password }) {
  fireEvent.changeText(screen.getByLabelText('Company code'), companyCode);
  fireEvent.changeText(screen.getByLabelText('User ID'), userId);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}

export async function pressButton(name, role = 'button') {
  const button = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(button));
}
