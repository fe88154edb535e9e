import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { CHECKOUT_BROWSER_HEIGHT, type CheckoutBrowserProps } from './CheckoutBrowser.types';

// The WebView hands any other URL to the system.
const ALLOWED_ORIGINS = ['https://*'];
const HTML_URI_PREFIX = 'data:text/html;charset=utf-8,';

/** iOS treats a URL without a host as a file URL, and raises an exception. */
function getSource(url: string) {
  return url.startsWith(HTML_URI_PREFIX)
    ? { html: decodeURIComponent(url.slice(HTML_URI_PREFIX.length)) }
    : { uri: url };
}

export function CheckoutBrowser({ url, title, onMessage }: CheckoutBrowserProps) {
  return (
    <WebView
      accessibilityLabel={title}
      source={getSource(url)}
      originWhitelist={ALLOWED_ORIGINS}
      incognito
      nestedScrollEnabled
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      containerStyle={styles.container}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 0, height: CHECKOUT_BROWSER_HEIGHT },
});
