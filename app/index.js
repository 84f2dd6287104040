import './global.css';
import { registerRootComponent } from 'expo';
import { createApp } from './src/App';
import { biometrics } from './src/device/biometrics';
import { contacts } from './src/device/contacts';
import DatePicker from './src/device/DatePicker';
import { documentViewer } from './src/device/documentViewer';
import { downloads } from './src/device/downloads';
import { filePicker } from './src/device/filePicker';
import HtmlViewer from './src/device/HtmlViewer';
import { keyboard } from './src/device/keyboard';
import { permissions } from './src/device/permissions';
import { phone } from './src/device/phone';
import { printer } from './src/device/printer';
import { screenCapture } from './src/device/screenCapture';
import { secureStore } from './src/device/secureStore';
import { webRtc } from './src/device/webRtc';
import { createSocketPushChannel } from './src/services/pushChannel';

registerRootComponent(
  createApp({
    serverUrl: process.env.EXPO_PUBLIC_SERVER_URL,
    allowsPlainHttp: __DEV__,
    biometrics,
    contacts,
    DatePicker,
    documentViewer,
    downloads,
    filePicker,
    HtmlViewer,
    keyboard,
    permissions,
    phone,
    printer,
    pushChannel: createSocketPushChannel(),
    screenCapture,
    secureStore,
    webRtc,
  }),
);
