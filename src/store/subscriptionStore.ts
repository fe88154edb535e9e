import { create } from 'zustand';
import { isSubscriber } from '@/core/entitlement';
import { UserFacingError } from '@/core/errors';
import type { Entitlement } from '@/core/model';
import { getEntitlement } from '@/db/entitlement';
import { messages } from '@/i18n';
import type { BillingService } from '@/services/appServices';
import { cacheEntitlement } from '@/services/subscription';
import { getServices, getStorage } from './servicesStore';

interface SubscriptionState {
  entitlement: Entitlement | null;
  isSubscriber: boolean;
}

export const useSubscriptionStore = create<SubscriptionState>(() => ({
  entitlement: null,
  isSubscriber: false,
}));

export function useIsSubscriber(): boolean {
  return useSubscriptionStore((state) => state.isSubscriber);
}

export function requireBilling(): BillingService {
  const { billing } = getServices();
  if (!billing) throw new UserFacingError(messages.subscription.unavailable);
  return billing;
}

function setEntitlement(entitlement: Entitlement): void {
  useSubscriptionStore.setState({
    entitlement,
    isSubscriber: isSubscriber(entitlement, new Date()),
  });
}

export async function loadCachedEntitlement(): Promise<void> {
  setEntitlement(await getEntitlement(getStorage().database));
}

/** Applies the answer to a billing request, and returns whether the user is now a subscriber. */
export async function applyBillingAnswer(request: Promise<Entitlement>): Promise<boolean> {
  setEntitlement(await cacheEntitlement(getStorage(), request));
  return useSubscriptionStore.getState().isSubscriber;
}

/** When billing does not answer, the cached entitlement is re-evaluated at the current time. */
export async function refreshSubscription(): Promise<void> {
  const { billing } = getServices();
  if (billing) await applyBillingAnswer(billing.getStatus()).catch(loadCachedEntitlement);
}
