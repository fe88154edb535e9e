import { StyleSheet, View } from 'react-native';
import { usePalette, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';

interface TintedIconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  round?: boolean;
}

export function TintedIcon({ name, size = 36, tone = 'brand', round }: TintedIconProps) {
  const backgroundColor = usePalette()[`${tone}Tint`];
  const borderRadius = round ? size / 2 : size * 0.28;
  return (
    <View style={[styles.container, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.52)} color={`${tone}Text`} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
