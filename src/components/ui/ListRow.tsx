import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { RowSummary, type RowSummaryProps } from './RowSummary';
import { Touchable } from './Touchable';

interface ListRowProps extends RowSummaryProps {
  onPress?: () => void;
  /** When defined, the row is a radio button. */
  selected?: boolean;
  /** A separate control at the end of the row; it replaces the chevron. */
  trailing?: ReactNode;
  disabled?: boolean;
}

export function ListRow({ onPress, selected, trailing, disabled, ...summary }: ListRowProps) {
  const isRadio = selected !== undefined;
  return (
    <Card style={styles.card}>
      {onPress ? (
        <Touchable
          role={isRadio ? 'radio' : 'button'}
          aria-checked={selected}
          onPress={() => onPress()}
          disabled={disabled}
          style={styles.content}
        >
          <RowSummary {...summary} />
          {selected && <Icon name="checkmark-circle" color="brandText" />}
          {!isRadio && !trailing && <Icon name="chevron-forward" size={18} color="secondaryText" />}
        </Touchable>
      ) : (
        <View style={styles.content}>
          <RowSummary {...summary} />
        </View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, gap: 0 },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 12,
  },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: 8 },
});
