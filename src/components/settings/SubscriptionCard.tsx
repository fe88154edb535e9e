import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button, Card, RowSummary } from '@/components/ui';
import type { Entitlement } from '@/core/model';
import { useRestoreSubscription } from '@/hooks/useRestoreSubscription';
import { messages } from '@/i18n';
import { useSubscriptionStore } from '@/store/subscriptionStore';

const text = messages.subscription;

function describeEntitlement({ status, expiresAt }: Entitlement, isSubscriber: boolean): string {
  if (isSubscriber) return text.describeStatus(status === 'trial', expiresAt);
  return status === 'free' ? text.freePlanHelp : text.expired;
}

export function SubscriptionCard() {
  const { entitlement, isSubscriber } = useSubscriptionStore();
  const restoration = useRestoreSubscription();
  return (
    <Card style={styles.card}>
      <RowSummary
        icon={isSubscriber ? 'star' : 'star-outline'}
        tone="warning"
        title={isSubscriber ? text.productName : text.freePlan}
        description={entitlement ? describeEntitlement(entitlement, isSubscriber) : undefined}
      />
      <View style={styles.buttons}>
        {!isSubscriber && (
          <Button
            label={text.upgrade}
            onPress={() => router.push('/paywall')}
            style={styles.button}
          />
        )}
        <Button
          label={text.restore}
          variant="tonal"
          loading={restoration.isPending}
          onPress={restoration.mutate}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, gap: 12 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1 },
});
