import { expect } from '@playwright/test';

export const getLockSwitch = (page) => page.getByRole('switch', { name: 'Biometric lock' });

export async function addVirtualAuthenticator(page, { hasUserVerification = true } = {}) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  const { authenticatorId } = await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification,
      isUserVerified: true,
    },
  });
  return {
    setUserVerified: (isUserVerified) =>
      devTools.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified }),
  };
}

export async function turnLockOn(page) {
  const authenticator = await addVirtualAuthenticator(page);
  await page.goto('/settings');
  await getLockSwitch(page).click();
  await expect(getLockSwitch(page)).toBeChecked();
  return authenticator;
}

// Headless pages are always visible, so the change is dispatched by hand.
function setVisibilityState(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

export async function moveToBackground(page, { seconds }) {
  const startTime = Date.now();
  await page.clock.setFixedTime(startTime);
  await setVisibilityState(page, 'hidden');
  await page.clock.setFixedTime(startTime + seconds * 1000);
  await setVisibilityState(page, 'visible');
}
