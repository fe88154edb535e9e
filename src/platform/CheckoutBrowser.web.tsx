import { useEffect, useRef } from 'react';
import { CHECKOUT_BROWSER_HEIGHT, type CheckoutBrowserProps } from './CheckoutBrowser.types';

export function CheckoutBrowser({ url, title, onMessage }: CheckoutBrowserProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage(event: MessageEvent) {
      if (event.source === frameRef.current?.contentWindow) onMessage(String(event.data));
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  // Without allow-same-origin, a checkout page cannot read this origin's scans.
  return (
    <iframe
      ref={frameRef}
      src={url}
      title={title}
      sandbox="allow-scripts allow-forms"
      style={{ height: CHECKOUT_BROWSER_HEIGHT, border: 0 }}
    />
  );
}
