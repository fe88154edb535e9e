import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/ui';
import { messages } from '@/i18n';
import { contentColumn, TOUCH_TARGET } from '@/theme';

interface PageOrderBarProps {
  index: number;
  pageCount: number;
  onMove: (toIndex: number) => void;
}

interface MoveButtonProps {
  direction: 'back' | 'forward';
  label: string;
  disabled: boolean;
  onPress: () => void;
}

export function PageOrderBar({ index, pageCount, onMove }: PageOrderBarProps) {
  const { actions, position } = messages.review;
  return (
    <View style={styles.bar}>
      <MoveButton
        direction="back"
        label={actions.moveEarlier}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <AppText
        accessibilityLiveRegion="polite"
        variant="bodySmall"
        color="onViewer"
        centered
        style={styles.position}
      >
        {position(index + 1, pageCount)}
      </AppText>
      <MoveButton
        direction="forward"
        label={actions.moveLater}
        disabled={index === pageCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </View>
  );
}

function MoveButton({ direction, label, disabled, onPress }: MoveButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles[direction]]}
    >
      <Icon name={`arrow-${direction}`} size={18} color="onViewer" />
      <AppText variant="labelLarge" color="onViewer" maxFontSizeMultiplier={1.5}>
        {messages.review.actions.move}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { ...contentColumn, flexDirection: 'row', alignItems: 'center' },
  position: { flex: 1 },
  button: { minHeight: TOUCH_TARGET, alignItems: 'center', gap: 6, paddingHorizontal: 14 },
  back: { flexDirection: 'row' },
  forward: { flexDirection: 'row-reverse' },
});
