import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { getPhotoBox } from '@/core/capture';
import { FULL_FRAME, type Quad, type Size } from '@/core/geometry';
import { PageOutlineLayer } from './skiaLayers';

interface LiveOutlineProps {
  /** Undefined while no page is in view. */
  corners?: Quad;
  frameSize: Size;
  /** The size of the parent view, in which the frame is centred. */
  bounds: Size;
  color: string;
}

const TIMING = { duration: 200, easing: Easing.out(Easing.quad) };

/** The detected edges. Frames arrive a few times a second, so it animates between them. */
export function LiveOutline({
  corners,
  frameSize: { width, height },
  bounds,
  color,
}: LiveOutlineProps) {
  const box = useMemo(() => getPhotoBox({ width, height }, bounds), [width, height, bounds]);
  // withTiming animates a flat array, but not a nested one.
  const coordinates = useSharedValue(FULL_FRAME.flat());
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withTiming(corners ? 1 : 0, TIMING));
    if (corners) coordinates.set(withTiming(corners.flat(), TIMING));
  }, [coordinates, opacity, corners]);

  const animatedCorners = useDerivedValue((): Quad => {
    const [x0, y0, x1, y1, x2, y2, x3, y3] = coordinates.get();
    return [
      [x0, y0],
      [x1, y1],
      [x2, y2],
      [x3, y3],
    ];
  });
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <PageOutlineLayer corners={animatedCorners} box={box} color={color} />
    </Animated.View>
  );
}
