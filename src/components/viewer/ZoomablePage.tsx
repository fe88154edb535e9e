import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { IconButton, LoadingState, StoredImage } from '@/components/ui';
import { messages } from '@/i18n';
import { usePageGestures, type PageGestureHandlers } from './usePageGestures';
import { getPageFrame, type ViewerLayout } from './viewport';

interface ZoomablePageProps extends PageGestureHandlers {
  label: string;
  /** Null while the image is being rendered. */
  imagePath: string | null;
  layout: ViewerLayout;
  /** Laid out over the page rather than scaled with it, so its borders keep their width. */
  overlay?: ReactNode;
}

export function ZoomablePage({
  label,
  imagePath,
  layout,
  overlay,
  ...handlers
}: ZoomablePageProps) {
  const { gesture, zoom, isZoomed, needsVerticalDrags, toggleZoom } = usePageGestures(
    layout,
    handlers,
  );
  const pageStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const overlayStyle = useAnimatedStyle(() => {
    const { x, y, w, h } = getPageFrame(zoom.get(), layout);
    return { left: x, top: y, width: w, height: h };
  });

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View style={styles.viewport} collapsable={false}>
          <Animated.View
            accessible
            role="img"
            aria-label={label}
            style={[layout.fittedSize, pageStyle]}
          >
            {imagePath ? (
              <StoredImage
                key={imagePath}
                path={imagePath}
                contentFit="fill"
                allowDownscaling={false}
                style={StyleSheet.absoluteFill}
              />
            ) : (
              <LoadingState />
            )}
          </Animated.View>
          {overlay && (
            <Animated.View aria-hidden style={[styles.overlay, overlayStyle]}>
              {overlay}
            </Animated.View>
          )}
          {/* Receives the touches, so that a browser does not start dragging the image. */}
          <View style={[StyleSheet.absoluteFill, needsVerticalDrags && styles.noScrolling]} />
        </View>
      </GestureDetector>
      <View style={styles.zoomButton}>
        <IconButton
          variant="viewer"
          icon={isZoomed ? 'contract-outline' : 'expand-outline'}
          label={isZoomed ? messages.scan.viewer.zoomOut : messages.scan.viewer.zoomIn}
          onPress={() => toggleZoom([layout.viewport.width / 2, layout.viewport.height / 2])}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  overlay: { position: 'absolute' },
  noScrolling: { touchAction: 'none' },
  zoomButton: { position: 'absolute', right: 4, bottom: 4 },
});
