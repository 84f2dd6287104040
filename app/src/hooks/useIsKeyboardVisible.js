import { getDevice } from '../services/device';

export function useIsKeyboardVisible() {
  const { useKeyboardHeight } = getDevice().keyboard;
  return useKeyboardHeight() > 0;
}
