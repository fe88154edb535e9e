import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

interface SectionLabelProps {
  children: string;
}

export function SectionLabel({ children }: SectionLabelProps) {
  return (
    <AppText role="heading" variant="labelMedium" color="secondaryText" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase', marginTop: 14, marginLeft: 4 },
});
