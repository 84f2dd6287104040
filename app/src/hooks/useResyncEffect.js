import { useEffect, useEffectEvent } from 'react';
import { connectionEvents } from '../store/connectionStore';

/** Calls `callback` after a reconnect, and when the app returns to the foreground. */
export function useResyncEffect(callback) {
  const onResync = useEffectEvent(callback);
  useEffect(() => connectionEvents.addListener('resync', () => onResync()), []);
}
