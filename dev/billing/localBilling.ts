import { add } from 'date-fns/add';
import { isPast } from 'date-fns/isPast';
import { includesTrial, TRIAL_DAYS } from '@/core/entitlement';
import type { Entitlement } from '@/core/model';
import type { SqlConnection } from '@/db/database';
import type { BillingService } from '@/services/appServices';
import { createCheckoutUrl } from './checkoutPage';

type Purchase = Pick<Entitlement, 'status' | 'plan' | 'expiresAt'>;

const PRICES = { monthly: '$2.99', yearly: '$19.99' };
const PLAN_DURATIONS = { monthly: { months: 1 }, yearly: { years: 1 } };
const NO_PURCHASE: Purchase = { status: 'free', plan: null, expiresAt: null };

/** Billing that records purchases in its own SQLite database. Nothing renews. */
export function createLocalBilling(
  openConnection: () => Promise<SqlConnection>,
  getInstallId: () => Promise<string>,
): BillingService {
  let connectionPromise: Promise<SqlConnection> | undefined;

  function getConnection(): Promise<SqlConnection> {
    connectionPromise ??= openConnection().then(async (connection) => {
      await connection.execAsync('CREATE TABLE IF NOT EXISTS purchases (status, plan, expiresAt)');
      return connection;
    });
    return connectionPromise;
  }

  async function getStatus(): Promise<Entitlement> {
    const connection = await getConnection();
    const [purchase = NO_PURCHASE] = await connection.getAllAsync<Purchase>(
      'SELECT * FROM purchases ORDER BY rowid DESC LIMIT 1',
      [],
    );
    const hasExpired = purchase.expiresAt !== null && isPast(purchase.expiresAt);
    return {
      ...purchase,
      status: hasExpired ? 'expired' : purchase.status,
      installId: await getInstallId(),
      lastCheckedAt: new Date().toISOString(),
    };
  }

  async function isTrialEligible(): Promise<boolean> {
    return (await getStatus()).status === 'free';
  }

  return {
    getStatus,
    isTrialEligible,
    restore: getStatus,
    getPrices: async () => PRICES,
    startCheckout: async (plan) => ({ url: createCheckoutUrl(plan, PRICES[plan]) }),
    async completeCheckout(plan) {
      if (plan !== 'monthly' && plan !== 'yearly') return;
      const isTrial = includesTrial(plan, await isTrialEligible());
      const expiresAt = add(new Date(), isTrial ? { days: TRIAL_DAYS } : PLAN_DURATIONS[plan]);
      const connection = await getConnection();
      await connection.runAsync('INSERT INTO purchases VALUES (?, ?, ?)', [
        isTrial ? 'trial' : 'active',
        plan,
        expiresAt.toISOString(),
      ]);
    },
  };
}
