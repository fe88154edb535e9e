import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette, type PaletteColor } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: PaletteColor;
}

export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
