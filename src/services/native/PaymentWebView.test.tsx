import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { PaymentWebView } from './PaymentWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const approvalUrl = 'http://localhost:8080/approve';
const returnUrl = 'https://api.example.com/payments/return';

function renderWebView({ onNavigate = () => true, onError = jest.fn() } = {}) {
  render(
    <PaymentWebView
      url={approvalUrl}
      onNavigate={onNavigate}
      onLoad={jest.fn()}
      onError={onError}
    />,
  );
  return screen.root.props;
}

it.each([
  { url: 'https://bank.example.com/verify', expected: true },
  { url: 'http://localhost:8080/next', expected: true },
  { url: 'http://localhost:8080@other.example.com/', expected: false },
  { url: 'http://bank.example.com/verify', expected: false },
  { url: 'intent://pay', expected: false },
])('answers $expected for a navigation to $url', ({ url, expected }) => {
  expect(renderWebView().onShouldStartLoadWithRequest({ url })).toBe(expected);
});

it('blocks a navigation that onNavigate rejects', () => {
  const webView = renderWebView({ onNavigate: () => false });

  expect(webView.onShouldStartLoadWithRequest({ url: returnUrl })).toBe(false);
});

it('allows iframes', () => {
  const request = { url: 'about:srcdoc', isTopFrame: false };

  expect(renderWebView().onShouldStartLoadWithRequest(request)).toBe(true);
});

it('reports a navigation that started without a request callback', () => {
  const onNavigate = jest.fn();

  renderWebView({ onNavigate }).onLoadStart({
    nativeEvent: { url: returnUrl },
  });

  expect(onNavigate).toHaveBeenCalledWith(returnUrl);
});

it('opens a new window in the browser', () => {
  const targetUrl = 'https://paypal.example.com/terms';

  renderWebView().onOpenWindow({ nativeEvent: { targetUrl } });

  expect(Linking.openURL).toHaveBeenCalledWith(targetUrl);
});

it('ignores a new window with the scheme of another app', () => {
  const targetUrl = 'intent://pay';

  renderWebView().onOpenWindow({ nativeEvent: { targetUrl } });

  expect(Linking.openURL).not.toHaveBeenCalledWith(targetUrl);
});

it.each(['onError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports %s as an error',
  eventName => {
    const onError = jest.fn();

    renderWebView({ onError })[eventName]();

    expect(onError).toHaveBeenCalled();
  },
);

it.each([
  { statusCode: 403, errorCount: 0 },
  { statusCode: 503, errorCount: 1 },
])(
  'reports $errorCount errors for status $statusCode',
  ({ statusCode, errorCount }) => {
    const onError = jest.fn();

    renderWebView({ onError }).onHttpError({ nativeEvent: { statusCode } });

    expect(onError).toHaveBeenCalledTimes(errorCount);
  },
);
