import { useState } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';

// The library hands any URL outside `originWhitelist` to the system, whatever its scheme.
const ALL_ORIGINS = ['*'];
const MAX_RESTART_COUNT = 3;
const TRANSPARENT_STYLE = { backgroundColor: 'transparent' };

const isOwnDocument = ({ url }) => url === 'about:blank';

/**
 * Shows the document `html` and never leaves it. `script` runs once it has loaded, whatever its
 * Content-Security-Policy, and reaches `onMessage(text)` through `ReactNativeWebView.postMessage`.
 */
const HtmlViewer = ({ label, html, script, height, onMessage }) => {
  // The system may end a WebView's process to free memory, which leaves the view blank.
  const [restartCount, setRestartCount] = useState(0);
  const restartWebView = () => setRestartCount(Math.min(restartCount + 1, MAX_RESTART_COUNT));

  return (
    <View style={{ height }}>
      <WebView
        key={restartCount}
        aria-label={label}
        source={{ html }}
        injectedJavaScript={script}
        onMessage={(event) => onMessage(event.nativeEvent.data)}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={isOwnDocument}
        onContentProcessDidTerminate={restartWebView}
        onRenderProcessGone={restartWebView}
        allowsLinkPreview={false}
        automaticallyAdjustContentInsets={false}
        bounces={false}
        overScrollMode="never"
        // The document scales its own text, as iOS has no such setting.
        textZoom={100}
        incognito
        style={TRANSPARENT_STYLE}
      />
    </View>
  );
};

export default HtmlViewer;
