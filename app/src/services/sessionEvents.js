const listeners = [];

/**
 * Registers state that belongs to the signed-in member. `onStart(storage)` is awaited before any
 * screen shows; `onEnd()` must leave nothing of that member in memory.
 */
export function addSessionListener(listener) {
  listeners.push(listener);
}

export const notifySessionStart = (storage) =>
  Promise.all(listeners.map((listener) => listener.onStart?.(storage)));

export const notifySessionEnd = () => Promise.all(listeners.map((listener) => listener.onEnd?.()));
