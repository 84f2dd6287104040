import { fireEvent, render, screen } from '@testing-library/react-native';
import HtmlViewer from '../../../app/src/device/HtmlViewer';

const getWebView = () => screen.getByLabelText('Mail content');

function renderViewer(props) {
  render(<HtmlViewer label="Mail content" html="<p>Hello</p>" script="" height={100} {...props} />);
  return getWebView();
}

test('the viewer loads its own document', () => {
  const { props } = renderViewer();
  expect(props.source).toEqual({ html: '<p>Hello</p>' });
  expect(props.onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
});

test.each(['https://cafe.example', 'file:///data/app', 'intent://scan'])(
  'the viewer does not navigate to %s',
  (url) => {
    expect(renderViewer().props.onShouldStartLoadWithRequest({ url })).toBe(false);
  },
);

test('a message from the script reaches onMessage as text', () => {
  const onMessage = jest.fn();
  fireEvent(renderViewer({ onMessage }), 'message', { nativeEvent: { data: '{"height":80}' } });
  expect(onMessage).toHaveBeenCalledWith('{"height":80}');
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'the WebView is recreated after %s',
  (eventName) => {
    const firstWebView = renderViewer();
    fireEvent(firstWebView, eventName);
    expect(getWebView()).not.toBe(firstWebView);
  },
);
