import { useEffect } from 'react';
import { removeTemporaryFiles } from '@/platform/temporaryFiles';
import { removeOrphanedFiles } from '@/services/storage';
import { startRecognition } from '@/store/recognitionStore';
import { getStorage } from '@/store/servicesStore';
import { refreshSubscription } from '@/store/subscriptionStore';
import { showErrorToast } from '@/store/toastStore';
import { useAppStateListener } from './useAppStateListener';

// Listing a large library's files would delay the first screen's thumbnails.
const ORPHAN_REMOVAL_DELAY_MS = 2000;

/** Starts the work that the first screen does not wait for. */
export function useLaunchTasks(): void {
  useAppStateListener('active', refreshSubscription);
  useEffect(() => {
    startRecognition();
    void refreshSubscription();
    removeTemporaryFiles().catch(showErrorToast);
    const timer = setTimeout(
      () => removeOrphanedFiles(getStorage()).catch(showErrorToast),
      ORPHAN_REMOVAL_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);
}
