const getStorageKey = (key) => `secureStore/${key}`;

/** A browser has no keychain, so this is plain localStorage. */
export const secureStore = {
  getItem: async (key) => localStorage.getItem(getStorageKey(key)),
  setItem: async (key, value) => localStorage.setItem(getStorageKey(key), value),
  deleteItem: async (key) => localStorage.removeItem(getStorageKey(key)),
};
