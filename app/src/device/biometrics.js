import {
  authenticateAsync,
  AuthenticationType,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { secureStore } from './secureStore';

// `requireAuthentication` needs a keychain service that no unprotected item uses.
const SECRET_OPTIONS = {
  requireAuthentication: true,
  keychainService: 'biometrics',
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
};

// Reading a secret always prompts, so an unprotected marker records that it exists.
const getMarkerKey = (key) => `${key}.isStored`;

/** Holds secrets that the system releases only after its own biometric check. */
export const biometrics = {
  /** Resolves to the user-facing name of the check, or to null if none is enrolled and strong. */
  async getMethodName() {
    if (!SecureStore.canUseBiometricAuthentication()) return null;
    if (Platform.OS === 'android') return 'biometrics';
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'Face ID' : 'Touch ID';
  },

  hasSecret: async (key) => (await secureStore.getItem(getMarkerKey(key))) !== null,

  /** Stores nothing if the check fails or is cancelled. */
  async storeSecret(key, secret, prompt) {
    // Android prompts during the write; iOS does not.
    if (Platform.OS === 'ios') {
      const check = await authenticateAsync({ promptMessage: prompt, disableDeviceFallback: true });
      if (!check.success) return;
    }
    try {
      const options = { ...SECRET_OPTIONS, authenticationPrompt: prompt };
      await SecureStore.setItemAsync(key, secret, options);
    } catch {
      return;
    }
    await secureStore.setItem(getMarkerKey(key), 'true');
  },

  /** Resolves to null if the check fails or is cancelled, or if the secret is gone. */
  async readSecret(key, prompt) {
    try {
      const options = { ...SECRET_OPTIONS, authenticationPrompt: prompt };
      const secret = await SecureStore.getItemAsync(key, options);
      // The system invalidates the secret when a fingerprint or face is added.
      if (secret === null) await deleteSecret(key);
      return secret;
    } catch {
      return null;
    }
  },

  deleteSecret,
};

async function deleteSecret(key) {
  await SecureStore.deleteItemAsync(key, SECRET_OPTIONS);
  await secureStore.deleteItem(getMarkerKey(key));
}
