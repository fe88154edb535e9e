import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Box } from '@/core/geometry';
import type { Detection, RedactionStyle } from '@/core/model';
import { categoryColors, usePalette } from '@/theme';

interface DetectionBoxProps extends Pick<Detection, 'category' | 'hidden'> {
  /** Without it, the box fills its parent. */
  box?: Box;
  redactionStyle: RedactionStyle;
}

export function getBoxPosition({ x, y, w, h }: Box) {
  'worklet';
  return {
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${w * 100}%`,
    height: `${h * 100}%`,
  } satisfies ViewStyle;
}

/** Opaque when hidden, tinted when only suggested, and outlined in the colour of its category. */
export function DetectionBox({ box, category, hidden, redactionStyle }: DetectionBoxProps) {
  const palette = usePalette();
  const color = categoryColors[category];
  const coverColor = redactionStyle === 'solid' ? palette.viewer : palette.inputBorder;
  return (
    <View
      style={[
        styles.box,
        box ? getBoxPosition(box) : StyleSheet.absoluteFill,
        { borderColor: color, backgroundColor: hidden ? coverColor : palette.transparent },
      ]}
    >
      {!hidden && <View style={[styles.tint, { backgroundColor: color }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', borderWidth: 1.5, borderRadius: 2 },
  tint: { flex: 1, opacity: 0.18 },
});
