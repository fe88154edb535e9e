import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { radii, usePalette, type PaletteColor } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'brand', foreground: 'onBrand' },
  tonal: { background: 'brandTint', foreground: 'brandText' },
  neutral: { background: 'control', foreground: 'text' },
  danger: { background: 'dangerButton', foreground: 'onBrand' },
  text: { background: 'transparent', foreground: 'brandText' },
} satisfies Record<string, { background: PaletteColor; foreground: PaletteColor }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  loading?: boolean;
  /** 0–1; fills the button from the left while it is loading. */
  progress?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's button, the label wraps, so large text is never truncated. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading,
  progress,
  disabled,
  style,
}: ButtonProps) {
  const palette = usePalette();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      onPress={loading ? undefined : () => onPress()}
      disabled={disabled}
      aria-busy={loading}
      style={[styles.button, { backgroundColor: palette[background] }, style]}
    >
      {loading && progress !== undefined && (
        <View
          style={[
            styles.progress,
            { width: `${progress * 100}%`, backgroundColor: palette.brandOverlay },
          ]}
        />
      )}
      {loading && <ActivityIndicator size={18} color={palette[foreground]} aria-hidden />}
      {!loading && icon && <Icon name={icon} size={20} color={foreground} />}
      <AppText variant="titleSmall" color={foreground} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  progress: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  label: { flexShrink: 1 },
});
