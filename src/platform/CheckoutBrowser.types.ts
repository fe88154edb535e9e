export interface CheckoutBrowserProps {
  url: string;
  title: string;
  onMessage: (message: string) => void;
}

export const CHECKOUT_BROWSER_HEIGHT = 480;
