import type { ComponentType } from 'react';
import type {
  Entitlement,
  RecognitionEngines,
  SubscriptionPlan,
  SubscriptionStatus,
} from '@/core/model';

export interface BillingService {
  getStatus(): Promise<Entitlement>;
  /** The page at `url` ends checkout by posting any message to its host. */
  startCheckout(plan: SubscriptionPlan): Promise<{ url: string }>;
  restore(): Promise<Entitlement>;
  isTrialEligible(): Promise<boolean>;
  /** Localised prices. Without them, the Paywall leaves the price to the checkout page. */
  getPrices?(): Promise<Record<SubscriptionPlan, string>>;
  /** Receives the message that the checkout page posted, before the status is refreshed. */
  completeCheckout?(message: string): Promise<void>;
}

export interface AdSlot {
  getBanner(status: SubscriptionStatus): ComponentType | null;
}

/** What an entry point hands to `start`. */
export interface AppServices {
  recognitionEngines: RecognitionEngines;
  billing?: BillingService;
  adSlot?: AdSlot;
  /** Rendered in Settings, above the danger section. */
  ExtraSettingsSection?: ComponentType;
}
