import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { waitFor } from '@/core/task';
import type { CameraDevice } from '@/platform/camera.types';
import { observeCameraFrame, type FrameObservation } from '@/services/drafts';

/** Leaves the JavaScript thread free for touches between frames. */
const POLL_DELAY_MS = 120;

/** Polls the camera, which has no frame callback. `onFrame` gets null when no frame could be read. */
export function useCameraFrames(
  camera: CameraDevice | null,
  onFrame: (frame: FrameObservation | null) => void,
): void {
  const handleFrame = useEffectEvent(onFrame);

  useEffect(() => {
    let isStopped = false;
    async function pollFrames(device: CameraDevice) {
      while (!isStopped) {
        // A capture fails while the camera starts or is interrupted; the next poll is the retry.
        const isInBackground = AppState.currentState === 'background';
        const frame = isInBackground ? null : await observeCameraFrame(device).catch(() => null);
        if (!isStopped) handleFrame(frame);
        await waitFor(POLL_DELAY_MS);
      }
    }
    if (camera) void pollFrames(camera);
    return () => {
      isStopped = true;
    };
  }, [camera]);
}
