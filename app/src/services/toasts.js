import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../utils/errors';
import { addSessionListener } from './sessionEvents';

const DEFAULT_DURATION_MS = 3500;
const ERROR_DURATION_MS = 6000;
// Each sheet has its own toast host. The delay lets one that is closing unmount first.
const SHOW_DELAY_MS = 50;

let protectedUntil = 0;
let showTimer;

// A toast may quote a notification, which the next person on the device must not see.
addSessionListener({
  onEnd() {
    clearTimeout(showTimer);
    Toast.hide();
  },
});

/** `action` is `{label, onPress}`. An `isLowPriority` toast never replaces one that offers Undo. */
export function showToast(message, options = {}) {
  const {
    icon = 'check-circle',
    tone = 'good',
    action,
    durationMs = DEFAULT_DURATION_MS,
  } = options;
  if (options.isLowPriority && Date.now() < protectedUntil) return;
  protectedUntil = action && !options.isLowPriority ? Date.now() + durationMs : 0;
  AccessibilityInfo.announceForAccessibility(message);
  clearTimeout(showTimer);
  showTimer = setTimeout(() => {
    Toast.show({ type: 'app', visibilityTime: durationMs, props: { message, icon, tone, action } });
  }, SHOW_DELAY_MS);
}

export const showWarningToast = (message, action) =>
  showToast(message, {
    icon: 'alert-circle',
    tone: 'warning',
    action,
    durationMs: ERROR_DURATION_MS,
  });

export const showErrorToast = (error) =>
  showToast(getErrorMessage(error), {
    icon: 'alert-circle',
    tone: 'danger',
    durationMs: ERROR_DURATION_MS,
  });

export const showStorageFailureToast = () =>
  showWarningToast('Could not save to this device. Free some storage before closing Intray.');
