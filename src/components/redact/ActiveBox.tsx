import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { Box } from '@/core/geometry';
import type { Detection, RedactionStyle } from '@/core/model';
import { radii, usePalette } from '@/theme';
import { DetectionBox, getBoxPosition } from './DetectionBox';

interface ActiveBoxProps {
  detection: Detection | undefined;
  draggedBox: SharedValue<Box | null>;
  redactionStyle: RedactionStyle;
}

const EMPTY_BOX: Box = { x: 0, y: 0, w: 0, h: 0 };
const HANDLE_SIZE = 12;
/** Handles lie mostly outside the box, so that they do not cover a single line of text. */
const HANDLE_OFFSET = -9;
const HANDLE_POSITIONS = [
  { left: HANDLE_OFFSET, top: HANDLE_OFFSET },
  { right: HANDLE_OFFSET, top: HANDLE_OFFSET },
  { right: HANDLE_OFFSET, bottom: HANDLE_OFFSET },
  { left: HANDLE_OFFSET, bottom: HANDLE_OFFSET },
];

/** The selected box, or the one being drawn. It follows the finger on the UI thread. */
export function ActiveBox({ detection, draggedBox, redactionStyle }: ActiveBoxProps) {
  const { brand, onBrand } = usePalette();
  const selectedBox = detection?.box;
  const positionStyle = useAnimatedStyle(() => {
    const box = draggedBox.get() ?? selectedBox;
    return { ...getBoxPosition(box ?? EMPTY_BOX), opacity: box ? 1 : 0 };
  });

  return (
    <Animated.View style={[styles.box, positionStyle]}>
      <DetectionBox
        category={detection?.category ?? 'manual'}
        hidden={detection?.hidden ?? true}
        redactionStyle={redactionStyle}
      />
      {HANDLE_POSITIONS.map((position, index) => (
        <View
          key={index}
          style={[styles.handle, position, { backgroundColor: onBrand, borderColor: brand }]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute' },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
});
