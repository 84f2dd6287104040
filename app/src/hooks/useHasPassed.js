import { SECOND_MS } from '@intray/rules/limits.js';
import { useSyncExternalStore } from 'react';

/** Returns whether `instant` is in the past, and re-renders when that changes. */
export const useHasPassed = (instant) =>
  useSyncExternalStore(subscribeToClock, () => new Date(instant) <= new Date());

function subscribeToClock(onTick) {
  const timer = setInterval(onTick, SECOND_MS);
  return () => clearInterval(timer);
}
