import { useMutation, useQuery } from '@tanstack/react-query';
import type { SubscriptionPlan } from '@/core/model';
import { awaitBilling } from '@/services/subscription';
import { applyBillingAnswer, requireBilling } from '@/store/subscriptionStore';
import { showErrorToast } from '@/store/toastStore';

export function useCheckout() {
  const billing = requireBilling();
  const eligibility = useQuery({
    queryKey: ['trialEligibility'],
    queryFn: () => awaitBilling(billing.isTrialEligible()),
  });
  const prices = useQuery({
    queryKey: ['prices'],
    queryFn: async () => (await billing.getPrices?.()) ?? null,
  });
  const opening = useMutation({
    mutationFn: (plan: SubscriptionPlan) => awaitBilling(billing.startCheckout(plan)),
    onError: showErrorToast,
  });
  const closing = useMutation({
    async mutationFn(message: string | null) {
      opening.reset();
      if (message !== null && billing.completeCheckout)
        await awaitBilling(billing.completeCheckout(message));
      await applyBillingAnswer(billing.getStatus());
    },
    onError: showErrorToast,
  });

  return {
    isTrialEligible: eligibility.data ?? false,
    prices: prices.data,
    checkoutUrl: opening.data?.url,
    isBusy: opening.isPending || closing.isPending,
    openCheckout: opening.mutate,
    closeCheckout: closing.mutate,
  };
}
