import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { warmUpRecognition } from '@modules/recognition';
import type { ScanMode } from '@/core/model';
import { createDraft, pickDraftPhotos } from '@/services/drafts';
import { cancelPhotoQueue, enqueuePickedPhotos } from '@/store/photoQueueStore';
import { useStorageMutation } from './useStorageMutation';

/** An ID is usually redacted at once, so its engines load while the photos are being taken. */
function warmUpEngines(mode: ScanMode): void {
  if (mode === 'id') void warmUpRecognition();
}

/** Starts a new scan. An unfinished scan is a draft of its own, so it is left as it is. */
export function useStartScan() {
  const capture = useStorageMutation(async (storage, mode: ScanMode) => {
    warmUpEngines(mode);
    const draftId = await createDraft(storage, mode);
    router.navigate({ pathname: '/capture', params: { draftId } });
  });

  const photoImport = useStorageMutation(async (storage, mode: ScanMode) => {
    warmUpEngines(mode);
    const sources = await pickDraftPhotos(mode);
    if (sources.length === 0) return;
    // The first photo is decoded while the draft is being committed. The database runs queries in
    // order, so the queue cannot read the draft before it exists.
    const draftId = randomUUID();
    const draftCreation = createDraft(storage, mode, draftId);
    enqueuePickedPhotos(draftId, sources);
    try {
      await draftCreation;
    } catch (error) {
      cancelPhotoQueue(draftId);
      throw error;
    }
    router.navigate({ pathname: '/review', params: { draftId } });
  });

  const isStarting = capture.isPending || photoImport.isPending;
  return {
    startCapture(mode: ScanMode) {
      if (!isStarting) capture.mutate(mode);
    },
    startImport(mode: ScanMode) {
      if (!isStarting) photoImport.mutate(mode);
    },
  };
}
