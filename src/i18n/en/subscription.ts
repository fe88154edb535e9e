import { TRIAL_DAYS } from '@/core/entitlement';
import type { SubscriptionPlan } from '@/core/model';
import { formatDate, formatNumber } from '../format';

export const subscription = {
  productName: 'Inkveil Plus',
  badge: 'PLUS',
  tagline: 'Scanning, hiding and watermarks are always free. Inkveil Plus adds:',
  benefits: [
    'No ads',
    'No “Scanned with Inkveil” mark on your copies',
    'Smart Organize without a daily limit',
  ],
  choosePlan: 'Choose a plan',
  plans: {
    yearly: { name: 'Yearly', period: 'a year' },
    monthly: { name: 'Monthly', period: 'a month' },
  } satisfies Record<SubscriptionPlan, object>,
  price: (price: string | undefined, period: string) => `${price ?? 'Billed once'} ${period}`,
  trialBadge: `${formatNumber(TRIAL_DAYS)}-day free trial`,
  startTrial: 'Start free trial',
  subscribe: 'Subscribe',
  checkout: 'Checkout',
  upgrade: 'Upgrade',
  restore: 'Restore',
  restored: 'Inkveil Plus is restored.',
  nothingToRestore: 'No active subscription was found.',
  subscribed: 'You have Inkveil Plus. Thank you.',
  unavailable: 'Subscriptions are not available in this build.',
  unreachable:
    'The subscription service could not be reached. Check your connection and try again.',
  freePlan: 'Free plan',
  freePlanHelp: 'Scanning, hiding and watermarks are free',
  expired: 'Your subscription has ended',
  describeStatus: (isTrial: boolean, expiresAt: string | null) =>
    `${isTrial ? 'Free trial' : 'Active'}${expiresAt ? ` until ${formatDate(expiresAt)}` : ''}`,
};
