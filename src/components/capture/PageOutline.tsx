import { Canvas, Path } from '@shopify/react-native-skia';
import { StyleSheet } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { Box, Quad } from '@/core/geometry';

interface PageOutlineProps {
  /** Normalised to `box`. */
  corners: SharedValue<Quad>;
  /** Where the photo or camera frame lies in the parent view. */
  box: Box;
  color: string;
}

const STROKE_WIDTH = 2.5;
const FILL_OPACITY = 0.16;

export default function PageOutline({ corners, box, color }: PageOutlineProps) {
  const path = useDerivedValue(() => {
    const points = corners.get().map(([x, y]) => `${box.x + x * box.w} ${box.y + y * box.h}`);
    return `M ${points.join(' L ')} Z`;
  });
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Path path={path} color={color} opacity={FILL_OPACITY} />
      <Path
        path={path}
        color={color}
        style="stroke"
        strokeWidth={STROKE_WIDTH}
        strokeJoin="round"
      />
    </Canvas>
  );
}
