import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import type { CameraDevice } from '@/platform/camera.types';
import { playHaptic } from '@/platform/haptics';
import { readPhotoSignature } from '@/services/drafts';
import { useCapturePreferencesStore } from '@/store/capturePreferencesStore';
import { useConfirmationStore } from '@/store/confirmationStore';
import { usePhotoQueue } from '@/store/photoQueueStore';
import { getStorage } from '@/store/servicesStore';
import { showErrorToast } from '@/store/toastStore';
import type { CaptureFlow } from './useCaptureFlow';
import { usePageTracking } from './usePageTracking';

function usePhotoSignature(originalPath: string | undefined) {
  return useQuery({
    queryKey: ['photoSignature', originalPath],
    queryFn: originalPath ? () => readPhotoSignature(getStorage(), originalPath) : skipToken,
  });
}

/** Takes photos for `flow`, from the shutter button or by auto capture. */
export function useCameraCapture(camera: CameraDevice | null, flow: CaptureFlow) {
  // A retake replaces a page, so it never fires on whichever page happens to be in view.
  const isAutoCaptureOn = useCapturePreferencesStore().isAutoCaptureOn && !flow.isRetake;
  const isConfirming = useConfirmationStore().request !== null;
  const hasQueuedPhotos = usePhotoQueue(flow.draft.id).photos.length > 0;
  const lastPage = flow.isRetake ? undefined : flow.draft.pages.at(-1);
  const lastSignature = usePhotoSignature(lastPage?.originalPath);

  const shutter = useMutation({
    async mutationFn(device: CameraDevice) {
      const uri = await device.takePhoto();
      playHaptic('impact');
      await flow.addCameraPhoto(uri);
    },
    onError: showErrorToast,
  });

  async function takePhoto(): Promise<boolean> {
    if (!camera) return false;
    const [outcome] = await Promise.allSettled([shutter.mutateAsync(camera)]);
    return outcome.status === 'fulfilled';
  }

  const isBusy =
    shutter.isPending ||
    flow.isPicking ||
    isConfirming ||
    hasQueuedPhotos ||
    lastSignature.isLoading;
  const tracking = usePageTracking({
    camera,
    canAutoCapture: isAutoCaptureOn && !isBusy,
    lastPageSignature: lastSignature.data,
    onCapture: takePhoto,
  });

  return { ...tracking, isAutoCaptureOn, isCapturing: shutter.isPending };
}
