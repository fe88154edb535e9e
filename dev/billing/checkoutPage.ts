import type { SubscriptionPlan } from '@/core/model';

/** A self-contained page that posts the plan on purchase, or `cancel`. */
export function createCheckoutUrl(plan: SubscriptionPlan, price: string): string {
  const html = `<!doctype html>
    <html lang="en">
    <title>Test checkout</title>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <style>
      body { margin: 0; padding: 24px; background: white; font: 16px/1.5 system-ui, sans-serif; text-align: center }
      button { width: 100%; margin-top: 12px; padding: 14px; border: 0; border-radius: 12px; font: inherit }
      button:first-of-type { background: #3e51fb; color: white }
    </style>
    <script>
      function postResult(message) {
        if (window.ReactNativeWebView) ReactNativeWebView.postMessage(message);
        else parent.postMessage(message, '*');
      }
    </script>
    <h1>Test checkout</h1>
    <p>Inkveil Plus, ${plan}, ${price}. No money is taken.</p>
    <button onclick="postResult('${plan}')">Confirm purchase</button>
    <button onclick="postResult('cancel')">Cancel</button>`;
  return `data:text/html;charset=utf-8,${encodeURIComponent(html)}`;
}
