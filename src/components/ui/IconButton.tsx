import { StyleSheet } from 'react-native';
import { radii, TOUCH_TARGET, usePalette, type PaletteColor } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  plain: { background: 'transparent', foreground: 'text' },
  subtle: { background: 'transparent', foreground: 'secondaryText' },
  danger: { background: 'transparent', foreground: 'dangerText' },
  band: { background: 'brandOverlay', foreground: 'onBrand' },
  viewer: { background: 'viewerScrim', foreground: 'onViewer' },
} satisfies Record<string, { background: PaletteColor; foreground: PaletteColor }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'plain', disabled }: IconButtonProps) {
  const { background, foreground } = VARIANT_COLORS[variant];
  const backgroundColor = usePalette()[background];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon name={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
