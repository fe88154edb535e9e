import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { Card } from './Card';
import { RowSummary, type RowSummaryProps } from './RowSummary';

interface SwitchRowProps extends RowSummaryProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...summary }: SwitchRowProps) {
  return (
    <Card style={styles.card}>
      {/* Enlarges the touch target; assistive technology uses the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={disabled ? undefined : () => onChange(!value)}
        style={styles.content}
      >
        <RowSummary {...summary} />
      </Pressable>
      <Switch
        accessibilityLabel={summary.title}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        style={styles.switch}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: 14, gap: 0 },
  content: { flex: 1, minHeight: 52, padding: 12 },
  switch: { alignSelf: 'center' },
});
