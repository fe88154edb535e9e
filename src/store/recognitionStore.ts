import { create } from 'zustand';
import { recognizePendingPages } from '@/services/recognition/recognitionQueue';
import { getServices, getStorage } from './servicesStore';
import { showErrorToast } from './toastStore';

interface RecognitionState {
  /** True when a storage error stopped the queue while pages were still pending. */
  isStopped: boolean;
}

export const useRecognitionStore = create<RecognitionState>(() => ({ isStopped: false }));

/** Recognises all pending pages in the background. It is safe to call at any time. */
export function startRecognition(): void {
  useRecognitionStore.setState({ isStopped: false });
  recognizePendingPages(getStorage(), getServices().recognitionEngines).catch((error) => {
    useRecognitionStore.setState({ isStopped: true });
    showErrorToast(error);
  });
}
