import { StyleSheet } from 'react-native';
import type { PaletteColor } from '@/theme';
import { AppText } from './AppText';

interface SectionLabelProps {
  children: string;
  color?: PaletteColor;
}

export function SectionLabel({ children, color = 'secondaryText' }: SectionLabelProps) {
  return (
    <AppText role="heading" variant="labelMedium" color={color} style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase', marginTop: 14, marginLeft: 4 },
});
