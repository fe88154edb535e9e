import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Collects requests to other origins, policy violations and uncaught errors. */
export function collectViolations(context, appUrl) {
  const violations = [];
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== new URL(appUrl).origin) {
      violations.push(`Request to ${url}`);
    }
  });
  // A request that the content security policy blocks is reported only on the console.
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) violations.push(message.text());
  });
  context.on('weberror', (webError) => violations.push(`Uncaught ${webError.error().stack}`));
  return violations;
}

/** Every test starts as a fresh install, and fails on any violation. */
export const test = baseTest.extend({
  baseURL: async ({}, provide) => provide(process.env.APP_URL),
  violationGuard: [
    async ({ context, baseURL }, runTest) => {
      const violations = collectViolations(context, baseURL);
      await runTest();
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],
});
