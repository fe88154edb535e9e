import { useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { PageDragHandler } from '@/components/viewer/usePageGestures';
import type { Box } from '@/core/geometry';
import {
  getDraggedBox,
  isBoxLargeEnough,
  startBoxDrag,
  startDrawing,
  type BoxDrag,
} from '@/core/redaction';

interface BoxDragOptions {
  isDrawing: boolean;
  selectedBox: Box | undefined;
  onDrop: (box: Box) => void;
}

/** Draws a new box, or moves or resizes the selected one. React is updated only on release. */
export function useBoxDrag({ isDrawing, selectedBox, onDrop }: BoxDragOptions) {
  const activeDrag = useSharedValue<BoxDrag | null>(null);
  const draggedBox = useSharedValue<Box | null>(null);
  const [dropCount, setDropCount] = useState(0);

  // Cleared only after React has rendered the dropped box, so that it does not jump back.
  useEffect(() => draggedBox.set(null), [draggedBox, dropCount]);

  function dropBox(box: Box) {
    onDrop(box);
    setDropCount((count) => count + 1);
  }

  const dragHandler: PageDragHandler = {
    startDrag: ({ point, displaySize }) => {
      'worklet';
      if (isDrawing) activeDrag.set(startDrawing(point));
      else activeDrag.set(selectedBox ? startBoxDrag(selectedBox, point, displaySize) : null);
      return activeDrag.get() !== null;
    },
    updateDrag: ({ point }) => {
      'worklet';
      const drag = activeDrag.get();
      draggedBox.set(drag && getDraggedBox(drag, point));
    },
    finishDrag: ({ point, displaySize }) => {
      'worklet';
      const drag = activeDrag.get();
      const box = drag && getDraggedBox(drag, point);
      if (box && isBoxLargeEnough(box, displaySize)) scheduleOnRN(dropBox, box);
      else draggedBox.set(null);
    },
    cancelDrag: () => {
      'worklet';
      draggedBox.set(null);
    },
  };

  return { draggedBox, dragHandler };
}
