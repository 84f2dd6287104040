import './global.css';
import { registerRootComponent } from 'expo';
import { createApp } from '../../app/src/App';
import { biometrics } from './biometrics';
import { contacts } from './contacts';
import DatePicker from './DatePicker';
import { documentViewer } from './documentViewer';
import { downloads } from './downloads';
import { filePicker } from './filePicker';
import HtmlViewer from './HtmlViewer';
import { keyboard } from './keyboard';
import { permissions } from './permissions';
import { phone } from './phone';
import { printer } from './printer';
import { screenCapture } from './screenCapture';
import { secureStore } from './secureStore';
import { webRtc } from './webRtc';
import { createSocketPushChannel } from '../../app/src/services/pushChannel';

registerRootComponent(
  createApp({
    // End-to-end tests share one build and give each page the address of its own server.
    serverUrl: globalThis.intrayServerUrl ?? process.env.EXPO_PUBLIC_SERVER_URL,
    allowsPlainHttp: false,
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
