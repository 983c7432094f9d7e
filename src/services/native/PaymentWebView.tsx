import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { PaymentWebViewProps } from '../types';

// A 4xx response can be a page that the payer must use, such as a captcha.
const minServerErrorStatus = 500;

/** Any https host is allowed, because card verification redirects to the payer's bank. */
function isAllowedUrl(url: string, approvalUrl: string): boolean {
  return (
    url.startsWith('https://') ||
    url.startsWith(`${new URL(approvalUrl).origin}/`)
  );
}

export function PaymentWebView({
  url,
  onNavigate,
  onLoad,
  onError,
}: PaymentWebViewProps): ReactElement {
  return (
    <WebView
      source={{ uri: url }}
      // The next account on this phone must not inherit the PayPal session.
      incognito
      // WebView passes URLs outside this list to other apps, so isAllowedUrl filters instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => {
        // iOS also asks for iframes. Android leaves isTopFrame undefined.
        if (request.isTopFrame === false) {
          return true;
        }
        return onNavigate(request.url) && isAllowedUrl(request.url, url);
      }}
      // Android skips onShouldStartLoadWithRequest for POST requests.
      onLoadStart={({ nativeEvent }) => onNavigate(nativeEvent.url)}
      // On iOS, a link such as PayPal's terms would replace the payment page, with no way back.
      onOpenWindow={({ nativeEvent: { targetUrl } }) => {
        if (isAllowedUrl(targetUrl, url)) {
          void Linking.openURL(targetUrl);
        }
      }}
      onLoad={onLoad}
      onError={onError}
      onHttpError={({ nativeEvent }) => {
        if (nativeEvent.statusCode >= minServerErrorStatus) {
          onError();
        }
      }}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      // Replaces the library's untranslated error page.
      renderError={() => <View />}
    />
  );
}
