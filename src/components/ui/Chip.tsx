import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, TOUCH_TARGET, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When defined, the chip is a checkbox. */
  selected?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  accessibilityLabel?: string;
}

export function Chip({ label, onPress, selected, icon, leading, accessibilityLabel }: ChipProps) {
  const palette = usePalette();
  const foreground = selected ? 'onBrand' : 'text';
  const colors = selected
    ? { backgroundColor: palette.brand, borderColor: palette.brand }
    : { backgroundColor: palette.card, borderColor: palette.border };
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, colors]}>
        {leading}
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <AppText variant="labelLarge" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
