import * as Audio from 'expo-audio';
import * as Contacts from 'expo-contacts';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { PermissionsAndroid, Platform } from 'react-native';

const CALL_PHONE_PERMISSION = 'android.permission.CALL_PHONE';

const createExpoPermission = (getResponse, requestResponse) => ({
  getStatus: async () => (await getResponse()).status,
  request: async () => (await requestResponse()).status,
});

// Android does not say whether a missing permission was refused or never requested.
const androidPhonePermission = {
  getStatus: async () =>
    (await PermissionsAndroid.check(CALL_PHONE_PERMISSION)) ? 'granted' : 'undetermined',
  request: async () =>
    (await PermissionsAndroid.request(CALL_PHONE_PERMISSION)) === 'granted' ? 'granted' : 'denied',
};

const unavailablePermission = {
  getStatus: async () => 'unavailable',
  request: async () => 'unavailable',
};

const PERMISSIONS = {
  camera: createExpoPermission(
    ImagePicker.getCameraPermissionsAsync,
    ImagePicker.requestCameraPermissionsAsync,
  ),
  microphone: createExpoPermission(
    Audio.getRecordingPermissionsAsync,
    Audio.requestRecordingPermissionsAsync,
  ),
  contacts: createExpoPermission(Contacts.getPermissionsAsync, Contacts.requestPermissionsAsync),
  phone: Platform.OS === 'android' ? androidPhonePermission : unavailablePermission,
};

/** A status is 'granted', 'denied', 'undetermined', or 'unavailable' if the system has none. */
export const permissions = {
  getStatus: (name) => PERMISSIONS[name].getStatus(),
  requestPermission: (name) => PERMISSIONS[name].request(),
  openSystemSettings: () => openSettings(),
};
