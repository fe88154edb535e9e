export type SubscriptionPlan = 'monthly' | 'yearly';
export type SubscriptionStatus = 'free' | 'trial' | 'active' | 'expired';

export interface Entitlement {
  installId: string;
  status: SubscriptionStatus;
  plan: SubscriptionPlan | null;
  expiresAt: string | null;
  lastCheckedAt: string;
}
