import { useEffect, useEffectEvent, useRef } from 'react';

// A policy in a meta element covers only what follows it, so this script runs like an injected one.
const injectScript = (html, script) =>
  html.replace(
    '<head>',
    () => `<head><script>
      window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') };
      addEventListener('DOMContentLoaded', () => { ${script} });
    </script>`,
  );

/** Stands in for the phone's WebView with a frame that has no access to the app's origin. */
const HtmlViewer = ({ label, html, script, height, onMessage }) => {
  const frameRef = useRef(null);
  const handleMessage = useEffectEvent(({ source, data }) => {
    if (source === frameRef.current?.contentWindow) onMessage(data);
  });

  useEffect(() => {
    const listener = (event) => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return (
    <iframe
      // Navigating an existing frame would add an entry to the browser's history.
      key={html}
      ref={frameRef}
      title={label}
      sandbox="allow-scripts"
      srcDoc={injectScript(html, script)}
      style={{ width: '100%', height, border: 0, colorScheme: 'light' }}
    />
  );
};

export default HtmlViewer;
