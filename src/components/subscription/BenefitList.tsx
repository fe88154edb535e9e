import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '@/components/ui';
import { messages } from '@/i18n';

export function BenefitList() {
  return (
    <View role="list" style={styles.list}>
      {messages.subscription.benefits.map((benefit) => (
        <View key={benefit} role="listitem" style={styles.item}>
          <Icon name="checkmark-circle-outline" size={28} color="brandText" />
          <AppText variant="titleMedium" style={styles.text}>
            {benefit}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 16, paddingHorizontal: 4, paddingVertical: 12 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
