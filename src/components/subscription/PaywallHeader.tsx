import { StyleSheet, View } from 'react-native';
import { AppText, HeaderBand, IconButton } from '@/components/ui';
import { navigateBack } from '@/hooks/navigateBack';
import { messages } from '@/i18n';
import { radii, usePalette } from '@/theme';

export function PaywallHeader() {
  const backgroundColor = usePalette().plusBadge;
  return (
    <HeaderBand
      title={messages.common.appName}
      badge={
        <View style={[styles.badge, { backgroundColor }]}>
          <AppText variant="labelMedium" color="onPlusBadge">
            {messages.subscription.badge}
          </AppText>
        </View>
      }
      actions={
        <IconButton
          icon="close"
          variant="band"
          label={messages.common.close}
          onPress={navigateBack}
        />
      }
    >
      <AppText variant="bodyLarge" color="onBrand" style={styles.tagline}>
        {messages.subscription.tagline}
      </AppText>
    </HeaderBand>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 12, paddingVertical: 4, borderRadius: radii.pill },
  tagline: { paddingHorizontal: 4, paddingBottom: 8 },
});
