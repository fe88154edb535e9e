import { useRef, useState } from 'react';
import { EMPTY_TRACK, restartCountdown, updateTrack, type PageSignature } from '@/core/capture';
import type { Size } from '@/core/geometry';
import type { CameraDevice } from '@/platform/camera.types';
import { useCameraFrames } from './useCameraFrames';

interface PageTrackingOptions {
  camera: CameraDevice | null;
  canAutoCapture: boolean;
  /** The draft's last page, which may still be under the camera when Capture opens. */
  lastPageSignature?: PageSignature | null;
  /** Resolves with false when no photo was taken. */
  onCapture: () => Promise<boolean>;
}

// Comparing with every page would slow each frame, and mistake more new pages for old ones.
const HISTORY_LENGTH = 3;

/** Follows the page in the camera's frames, and calls `onCapture` once for each steady page. */
export function usePageTracking({
  camera,
  canAutoCapture,
  lastPageSignature,
  onCapture,
}: PageTrackingOptions) {
  const [track, setTrack] = useState(EMPTY_TRACK);
  const [frameSize, setFrameSize] = useState<Size | null>(null);
  const signaturesRef = useRef<PageSignature[]>([]);

  async function capturePage(page = track.page) {
    const isTaken = await onCapture();
    if (!isTaken || !page) return;
    signaturesRef.current = [...signaturesRef.current, page.signature].slice(-HISTORY_LENGTH);
  }

  useCameraFrames(camera, (frame) => {
    const nextTrack = updateTrack(canAutoCapture ? track : restartCountdown(track), {
      page: frame?.page ?? null,
      timeMs: Date.now(),
      capturedSignatures: [
        ...signaturesRef.current,
        ...(lastPageSignature ? [lastPageSignature] : []),
      ],
    });
    setTrack(nextTrack);
    if (frame) setFrameSize(frame.size);
    if (nextTrack.status === 'due') void capturePage(nextTrack.page);
  });

  return { track, frameSize, capturePage: () => capturePage() };
}
