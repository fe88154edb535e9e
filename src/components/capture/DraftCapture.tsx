import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useCaptureFlow, type CaptureRequest } from '@/hooks/useCaptureFlow';
import type { CameraProblem } from '@/platform/camera.types';
import { addCameraGrantListener } from '@/platform/cameraPermission';
import { useLockStore } from '@/store/lockStore';
import { CameraFallback } from './CameraFallback';
import { Viewfinder } from './Viewfinder';

export function DraftCapture(request: CaptureRequest) {
  const flow = useCaptureFlow(request);
  const [problem, setProblem] = useState<CameraProblem | null>(null);
  const isFocused = useIsFocused();
  const isLocked = useLockStore((state) => state.isLocked);

  useEffect(() => addCameraGrantListener(() => setProblem(null)), []);

  if (problem)
    return <CameraFallback problem={problem} flow={flow} onRetry={() => setProblem(null)} />;
  // Unmounting the viewfinder releases the camera.
  return isFocused && !isLocked ? <Viewfinder flow={flow} onProblem={setProblem} /> : null;
}
