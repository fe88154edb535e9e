import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@/components/ui';
import { formatNumber } from '@/i18n/format';
import { radii, usePalette } from '@/theme';

interface SelectionMarkProps {
  /** The scan's index in the selection, or -1. */
  index: number;
  style: StyleProp<ViewStyle>;
}

export function SelectionMark({ index, style }: SelectionMarkProps) {
  const palette = usePalette();
  const colors =
    index < 0
      ? { borderColor: palette.inputBorder }
      : { backgroundColor: palette.brand, borderColor: palette.brand };
  return (
    <View aria-hidden style={[styles.mark, colors, style]}>
      {index >= 0 && (
        <AppText variant="labelLarge" color="onBrand" maxFontSizeMultiplier={1.2}>
          {formatNumber(index + 1)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    minWidth: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
});
