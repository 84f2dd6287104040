// Replaces the native modules that jest-expo does not mock, or mocks without behavior.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => require('../../fakes/expoCrypto'));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => items.delete(key)),
    canUseBiometricAuthentication: jest.fn(() => false),
  };
});

// Every optional permission starts out refused.
const mockRefusal = () => jest.fn(async () => ({ status: 'denied' }));

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: mockRefusal(),
  requestRecordingPermissionsAsync: mockRefusal(),
  setAudioModeAsync: jest.fn(async () => {}),
}));

jest.mock('expo-contacts', () => ({
  getPermissionsAsync: mockRefusal(),
  requestPermissionsAsync: mockRefusal(),
  Contact: { create: jest.fn(async () => ({})) },
}));

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: mockRefusal(),
  requestCameraPermissionsAsync: mockRefusal(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const { PermissionsAndroid } = require('react-native');

jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({})) }));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock('react-native-pdf-light', () => ({ PdfUtil: { getPageCount: jest.fn(async () => 2) } }));
jest.mock('react-native-pdf-light/Zoom', () => ({ ZoomPdfView: 'ZoomPdfView' }));

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

jest.mock('react-native-webrtc', () => ({
  RTCView: 'RTCView',
  RTCPeerConnection: jest.fn(),
  MediaStream: jest.fn(),
  mediaDevices: { getUserMedia: jest.fn() },
}));

jest.mock('react-native-incall-manager', () => ({ start: jest.fn(), stop: jest.fn() }));

// FlashList lays rows out from native measurements, so under Jest it would render none.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
