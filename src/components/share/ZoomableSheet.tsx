import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePageGestures } from '@/components/viewer/usePageGestures';
import { createViewerLayout } from '@/components/viewer/viewport';
import type { RenderedSheet } from '@/core/export';
import type { Size } from '@/core/geometry';
import { messages } from '@/i18n';
import { SheetImage } from './SheetImage';

interface ZoomableSheetProps {
  sheet: RenderedSheet;
  onSwipe: (sheetOffset: 1 | -1) => void;
}

export function ZoomableSheet({ sheet, onSwipe }: ZoomableSheetProps) {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const layout = createViewerLayout(sheet, viewport);
  const { gesture, zoom } = usePageGestures(layout, { onSwipe });
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View style={[styles.sheet, layout.fittedSize, zoomStyle]}>
          <SheetImage sheet={sheet} label={messages.share.preview.label} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  // Otherwise a browser starts dragging the image.
  sheet: { pointerEvents: 'none' },
});
