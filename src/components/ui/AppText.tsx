import { Text, type TextProps } from 'react-native';
import { textStyles, usePalette, type PaletteColor } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  color?: PaletteColor;
  centered?: boolean;
}

export function AppText({
  variant = 'bodyMedium',
  color = 'text',
  centered,
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      style={[
        textStyles[variant],
        { color: palette[color] },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
