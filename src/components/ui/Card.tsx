import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, usePalette } from '@/theme';

export function Card({ style, ...viewProps }: ViewProps) {
  const { card, border } = usePalette();
  return (
    <View
      style={[styles.card, { backgroundColor: card, borderColor: border }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: 10, borderRadius: radii.control, borderWidth: 1 },
});
