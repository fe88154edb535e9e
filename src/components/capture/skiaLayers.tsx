import { lazy, memo, Suspense, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { loadSkiaModule } from '@/platform/loadSkiaModule';

/** A drawing that covers its parent, ignores touches and appears once Skia has loaded. */
function createSkiaLayer<Props extends object>(
  importDrawing: () => Promise<{ default: ComponentType<Props> }>,
) {
  const Drawing = lazy(() => loadSkiaModule(importDrawing));
  // Every render repaints the canvas, and the viewfinder renders for each camera frame.
  return memo(function SkiaLayer(props: Props) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.layer]}>
        <Suspense>
          <Drawing {...props} />
        </Suspense>
      </View>
    );
  });
}

export const CountdownRingLayer = createSkiaLayer(() => import('./CountdownRing'));
export const PageOutlineLayer = createSkiaLayer(() => import('./PageOutline'));

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
