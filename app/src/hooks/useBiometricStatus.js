import { refreshBiometricStatus, useBiometricStore } from '../store/notePinStore';
import { useMountEffect } from './useMountEffect';

/** Returns `{methodName, hasStoredPin}` for the signed-in member on this device. */
export function useBiometricStatus() {
  useMountEffect(refreshBiometricStatus);
  return useBiometricStore();
}
