import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getHandlePoint, moveHandle } from '@/core/capture';
import type { Box, Point, Quad } from '@/core/geometry';
import { messages } from '@/i18n';
import { radii, usePalette } from '@/theme';

interface CropHandleProps {
  label: string;
  cornerIndexes: readonly number[];
  corners: SharedValue<Quad>;
  magnifiedPoint: SharedValue<Point | null>;
  box: Box;
  onRelease: (corners: Quad) => void;
}

const TOUCH_SIZE = 52;
const STEP = 0.02;
/** The screen reader's alternative to dragging. */
const STEP_ACTIONS = [
  { name: 'left', label: messages.review.crop.directions.left, offset: [-STEP, 0] },
  { name: 'right', label: messages.review.crop.directions.right, offset: [STEP, 0] },
  { name: 'up', label: messages.review.crop.directions.up, offset: [0, -STEP] },
  { name: 'down', label: messages.review.crop.directions.down, offset: [0, STEP] },
] as const;

export function CropHandle({
  label,
  cornerIndexes,
  corners,
  magnifiedPoint,
  box,
  onRelease,
}: CropHandleProps) {
  const palette = usePalette();
  const startCorners = useSharedValue<Quad | null>(null);

  const drag = Gesture.Pan()
    .minDistance(0)
    .onBegin(() => {
      startCorners.set(corners.get());
      magnifiedPoint.set(getHandlePoint(corners.get(), cornerIndexes));
    })
    .onUpdate(({ translationX, translationY }) => {
      const offset: Point = [translationX / box.w, translationY / box.h];
      corners.set(moveHandle(startCorners.get() ?? corners.get(), cornerIndexes, offset));
      magnifiedPoint.set(getHandlePoint(corners.get(), cornerIndexes));
    })
    .onEnd(() => scheduleOnRN(onRelease, corners.get()))
    .onFinalize(() => magnifiedPoint.set(null));

  const positionStyle = useAnimatedStyle(() => {
    const [x, y] = getHandlePoint(corners.get(), cornerIndexes);
    return { transform: [{ translateX: box.x + x * box.w }, { translateY: box.y + y * box.h }] };
  });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const action = STEP_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action) onRelease(moveHandle(corners.get(), cornerIndexes, action.offset));
  }

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        accessible
        role="img"
        aria-label={label}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.touchTarget, positionStyle]}
      >
        <View
          style={[
            cornerIndexes.length === 1 ? styles.corner : styles.side,
            { backgroundColor: palette.onViewer, borderColor: palette.brand },
          ]}
        />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    position: 'absolute',
    left: -TOUCH_SIZE / 2,
    top: -TOUCH_SIZE / 2,
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  corner: { width: 24, height: 24, borderWidth: 3, borderRadius: radii.pill },
  side: { width: 14, height: 14, borderWidth: 2, borderRadius: radii.pill },
});
