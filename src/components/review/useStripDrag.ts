import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { THUMBNAIL_SIZE } from '@/components/ui';
import type { DraftPage } from '@/core/capture';
import { playHaptic } from '@/platform/haptics';

interface StripDragOptions {
  pages: DraftPage[];
  viewportWidth: number;
  onDrop: (page: DraftPage, toIndex: number) => Promise<void>;
}

export const SLOT_WIDTH = THUMBNAIL_SIZE.width + 8;
const LONG_PRESS_MS = 250;
const AUTO_SCROLL_ZONE = 48;
const AUTO_SCROLL_POINTS_PER_MS = 0.6;

/** Long-press dragging in a horizontal strip of pages, which scrolls while the finger is near an end. */
export function useStripDrag({ pages, viewportWidth, onDrop }: StripDragOptions) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const pointerX = useSharedValue(0);
  const fromIndex = useSharedValue<number | null>(null);
  const [drag, setDrag] = useState<{ page: DraftPage; toIndex: number } | null>(null);
  const pageCount = pages.length;

  function getIndexAt(contentX: number) {
    'worklet';
    return clamp(Math.floor(contentX / SLOT_WIDTH), 0, pageCount - 1);
  }

  function updateDrag(index: number, toIndex: number) {
    playHaptic('selection');
    setDrag({ page: pages[index], toIndex });
  }

  async function finishDrag(index: number, toIndex: number) {
    await onDrop(pages[index], toIndex);
    setDrag(null);
  }

  useAnimatedReaction(
    () => (fromIndex.get() === null ? null : getIndexAt(scrollOffset.get() + pointerX.get())),
    (toIndex, previousIndex) => {
      const index = fromIndex.get();
      if (index === null || toIndex === null || toIndex === previousIndex) return;
      scheduleOnRN(updateDrag, index, toIndex);
    },
  );

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const x = pointerX.get();
    const overshoot = x - clamp(x, AUTO_SCROLL_ZONE, viewportWidth - AUTO_SCROLL_ZONE);
    if (overshoot === 0) return;
    const speed = (overshoot / AUTO_SCROLL_ZONE) * AUTO_SCROLL_POINTS_PER_MS;
    const maxOffset = Math.max(0, pageCount * SLOT_WIDTH - viewportWidth);
    const offset = scrollOffset.get() + speed * (timeSincePreviousFrame ?? 0);
    scrollTo(scrollRef, clamp(offset, 0, maxOffset), 0, false);
  }, false);
  const isDragging = drag !== null;
  useEffect(() => autoScroll.setActive(isDragging), [autoScroll, isDragging]);

  const gesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(({ x }) => {
      pointerX.set(x);
      fromIndex.set(getIndexAt(scrollOffset.get() + x));
    })
    .onUpdate(({ x }) => pointerX.set(x))
    .onEnd(({ x }, isCompleted) => {
      const index = fromIndex.get();
      fromIndex.set(null);
      if (index === null) return;
      scheduleOnRN(finishDrag, index, isCompleted ? getIndexAt(scrollOffset.get() + x) : index);
    });

  return { gesture, drag, scrollRef, scrollOffset, pointerX };
}
