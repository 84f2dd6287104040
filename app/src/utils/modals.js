import { Platform } from 'react-native';

// iOS drops a picker or modal that is presented while another modal is still fading out.
const MODAL_DISMISS_MS = Platform.OS === 'ios' ? 400 : 0;

let dismissalEndTime = 0;

export function recordModalDismissal() {
  dismissalEndTime = performance.now() + MODAL_DISMISS_MS;
}

/** Runs `action` once no modal is fading out. Returns a function that cancels it. */
export function runAfterModalCloses(action) {
  const delayMs = dismissalEndTime - performance.now();
  if (delayMs <= 0) {
    action();
    return () => {};
  }
  const timer = setTimeout(action, delayMs);
  return () => clearTimeout(timer);
}
