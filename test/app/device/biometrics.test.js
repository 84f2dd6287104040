import { authenticateAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { biometrics } from '../../../app/src/device/biometrics';

jest.mock('expo-local-authentication', () => {
  const { AuthenticationType } = jest.requireActual('expo-local-authentication');
  return {
    AuthenticationType,
    authenticateAsync: jest.fn(async () => ({ success: true })),
    supportedAuthenticationTypesAsync: async () => [AuthenticationType.FACIAL_RECOGNITION],
  };
});

const KEY = 'notePin.member';
const PROMPT = 'Open secure notes';
const PROTECTED_OPTIONS = expect.objectContaining({
  requireAuthentication: true,
  authenticationPrompt: PROMPT,
});

afterEach(() => biometrics.deleteSecret(KEY));

test('a device without strong biometrics offers no method', async () => {
  expect(await biometrics.getMethodName()).toBeNull();
});

test('the method has the name that the platform uses', async () => {
  SecureStore.canUseBiometricAuthentication.mockReturnValueOnce(true);
  const expected = Platform.select({ ios: 'Face ID', android: 'biometrics' });
  expect(await biometrics.getMethodName()).toBe(expected);
});

test("a secret is written and read only under the system's authentication", async () => {
  await biometrics.storeSecret(KEY, 'secret', PROMPT);
  expect(await biometrics.readSecret(KEY, PROMPT)).toBe('secret');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(KEY, 'secret', PROTECTED_OPTIONS);
  expect(SecureStore.getItemAsync).toHaveBeenLastCalledWith(KEY, PROTECTED_OPTIONS);
});

test('a cancelled check stores nothing', async () => {
  if (Platform.OS === 'ios') authenticateAsync.mockResolvedValueOnce({ success: false });
  else SecureStore.setItemAsync.mockRejectedValueOnce(new Error('User canceled'));
  await biometrics.storeSecret(KEY, 'secret', PROMPT);
  expect(await biometrics.hasSecret(KEY)).toBe(false);
});

test('a cancelled check releases nothing and keeps the secret', async () => {
  await biometrics.storeSecret(KEY, 'secret', PROMPT);
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User canceled'));
  expect(await biometrics.readSecret(KEY, PROMPT)).toBeNull();
  expect(await biometrics.hasSecret(KEY)).toBe(true);
});

test('a secret that a new fingerprint invalidated is no longer offered', async () => {
  await biometrics.storeSecret(KEY, 'secret', PROMPT);
  SecureStore.getItemAsync.mockResolvedValueOnce(null);
  await biometrics.readSecret(KEY, PROMPT);
  expect(await biometrics.hasSecret(KEY)).toBe(false);
});
