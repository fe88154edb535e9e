import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui';
import type { AdSlot } from '@/services/appServices';
import { usePalette } from '@/theme';

function PlaceholderBanner() {
  return (
    <View style={[styles.banner, { backgroundColor: usePalette().control }]}>
      <AppText variant="bodySmall" color="secondaryText">
        Advertisement
      </AppText>
    </View>
  );
}

export const placeholderAdSlot: AdSlot = {
  getBanner: (status) => (status === 'trial' || status === 'active' ? null : PlaceholderBanner),
};

const styles = StyleSheet.create({
  banner: { height: 50, alignItems: 'center', justifyContent: 'center' },
});
