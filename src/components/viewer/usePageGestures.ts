import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '@/core/geometry';
import type { PageTap } from '@/core/redaction';
import { locateOnPage, NO_ZOOM, panPage, scalePage, type ViewerLayout } from './viewport';

/** Worklets that can take over a one-finger drag. */
export interface PageDragHandler {
  /** Returns whether it takes the drag. */
  startDrag: (position: PageTap) => boolean;
  updateDrag: (position: PageTap) => void;
  finishDrag: (position: PageTap) => void;
  cancelDrag: () => void;
}

export interface PageGestureHandlers {
  onSwipe: (pageOffset: 1 | -1) => void;
  /** Without it, a double tap zooms. With it, a tap never waits for a second one. */
  onTap?: (tap: PageTap) => void;
  onLongPress?: (tap: PageTap) => void;
  dragHandler?: PageDragHandler;
}

/** In points. */
const DRAG_THRESHOLD = 8;
const SWIPE_DISTANCE = 64;
/** A flick counts as the distance that it would cover in this time. */
const SWIPE_MOMENTUM_SECONDS = 0.1;
/** The zoom button and a double tap go to this fraction of the maximum scale. */
const QUICK_ZOOM_FRACTION = 0.36;

/** Pinch, pan, swipe and tap on one page. All movement is computed on the UI thread. */
export function usePageGestures(
  layout: ViewerLayout,
  { onSwipe, onTap, onLongPress, dragHandler }: PageGestureHandlers,
) {
  const zoom = useSharedValue(NO_ZOOM);
  const touchStart = useSharedValue<Point>([0, 0]);
  const panMode = useSharedValue<'drag' | 'pan' | 'swipe'>('pan');
  const [isZoomed, setIsZoomed] = useState(false);

  useAnimatedReaction(
    () => zoom.get().scale > 1,
    (current, previous) => {
      if (previous !== null && current !== previous) scheduleOnRN(setIsZoomed, current);
    },
  );

  function toggleZoom(focus: Point) {
    'worklet';
    const zoomedIn = scalePage(NO_ZOOM, layout.maxScale * QUICK_ZOOM_FRACTION, focus, layout);
    zoom.set(withTiming({ ...(zoom.get().scale > 1 ? NO_ZOOM : zoomedIn) }));
  }

  function locatePoint(point: Point) {
    'worklet';
    return locateOnPage(point, zoom.get(), layout);
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(scalePage(zoom.get(), scaleChange, [focalX, focalY], layout));
  });

  const pan = Gesture.Pan()
    .withTestId('page-pan')
    .averageTouches(true)
    .onBegin(({ x, y }) => touchStart.set([x, y]))
    .onStart(() => {
      if (dragHandler?.startDrag(locatePoint(touchStart.get()))) panMode.set('drag');
      else panMode.set(zoom.get().scale > 1 ? 'pan' : 'swipe');
    })
    .onChange(({ x, y, changeX, changeY, translationX, numberOfPointers }) => {
      if (numberOfPointers > 1 && panMode.get() !== 'pan') {
        dragHandler?.cancelDrag();
        panMode.set('pan');
      }
      if (panMode.get() === 'drag') dragHandler?.updateDrag(locatePoint([x, y]));
      else if (panMode.get() === 'pan') zoom.set(panPage(zoom.get(), [changeX, changeY], layout));
      else zoom.set({ ...NO_ZOOM, x: translationX });
    })
    .onEnd(({ x, y, translationX, velocityX }, isCompleted) => {
      if (panMode.get() === 'drag') {
        if (isCompleted) dragHandler?.finishDrag(locatePoint([x, y]));
        else dragHandler?.cancelDrag();
      } else if (panMode.get() === 'swipe') {
        zoom.set(withTiming({ ...NO_ZOOM }));
        const distance = translationX + velocityX * SWIPE_MOMENTUM_SECONDS;
        if (isCompleted && Math.abs(distance) >= SWIPE_DISTANCE) {
          scheduleOnRN(onSwipe, distance < 0 ? 1 : -1);
        }
      }
    });
  // Unless the page needs them, vertical drags are left to an enclosing scroll view.
  const needsVerticalDrags = isZoomed || dragHandler !== undefined;
  const dragRange: [number, number] = [-DRAG_THRESHOLD, DRAG_THRESHOLD];
  pan.activeOffsetX(dragRange);
  if (needsVerticalDrags) pan.activeOffsetY(dragRange);

  const tap = Gesture.Tap()
    .withTestId('page-tap')
    .numberOfTaps(onTap ? 1 : 2)
    .onStart(({ x, y }) => {
      if (onTap) scheduleOnRN(onTap, locatePoint([x, y]));
      else toggleZoom([x, y]);
    });

  const longPress = Gesture.LongPress()
    .enabled(onLongPress !== undefined)
    .onStart(({ x, y }) => {
      if (onLongPress) scheduleOnRN(onLongPress, locatePoint([x, y]));
    });

  const gesture = Gesture.Race(Gesture.Simultaneous(pinch, pan, longPress), tap);
  return { gesture, zoom, isZoomed, needsVerticalDrags, toggleZoom };
}
