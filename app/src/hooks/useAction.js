import { useRef, useState } from 'react';
import { showErrorToast } from '../services/toasts';

/** Returns `[run, isRunning]` for a button. Taps are ignored while it runs; a failure is a toast. */
export function useAction(action) {
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      showErrorToast(error);
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return [runAction, isRunning];
}
