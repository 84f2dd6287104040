import { createEmitter } from '../../app/src/utils/emitter';

/** A PushChannel that delivers whatever the test passes to `emitNotification`. */
export function createScriptedPushChannel() {
  const { addListener, emitEvent } = createEmitter();
  return {
    register: () => () => {},
    onNotification: (listener) => addListener('notification', listener),
    emitNotification: (notification) => emitEvent('notification', notification),
  };
}
