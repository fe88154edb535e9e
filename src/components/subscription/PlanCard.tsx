import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/ui';
import type { SubscriptionPlan } from '@/core/model';
import { messages } from '@/i18n';
import { radii, usePalette } from '@/theme';

interface PlanCardProps {
  plan: SubscriptionPlan;
  price?: string;
  hasTrial: boolean;
  selected: boolean;
  onSelect: () => void;
}

export function PlanCard({ plan, price, hasTrial, selected, onSelect }: PlanCardProps) {
  const palette = usePalette();
  const { name, period } = messages.subscription.plans[plan];
  const borderColor = selected ? palette.brandText : palette.border;
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onSelect}
      style={[styles.card, { borderColor, backgroundColor: palette.card }]}
    >
      <Icon
        name={selected ? 'radio-button-on' : 'radio-button-off'}
        color={selected ? 'brandText' : 'secondaryText'}
      />
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <AppText variant="titleMedium">{name}</AppText>
          {hasTrial && (
            <View style={[styles.trialBadge, { backgroundColor: palette.successBadge }]}>
              <AppText variant="labelSmall" color="onBrand">
                {messages.subscription.trialBadge}
              </AppText>
            </View>
          )}
        </View>
        <AppText color="secondaryText">{messages.subscription.price(price, period)}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 16,
    borderRadius: radii.control,
    borderWidth: 2,
  },
  details: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  trialBadge: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: radii.pill },
});
