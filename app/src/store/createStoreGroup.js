import { assertOnline } from './connectionStore';

/** Groups the cached `stores` that one write can change. */
export function createStoreGroup(stores) {
  const refreshStores = () => Promise.all(stores.map((store) => store.refreshWatched()));

  /** Wraps `sendRequest`, a write that needs a connection, so that the stores refresh after it. */
  const defineWrite =
    (sendRequest) =>
    async (...args) => {
      assertOnline();
      const result = await sendRequest(...args);
      refreshStores();
      return result;
    };

  return { refreshStores, defineWrite };
}
