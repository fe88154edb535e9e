import { useMutation } from '@tanstack/react-query';
import { messages } from '@/i18n';
import { applyBillingAnswer, requireBilling } from '@/store/subscriptionStore';
import { showErrorToast, showToast } from '@/store/toastStore';

export function useRestoreSubscription() {
  const { restored, nothingToRestore } = messages.subscription;
  return useMutation({
    mutationFn: async () => applyBillingAnswer(requireBilling().restore()),
    onSuccess: (isSubscriber) => showToast(isSubscriber ? restored : nothingToRestore),
    onError: showErrorToast,
  });
}
