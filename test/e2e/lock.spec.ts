import { getButton, getVisibleText, pressButton } from './support/app';
import { expect, test } from './support/fixtures';
import {
  addVirtualAuthenticator,
  getLockSwitch,
  moveToBackground,
  turnLockOn,
} from './support/lock';

const getLockedHeading = (page) => page.getByRole('heading', { name: 'Locked' });

test('rule: without biometrics or a passcode the toggle is disabled and explained', async ({
  page,
}) => {
  await addVirtualAuthenticator(page, { hasUserVerification: false });
  await page.goto('/settings');
  await expect(getVisibleText(page, 'Set up a passcode')).toBeVisible();
  await expect(getLockSwitch(page)).toBeDisabled();
});

test.describe('with the lock on and the user not verified', () => {
  let authenticator;
  test.beforeEach(async ({ page }) => {
    authenticator = await turnLockOn(page);
    await authenticator.setUserVerified(false);
  });

  test('check 12: Biometric lock', async ({ page }) => {
    await moveToBackground(page, { seconds: 31 });
    await expect(getLockedHeading(page)).toBeVisible();
    await expect(getVisibleText(page, 'Settings')).toHaveCount(0);
  });

  test('a return within the grace period does not lock', async ({ page }) => {
    await moveToBackground(page, { seconds: 29 });
    await expect(getLockSwitch(page)).toBeVisible();
  });

  test('an open dialog is hidden while locked and returns with its text', async ({ page }) => {
    await page.getByRole('button', { name: 'Always-hidden words' }).click();
    await pressButton(page, 'Add word');
    await page.getByLabel('Word or phrase').fill('Rivera');
    await moveToBackground(page, { seconds: 31 });
    await expect(getLockedHeading(page)).toBeVisible();
    await expect(page.getByLabel('Word or phrase')).toBeHidden();

    await authenticator.setUserVerified(true);
    await pressButton(page, 'Retry');
    await expect(page.getByRole('textbox', { name: 'Word or phrase' })).toHaveValue('Rivera');
  });

  test('a deep link at launch renders nothing before the unlock', async ({ page }) => {
    await page.goto('/settings/privacy');
    await expect(getButton(page, 'Retry')).toBeVisible();
    await expect(page.getByText('Your scans stay here')).toHaveCount(0);
  });

  test('the lock cannot be turned off', async ({ page }) => {
    await getLockSwitch(page).click();
    await expect(getVisibleText(page, 'could not confirm that it is you')).toBeVisible();
    await expect(getLockSwitch(page)).toBeChecked();
  });
});
