export function createEmitter() {
  const listenersByType = new Map();

  return {
    /** Returns a function that removes the listener. */
    addListener(type, listener) {
      if (!listenersByType.has(type)) listenersByType.set(type, new Set());
      listenersByType.get(type).add(listener);
      return () => {
        listenersByType.get(type).delete(listener);
      };
    },
    emitEvent(type, data) {
      listenersByType.get(type)?.forEach((listener) => listener(data));
    },
  };
}
