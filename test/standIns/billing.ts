import { createCheckoutUrl } from '../../dev/billing/checkoutPage';

/**
 * Billing that answers from `getState()`: `{ status, plan, expiresAt, isTrialEligible, failure }`,
 * where `failure` is 'reject' or 'timeout'.
 */
export function createStandInBilling(getState) {
  async function respond(createResponse) {
    const state = {
      status: 'free',
      plan: null,
      expiresAt: null,
      isTrialEligible: true,
      ...(await getState()),
    };
    if (state.failure === 'reject') throw new Error('The billing request was refused');
    if (state.failure === 'timeout') await new Promise(() => {});
    return createResponse(state);
  }

  const getStatus = () =>
    respond(({ status, plan, expiresAt }) => ({
      installId: 'test-install',
      status,
      plan,
      expiresAt,
      lastCheckedAt: new Date().toISOString(),
    }));

  return {
    getStatus,
    restore: getStatus,
    isTrialEligible: () => respond((state) => state.isTrialEligible),
    startCheckout: (plan) => respond(() => ({ url: createCheckoutUrl(plan, '$0.00') })),
  };
}
