import * as ScreenCapture from 'expo-screen-capture';
import { screenCapture } from '../../../app/src/device/screenCapture';

jest.mock('expo-screen-capture');

test('the app switcher stays blurred until the last holder allows capture', async () => {
  await screenCapture.blockCapture('mail');
  await screenCapture.blockCapture('note');
  await screenCapture.allowCapture('mail');
  expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(1);
  expect(ScreenCapture.disableAppSwitcherProtectionAsync).not.toHaveBeenCalled();
  await screenCapture.allowCapture('note');
  expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(1);
});
