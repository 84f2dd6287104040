import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import PdfPages from './PdfPages';

// WKWebView chooses its renderer by file extension. Android's WebView renders none of these.
const IOS_DOCUMENT_NAME_PATTERN = /\.(pdf|docx?|xlsx?|pptx?|rtf|pages|numbers|key)$/i;
// iOS loads the parts of an Office file, such as a workbook's sheets, from x-apple-ql-* URLs.
const DOCUMENT_URL_PATTERN = /^(file|about|x-apple-ql-\w+):/;
// The library hands any URL outside `originWhitelist` to the system, whatever its scheme.
const ALL_ORIGINS = ['*'];

const isPdf = ({ name, mime }) => mime === 'application/pdf' || /\.pdf$/i.test(name);
const canWebViewRender = ({ name }) =>
  Platform.OS === 'ios' && IOS_DOCUMENT_NAME_PATTERN.test(name);

/** Shows a downloaded `file` that `canView` accepts. No text of an `isSecure` one can be copied. */
const DocumentView = ({ file, isSecure, onError }) => {
  // WKWebView shows a PDF in a view of its own, which `textInteractionEnabled` may not reach.
  if (isPdf(file) && (isSecure || !canWebViewRender(file))) {
    return <PdfPages uri={file.uri} onError={onError} />;
  }
  return (
    <WebView
      source={{ uri: file.uri }}
      allowingReadAccessToURL={file.uri}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => DOCUMENT_URL_PATTERN.test(url)}
      onError={onError}
      textInteractionEnabled={!isSecure}
      allowsLinkPreview={false}
      incognito
    />
  );
};

export const documentViewer = {
  canView: (file) => isPdf(file) || canWebViewRender(file),
  DocumentView,
};
