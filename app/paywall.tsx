import { BenefitList } from '@/components/subscription/BenefitList';
import { PaywallHeader } from '@/components/subscription/PaywallHeader';
import { PlanPicker } from '@/components/subscription/PlanPicker';
import { Button, Notice, Screen, ScrollContent } from '@/components/ui';
import { navigateBack } from '@/hooks/navigateBack';
import { messages } from '@/i18n';
import { getServices } from '@/store/servicesStore';
import { useIsSubscriber } from '@/store/subscriptionStore';

export default function PaywallScreen() {
  const { subscribed, unavailable } = messages.subscription;
  const isSubscriber = useIsSubscriber();
  const canSubscribe = !isSubscriber && getServices().billing !== undefined;
  return (
    <Screen>
      <PaywallHeader />
      <ScrollContent gap={12}>
        <BenefitList />
        {canSubscribe ? (
          <PlanPicker />
        ) : (
          <>
            <Notice
              tone={isSubscriber ? 'success' : 'brand'}
              message={isSubscriber ? subscribed : unavailable}
            />
            <Button label={messages.common.done} onPress={navigateBack} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
