const { light, dark } = require('./src/theme/colors.json');
const { version } = require('./package.json');

const APP_ID = 'app.intray.groupware';
const CAMERA_REASON = 'Intray uses the camera for photos that you attach and for video meetings.';
const MICROPHONE_REASON = 'Intray uses the microphone so that others hear you in video meetings.';
const PHOTOS_REASON = 'Intray opens your album so that you can attach photos.';
const CONTACTS_REASON = 'Intray saves a colleague to your contacts when you ask it to.';
const LOCAL_NETWORK_REASON =
  'Intray uses the local network to reach colleagues in video meetings and a server in your office.';
const FACE_ID_REASON = 'Intray uses Face ID to open your secure notes.';

// Only a development build may reach Metro and a server on the local network over plain HTTP.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

module.exports = {
  name: 'Intray',
  slug: 'intray',
  scheme: 'intray',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription: LOCAL_NETWORK_REASON,
      RCTAsyncStorageExcludeFromBackup: true,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopmentBuild,
      },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: light.brand },
    permissions: ['android.permission.CALL_PHONE'],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 112,
        backgroundColor: light.page,
        dark: { backgroundColor: dark.page },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_REASON,
        cameraPermission: CAMERA_REASON,
        microphonePermission: MICROPHONE_REASON,
      },
    ],
    ['expo-audio', { microphonePermission: MICROPHONE_REASON, enableBackgroundPlayback: false }],
    ['expo-contacts', { contactsPermission: CONTACTS_REASON }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_REASON }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_REASON }],
    [
      '@config-plugins/react-native-webrtc',
      { cameraPermission: CAMERA_REASON, microphonePermission: MICROPHONE_REASON },
    ],
    '@react-native-community/datetimepicker',
  ],
};
