import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { PageOutlineLayer } from '@/components/capture/skiaLayers';
import { isValidCrop } from '@/core/capture';
import type { Box, Point, Quad, Size } from '@/core/geometry';
import { messages } from '@/i18n';
import { usePalette } from '@/theme';
import { CropHandle } from './CropHandle';
import { Magnifier } from './Magnifier';

interface CropFrameProps {
  originalPath: string;
  corners: Quad;
  /** Where the photo lies in the parent view, whose size is `bounds`. */
  box: Box;
  bounds: Size;
  onChange: (corners: Quad) => void;
}

// The corners come last, so that they lie above the sides on a narrow page.
const HANDLES = [
  { name: 'top', cornerIndexes: [0, 1] },
  { name: 'right', cornerIndexes: [1, 2] },
  { name: 'bottom', cornerIndexes: [2, 3] },
  { name: 'left', cornerIndexes: [3, 0] },
  { name: 'topLeft', cornerIndexes: [0] },
  { name: 'topRight', cornerIndexes: [1] },
  { name: 'bottomRight', cornerIndexes: [2] },
  { name: 'bottomLeft', cornerIndexes: [3] },
] as const;

/** The outline, handles and magnifier. A drag runs on the UI thread and is reported when it ends. */
export function CropFrame({ originalPath, corners, box, bounds, onChange }: CropFrameProps) {
  const color = usePalette().brand;
  const liveCorners = useSharedValue(corners);
  const magnifiedPoint = useSharedValue<Point | null>(null);
  useEffect(() => liveCorners.set(corners), [liveCorners, corners]);

  function handleRelease(movedCorners: Quad) {
    if (isValidCrop(movedCorners)) onChange(movedCorners);
    else liveCorners.set(corners);
  }

  return (
    <>
      <PageOutlineLayer corners={liveCorners} box={box} color={color} />
      {HANDLES.map(({ name, cornerIndexes }) => (
        <CropHandle
          key={name}
          label={messages.review.crop.handles[name]}
          cornerIndexes={cornerIndexes}
          corners={liveCorners}
          magnifiedPoint={magnifiedPoint}
          box={box}
          onRelease={handleRelease}
        />
      ))}
      <Magnifier originalPath={originalPath} point={magnifiedPoint} box={box} bounds={bounds} />
    </>
  );
}
