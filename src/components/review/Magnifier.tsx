import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { StoredImage } from '@/components/ui';
import type { Box, Point, Size } from '@/core/geometry';
import { usePalette } from '@/theme';

interface MagnifierProps {
  originalPath: string;
  /** The magnified point, normalised to the photo; null hides the magnifier. */
  point: SharedValue<Point | null>;
  box: Box;
  bounds: Size;
}

const RADIUS = 52;
const ZOOM = 3;
/** From the finger to the centre of the magnifier. */
const FINGER_DISTANCE = 96;

export function Magnifier({ originalPath, point, box, bounds }: MagnifierProps) {
  const palette = usePalette();

  const lensStyle = useAnimatedStyle(() => {
    const [x, y] = point.get() ?? [0, 0];
    const fingerX = box.x + x * box.w;
    const fingerY = box.y + y * box.h;
    // Near the top there is no room above the finger, so the lens moves around it towards the middle.
    const rise = clamp(fingerY - RADIUS, -FINGER_DISTANCE, FINGER_DISTANCE);
    const shift = Math.sqrt(FINGER_DISTANCE ** 2 - rise ** 2);
    const centerX = fingerX < bounds.width / 2 ? fingerX + shift : fingerX - shift;
    return {
      opacity: point.get() ? 1 : 0,
      transform: [
        { translateX: clamp(centerX, RADIUS, bounds.width - RADIUS) - RADIUS },
        { translateY: fingerY - rise - RADIUS },
      ],
    };
  });

  const photoSize = { width: box.w * ZOOM, height: box.h * ZOOM };
  const photoStyle = useAnimatedStyle(() => {
    const [x, y] = point.get() ?? [0, 0];
    return {
      transform: [
        { translateX: RADIUS - x * photoSize.width },
        { translateY: RADIUS - y * photoSize.height },
      ],
    };
  });

  const crosshairColor = { backgroundColor: palette.brand };
  return (
    <Animated.View
      aria-hidden
      testID="magnifier"
      style={[styles.circle, { backgroundColor: palette.viewer }, lensStyle]}
    >
      <Animated.View style={[photoSize, photoStyle]}>
        <StoredImage path={originalPath} style={photoSize} />
      </Animated.View>
      <View style={[styles.horizontalLine, crosshairColor]} />
      <View style={[styles.verticalLine, crosshairColor]} />
      <View style={[styles.circle, styles.rim, { borderColor: palette.onViewer }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  circle: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    borderRadius: RADIUS,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  rim: { borderWidth: 3 },
  horizontalLine: {
    position: 'absolute',
    top: RADIUS - 1,
    left: RADIUS - 14,
    width: 28,
    height: 2,
  },
  verticalLine: { position: 'absolute', top: RADIUS - 14, left: RADIUS - 1, width: 2, height: 28 },
});
