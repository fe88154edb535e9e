import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { CHECKOUT_BROWSER_HEIGHT, type CheckoutBrowserProps } from './CheckoutBrowser.types';

// The WebView hands any other URL to the system.
const ALLOWED_ORIGINS = ['https://*', 'data:*'];

export function CheckoutBrowser({ url, title, onMessage }: CheckoutBrowserProps) {
  return (
    <WebView
      accessibilityLabel={title}
      source={{ uri: url }}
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
