import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { openSqlConnection } from '../../test/helpers/sqlite';
import { createLocalBilling } from './localBilling';

let billing;
beforeEach(() => {
  vi.setSystemTime('2027-01-01T00:00:00Z');
  billing = createLocalBilling(
    async () => openSqlConnection(),
    async () => 'install',
  );
});
afterEach(() => vi.useRealTimers());

it('starts a first yearly purchase with a 7-day trial', async () => {
  await billing.completeCheckout('yearly');
  expect(await billing.getStatus()).toMatchObject({
    status: 'trial',
    expiresAt: '2027-01-08T00:00:00.000Z',
  });
});

it('gives the monthly plan no trial', async () => {
  await billing.completeCheckout('monthly');
  expect((await billing.getStatus()).status).toBe('active');
});

it('gives no trial after an expired subscription', async () => {
  await billing.completeCheckout('monthly');
  vi.setSystemTime('2027-06-01T00:00:00Z');
  await billing.completeCheckout('yearly');
  expect((await billing.getStatus()).status).toBe('active');
});

it('records nothing for a cancelled checkout', async () => {
  await billing.completeCheckout('cancel');
  expect(await billing.isTrialEligible()).toBe(true);
});
