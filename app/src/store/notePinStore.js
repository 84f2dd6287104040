import { ERROR_CODES } from '@intray/rules/errorCodes.js';
import { create } from 'zustand';
import { notesApi } from '../api/notes';
import { getDevice } from '../services/device';
import { addSessionListener } from '../services/sessionEvents';
import { AppError } from '../utils/errors';
import { assertOnline } from './connectionStore';
import { createCachedStore } from './createCachedStore';
import { getAccount } from './sessionStore';

const BIOMETRIC_PROMPT = 'Open secure notes';
const NO_BIOMETRICS = { methodName: null, hasStoredPin: false };

/** Its data is `{isSet}`. */
export const notePinStore = createCachedStore({ name: 'notePin', load: notesApi.getPinStatus });

/** `methodName`, such as 'Face ID', is null if the device has no usable biometrics. */
export const useBiometricStore = create(() => NO_BIOMETRICS);

addSessionListener({ onEnd: () => useBiometricStore.setState(NO_BIOMETRICS) });

const getSecretKey = () => `notePin.${getAccount().member.id}`;

export async function setNotePin(input) {
  assertOnline();
  notePinStore.setData(undefined, await notesApi.setPin(input));
  await deleteStoredPin();
}

/** The result is secure content, which must never be put in a store. */
export function unlockNote(id, pin) {
  assertOnline();
  return notesApi.unlockNote(id, pin);
}

/** The biometric check only releases the stored PIN. The server checks it like a typed one. */
export async function unlockNoteWithBiometrics(id) {
  assertOnline();
  const pin = await getDevice().biometrics.readSecret(getSecretKey(), BIOMETRIC_PROMPT);
  await refreshBiometricStatus();
  if (pin === null) throw new AppError({ message: 'Not confirmed. Enter your PIN instead.' });
  try {
    return await unlockNote(id, pin);
  } catch (error) {
    if (error.code !== ERROR_CODES.wrongPassword) throw error;
    await deleteStoredPin();
    throw new AppError({ message: 'Your PIN has changed. Enter the new one.' });
  }
}

export async function storePin(pin) {
  await getDevice().biometrics.storeSecret(getSecretKey(), pin, BIOMETRIC_PROMPT);
  await refreshBiometricStatus();
}

export async function deleteStoredPin() {
  await getDevice().biometrics.deleteSecret(getSecretKey());
  await refreshBiometricStatus();
}

export async function refreshBiometricStatus() {
  const { biometrics } = getDevice();
  const [methodName, hasStoredPin] = await Promise.all([
    biometrics.getMethodName(),
    biometrics.hasSecret(getSecretKey()),
  ]);
  useBiometricStore.setState(methodName ? { methodName, hasStoredPin } : NO_BIOMETRICS);
}
