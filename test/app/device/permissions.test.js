import { PermissionsAndroid, Platform } from 'react-native';
import { permissions } from '../../../app/src/device/permissions';

test.each(['camera', 'microphone', 'contacts'])(
  'a refused %s request is "denied"',
  async (name) => {
    expect(await permissions.requestPermission(name)).toBe('denied');
  },
);

test('the phone permission is denied for good on Android, and does not exist on iOS', async () => {
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');
  const expected = Platform.select({ android: 'denied', ios: 'unavailable' });
  expect(await permissions.requestPermission('phone')).toBe(expected);
});
