import { PhotoQueueErrors } from '@/components/review/PhotoQueueErrors';
import { Button, EmptyState, ScrollContent } from '@/components/ui';
import type { CaptureFlow } from '@/hooks/useCaptureFlow';
import { messages } from '@/i18n';
import type { CameraProblem } from '@/platform/camera.types';
import { openCameraSettings } from '@/platform/cameraPermission';
import { showErrorToast } from '@/store/toastStore';
import { CaptureHeader } from './CaptureHeader';
import { FinishButton } from './FinishButton';

interface CameraFallbackProps {
  problem: CameraProblem;
  flow: CaptureFlow;
  onRetry: () => void;
}

/** Replaces the viewfinder when the camera cannot be used, and offers import instead. */
export function CameraFallback({ problem, flow, onRetry }: CameraFallbackProps) {
  const isDenied = problem === 'denied';
  return (
    <>
      <CaptureHeader flow={flow}>
        {flow.pageCount > 0 && <FinishButton flow={flow} />}
      </CaptureHeader>
      <ScrollContent>
        <PhotoQueueErrors draftId={flow.draft.id} />
        <EmptyState icon="camera-outline" {...messages.capture.problems[problem]}>
          {isDenied && (
            <Button
              label={messages.common.openSettings}
              onPress={() => openCameraSettings().catch(showErrorToast)}
            />
          )}
          <Button
            label={messages.capture.importPhotos}
            icon="images-outline"
            variant={isDenied ? 'tonal' : 'primary'}
            onPress={flow.addPickedPhotos}
          />
          <Button label={messages.common.retry} variant="text" onPress={onRetry} />
        </EmptyState>
      </ScrollContent>
    </>
  );
}
