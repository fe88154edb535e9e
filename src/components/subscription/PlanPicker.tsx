import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Sheet } from '@/components/ui';
import { includesTrial } from '@/core/entitlement';
import type { SubscriptionPlan } from '@/core/model';
import { useCheckout } from '@/hooks/useCheckout';
import { useRestoreSubscription } from '@/hooks/useRestoreSubscription';
import { messages } from '@/i18n';
import { CheckoutBrowser } from '@/platform/CheckoutBrowser';
import { PlanCard } from './PlanCard';

const PLANS: SubscriptionPlan[] = ['yearly', 'monthly'];

export function PlanPicker() {
  const text = messages.subscription;
  const [selectedPlan, setSelectedPlan] = useState(PLANS[0]);
  const { isTrialEligible, prices, checkoutUrl, isBusy, openCheckout, closeCheckout } =
    useCheckout();
  const restoration = useRestoreSubscription();
  return (
    <>
      <View role="radiogroup" aria-label={text.choosePlan} style={styles.plans}>
        {PLANS.map((plan) => (
          <PlanCard
            key={plan}
            plan={plan}
            price={prices?.[plan]}
            hasTrial={includesTrial(plan, isTrialEligible)}
            selected={plan === selectedPlan}
            onSelect={() => setSelectedPlan(plan)}
          />
        ))}
      </View>
      <Button
        label={includesTrial(selectedPlan, isTrialEligible) ? text.startTrial : text.subscribe}
        loading={isBusy}
        onPress={() => openCheckout(selectedPlan)}
      />
      <Button
        label={text.restore}
        variant="text"
        loading={restoration.isPending}
        onPress={restoration.mutate}
      />
      {checkoutUrl !== undefined && (
        <Sheet title={text.checkout} onClose={() => closeCheckout(null)}>
          <CheckoutBrowser url={checkoutUrl} title={text.checkout} onMessage={closeCheckout} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  plans: { gap: 12, marginBottom: 8 },
});
