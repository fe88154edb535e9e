import { addDays } from 'date-fns/addDays';
import type { Entitlement, SubscriptionPlan } from './model';

export const TRIAL_DAYS = 7;
const OFFLINE_GRACE_DAYS = 3;

/** A cached `trial` or `active` status applies until `expiresAt` plus the grace period. */
export function isSubscriber({ status, expiresAt }: Entitlement, now: Date): boolean {
  if (status !== 'trial' && status !== 'active') return false;
  return expiresAt === null || now <= addDays(expiresAt, OFFLINE_GRACE_DAYS);
}

export function includesTrial(plan: SubscriptionPlan, isTrialEligible: boolean): boolean {
  return plan === 'yearly' && isTrialEligible;
}
