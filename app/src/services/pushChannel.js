import { createEmitter } from '../utils/emitter';
import { addServerEventListener } from './socket';

/**
 * The PushChannel interface: `register()` starts delivery, and `onNotification(listener)` adds a
 * listener. Both return a function that undoes them. This one delivers while the app is open.
 */
export function createSocketPushChannel() {
  const { addListener, emitEvent } = createEmitter();
  return {
    register: () =>
      addServerEventListener('notification.new', (data) => emitEvent('notification', data)),
    onNotification: (listener) => addListener('notification', listener),
  };
}
