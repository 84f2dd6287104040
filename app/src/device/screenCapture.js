import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;
const holderKeys = new Set();

/**
 * Capture stays blocked until every `holderKey` that blocked it has allowed it again. Android's
 * block also hides the app in the app switcher; iOS needs a call of its own for that.
 */
export const screenCapture = {
  async blockCapture(holderKey) {
    if (Platform.OS === 'ios' && holderKeys.size === 0) {
      enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    }
    holderKeys.add(holderKey);
    await preventScreenCaptureAsync(holderKey);
  },

  async allowCapture(holderKey) {
    holderKeys.delete(holderKey);
    if (Platform.OS === 'ios' && holderKeys.size === 0) disableAppSwitcherProtectionAsync();
    await allowScreenCaptureAsync(holderKey);
  },
};
