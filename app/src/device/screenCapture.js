import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

/** Capture stays blocked until every `holderKey` that blocked it has allowed it again. */
export const screenCapture = {
  blockCapture: (holderKey) => preventScreenCaptureAsync(holderKey),
  allowCapture: (holderKey) => allowScreenCaptureAsync(holderKey),
};
