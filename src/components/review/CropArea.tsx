import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { StoredImage } from '@/components/ui';
import { getPhotoBox } from '@/core/capture';
import type { Quad, Size } from '@/core/geometry';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { messages } from '@/i18n';
import { CropFrame } from './CropFrame';

interface CropAreaProps {
  originalPath: string;
  corners: Quad;
  onChange: (corners: Quad) => void;
}

/** Keeps the handles inside the view and clear of the system's back gesture. */
const MARGIN = 30;

/** The original photo with its crop frame. */
export function CropArea({ originalPath, corners, onChange }: CropAreaProps) {
  const { size: bounds, onLayout } = useLayoutSize();
  const [photoSize, setPhotoSize] = useState<Size | null>(null);
  const box = bounds && photoSize && getPhotoBox(photoSize, bounds, { corners, margin: MARGIN });

  return (
    <View onLayout={onLayout} style={styles.area}>
      <StoredImage
        path={originalPath}
        accessibilityLabel={messages.review.crop.photo}
        contentFit="contain"
        onLoad={({ source }) => setPhotoSize((size) => size ?? source)}
        style={[
          styles.photo,
          box ? { left: box.x, top: box.y, width: box.w, height: box.h } : styles.unmeasured,
        ]}
      />
      {box && (
        <CropFrame
          originalPath={originalPath}
          corners={corners}
          box={box}
          bounds={bounds}
          onChange={onChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  photo: { position: 'absolute', pointerEvents: 'none' },
  unmeasured: { width: '100%', height: '100%', opacity: 0 },
});
