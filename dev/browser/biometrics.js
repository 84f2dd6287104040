import { secureStore } from './secureStore';

const confirmIdentity = (prompt) =>
  window.confirm(`${prompt}\n\nOK stands in for a successful biometric check.`);

/** A browser has no biometric keychain, so a confirmation dialog guards localStorage. */
export const biometrics = {
  getMethodName: async () => 'biometrics',
  hasSecret: async (key) => (await secureStore.getItem(key)) !== null,
  async storeSecret(key, secret, prompt) {
    if (confirmIdentity(prompt)) await secureStore.setItem(key, secret);
  },
  readSecret: async (key, prompt) => (confirmIdentity(prompt) ? secureStore.getItem(key) : null),
  deleteSecret: secureStore.deleteItem,
};
