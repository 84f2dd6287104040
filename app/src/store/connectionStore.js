import { create } from 'zustand';
import { createEmitter } from '../utils/emitter';
import { createConnectionError } from '../utils/errors';

export const useConnectionStore = create(() => ({ isOnline: true }));

/**
 * Emits 'resync' whenever server events may have been missed, 'socketClosed', and 'account' with
 * the response of GET /me.
 */
export const connectionEvents = createEmitter();

export const useIsOnline = () => useConnectionStore((state) => state.isOnline);

/** Throws "Connection required" at once, instead of after a request timeout. */
export function assertOnline() {
  if (!useConnectionStore.getState().isOnline) throw createConnectionError();
}
