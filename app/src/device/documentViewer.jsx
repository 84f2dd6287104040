import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

// WKWebView chooses its renderer by file extension. Android's WebView renders none of these.
const IOS_DOCUMENT_NAME_PATTERN = /\.(pdf|docx?|xlsx?|pptx?|rtf|pages|numbers|key)$/i;

const DocumentView = ({ uri, name }) => (
  <WebView
    aria-label={name}
    source={{ uri }}
    allowingReadAccessToURL={uri}
    originWhitelist={['file://*']}
    allowsLinkPreview={false}
    incognito
  />
);

export const documentViewer = {
  canView: ({ name }) => Platform.OS === 'ios' && IOS_DOCUMENT_NAME_PATTERN.test(name),
  DocumentView,
};
