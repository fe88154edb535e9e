import { addDays } from 'date-fns/addDays';
import { createTextPaper, drawPhoto } from '../helpers/papers';
import { getButton, getVisibleText, openTab, pressButton } from './support/app';
import { importScan } from './support/capture';
import { test as baseTest, expect } from './support/fixtures';
import { waitForRecognition } from './support/redact';
import { deleteAllData } from './support/settings';
import { hasShareMark, shareScan } from './support/share';

const test = baseTest.extend({
  baseURL: async ({}, provide) => provide(process.env.STAND_IN_APP_URL),
  /** The mutable state behind the stand-in billing service. */
  billing: [
    async ({ context }, provide) => {
      const state = {};
      await context.exposeFunction('getBillingState', () => state);
      await provide(state);
    },
    { auto: true },
  ],
});

const getAd = (page) => page.getByText('Advertisement');
const createActiveState = () => ({
  status: 'active',
  plan: 'monthly',
  expiresAt: addDays(new Date(), 10).toISOString(),
});

async function launchAsSubscriber(page, billing) {
  Object.assign(billing, createActiveState());
  await page.goto('/settings');
  await expect(getVisibleText(page, 'Active until')).toBeVisible();
}

test('check 11: Subscriber export', async ({ page, billing }) => {
  await launchAsSubscriber(page, billing);
  await openTab(page, 'Library');
  await openTab(page, 'Home');
  await importScan(page, { photos: [await drawPhoto(createTextPaper('Reference'))] });
  await waitForRecognition(page);
  expect(await hasShareMark(await shareScan(page))).toBe(false);
  await expect(getAd(page)).toHaveCount(0);
});

test('Home shows its ad without waiting for billing', async ({ page, billing }) => {
  billing.failure = 'timeout';
  await page.goto('/');
  await expect(getAd(page)).toBeVisible();
});

for (const [daysAfterExpiry, expectedPlan] of [
  [2, 'Inkveil Plus'],
  [4, 'Free plan'],
]) {
  test(`rule: offline ${daysAfterExpiry} days after expiry, the plan is ${expectedPlan}`, async ({
    page,
    billing,
  }) => {
    await launchAsSubscriber(page, billing);
    billing.failure = 'reject';
    await page.clock.setSystemTime(addDays(billing.expiresAt, daysAfterExpiry));
    await page.reload();
    await expect(getVisibleText(page, expectedPlan)).toBeVisible();
  });
}

test('rule: the trial is offered only with the yearly plan', async ({ page }) => {
  await page.goto('/paywall');
  await expect(getButton(page, 'Start free trial')).toBeVisible();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await expect(getButton(page, 'Subscribe')).toBeVisible();
});

test('a former subscriber checks out without a trial', async ({ page, billing }) => {
  Object.assign(billing, { status: 'expired', isTrialEligible: false });
  await page.goto('/paywall');
  await pressButton(page, 'Subscribe');
  await expect(page.getByRole('dialog', { name: 'Checkout' })).toBeVisible();
  await expect(page.getByText('free trial')).toHaveCount(0);

  Object.assign(billing, createActiveState());
  await pressButton(page.frameLocator('iframe'), 'Confirm purchase');
  await expect(getVisibleText(page, 'You have Inkveil Plus')).toBeVisible();
});

test('Restore applies an existing subscription', async ({ page, billing }) => {
  await page.goto('/settings');
  await expect(getVisibleText(page, 'Free plan')).toBeVisible();
  Object.assign(billing, createActiveState());
  await pressButton(page, 'Restore');
  await expect(getVisibleText(page, 'Active until')).toBeVisible();
});

test('"Delete all data" keeps the subscription', async ({ page, billing }) => {
  await launchAsSubscriber(page, billing);
  billing.failure = 'reject';
  await deleteAllData(page);
  await page.reload();
  await expect(getVisibleText(page, 'Active until')).toBeVisible();
});
