import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/ui';
import { messages } from '@/i18n';
import { radii, usePalette } from '@/theme';
import { CountdownRingLayer } from './skiaLayers';

interface ShutterButtonProps {
  isCountingDown: boolean;
  disabled: boolean;
  onPress: () => void;
}

const SIZE = 76;
const RING_WIDTH = 5;

export function ShutterButton({ isCountingDown, disabled, onPress }: ShutterButtonProps) {
  const palette = usePalette();
  return (
    <Touchable aria-label={messages.capture.shutter} disabled={disabled} onPress={onPress}>
      <View style={[styles.ring, { borderColor: palette.onViewer }]}>
        <View style={[styles.disc, { backgroundColor: palette.onViewer }]} />
      </View>
      <CountdownRingLayer
        isRunning={isCountingDown}
        size={SIZE}
        strokeWidth={RING_WIDTH}
        color={palette.brand}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    padding: 4,
    borderWidth: RING_WIDTH,
    borderRadius: radii.pill,
  },
  disc: { flex: 1, borderRadius: radii.pill },
});
