import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { http } from '../../../app/src/api/client';
// Loaded while __DEV__ is true, because React Native's Jest mocks need it.
import '../../../app/src/App';

jest.mock('../../../app/global.css', () => ({}));

function loadReleaseEntryPoint(serverUrl) {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  process.env.EXPO_PUBLIC_SERVER_URL = serverUrl;
  globalThis.__DEV__ = false;
  require('../../../app/index');
  globalThis.__DEV__ = true;
  return registerComponent.mock.lastCall[1]();
}

test('a release build refuses an http:// server, and sends it nothing', async () => {
  http.defaults.adapter = jest.fn();
  const Root = loadReleaseEntryPoint('http://intray.test');
  render(<Root />);
  expect(await screen.findByText(/must use https:\/\/ in a release build/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Password')).toBeNull();
  expect(http.defaults.adapter).not.toHaveBeenCalled();
});
