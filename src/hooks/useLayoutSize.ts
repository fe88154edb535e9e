import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/core/geometry';

/** The size of the view that gets `onLayout`; null until it has been measured. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that is lower in the stack measures as empty.
    if (layout.width > 0 && layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  }
  return { size, onLayout };
}
