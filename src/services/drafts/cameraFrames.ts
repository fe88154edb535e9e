import { observePage, type PageObservation, type PageSignature } from '@/core/capture';
import { rotateSize, type Size } from '@/core/geometry';
import type { CameraDevice } from '@/platform/camera.types';
import { removeTemporaryPhoto } from '@/platform/removeTemporaryPhoto';
import { readFramePixels } from '../photos';
import type { AppStorage } from '../storage';

export interface FrameObservation {
  /** The size of the frame in the orientation of the preview. */
  size: Size;
  page: PageObservation | null;
}

export async function observeCameraFrame(camera: CameraDevice): Promise<FrameObservation> {
  const { uri, quarterTurns } = await camera.takeFrame();
  try {
    const frame = await readFramePixels(uri);
    return { size: rotateSize(frame, quarterTurns), page: observePage(frame, quarterTurns) };
  } finally {
    removeTemporaryPhoto(uri);
  }
}

/** The signature of the page in a stored photo, as the camera would see it again. */
export async function readPhotoSignature(
  storage: AppStorage,
  originalPath: string,
): Promise<PageSignature | null> {
  const frame = await readFramePixels(await storage.files.getUri(originalPath));
  return observePage(frame, 0)?.signature ?? null;
}
