import { Camera, CameraView, type CameraCapturedPicture } from 'expo-camera';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';
import { fitSize, type QuarterTurns, type Size } from '@/core/geometry';
import {
  FRAME_QUALITY,
  PHOTO_QUALITY,
  type CameraDevice,
  type CameraPreviewProps,
} from './camera.types';

// iOS crops each photo to the shape of the preview, so the preview has the shape of the sensor.
const PORTRAIT_FRAME = { width: 3, height: 4 };
const LANDSCAPE_FRAME = { width: 4, height: 3 };
const PORTRAIT_TURNS_BY_EXIF_ORIENTATION: Partial<Record<number, QuarterTurns>> = {
  6: 0,
  8: 2,
  3: 3,
};
// skipProcessing keeps Android from decoding the still; its EXIF orientation is applied on import.
const PICTURE_OPTIONS = { exif: true, skipProcessing: true, shutterSound: false };
/** Android never settles a capture that is requested while the camera is being rebound. */
const CAPTURE_TIMEOUT_MS = 15_000;

function isLandscape({ width, height }: Size): boolean {
  return width > height;
}

/** Stills follow the way the phone is held, while a portrait interface and its preview stay fixed. */
function getPreviewTurns(picture: CameraCapturedPicture): QuarterTurns {
  if (isLandscape(Dimensions.get('window'))) return 0;
  const untaggedTurns = isLandscape(picture) ? 1 : 0;
  return PORTRAIT_TURNS_BY_EXIF_ORIENTATION[picture.exif?.Orientation] ?? untaggedTurns;
}

function createCameraDevice(view: CameraView): CameraDevice {
  // A capture that overlaps another one throws.
  const enqueue = pLimit(1);
  const takePicture = (quality: number) =>
    enqueue(() =>
      pTimeout(view.takePictureAsync({ ...PICTURE_OPTIONS, quality }), {
        milliseconds: CAPTURE_TIMEOUT_MS,
      }),
    );
  return {
    hasTorch: true,
    takePhoto: async () => (await takePicture(PHOTO_QUALITY)).uri,
    async takeFrame() {
      const picture = await takePicture(FRAME_QUALITY);
      return { uri: picture.uri, quarterTurns: getPreviewTurns(picture) };
    },
  };
}

export function CameraPreview({ bounds, isTorchOn, onReady, onProblem }: CameraPreviewProps) {
  const viewRef = useRef<CameraView>(null);
  const [isGranted, setIsGranted] = useState(false);
  const frameShape = isLandscape(useWindowDimensions()) ? LANDSCAPE_FRAME : PORTRAIT_FRAME;
  const reportProblem = useEffectEvent(onProblem);

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setIsGranted(true) : reportProblem('denied')),
      () => reportProblem('unavailable'),
    );
  }, []);

  if (!isGranted) return null;
  return (
    <CameraView
      ref={viewRef}
      facing="back"
      ratio="4:3"
      animateShutter={false}
      enableTorch={isTorchOn}
      onCameraReady={() => viewRef.current && onReady(createCameraDevice(viewRef.current))}
      onMountError={() => onProblem('unavailable')}
      style={fitSize(frameShape, bounds)}
    />
  );
}
