import { useEffect } from 'react';
import type { Draft } from '@/core/capture';
import { prefetchDraftRecognition } from '@/services/recognition/prefetchDraftRecognition';
import { getServices, getStorage } from '@/store/servicesStore';
import { warmUpRecognition } from '@modules/recognition';

/** Long enough for the first page to be displayed before the engines compete for the CPU. */
const RECOGNITION_WARM_UP_DELAY_MS = 150;

/** Uses the time that the user spends reviewing, so that the details are ready soon after Save. */
export function useEarlyRecognition({ mode, pages, scanId }: Draft): void {
  useEffect(() => {
    if (pages.length === 0) return;
    const controller = new AbortController();
    const timer = setTimeout(() => {
      void warmUpRecognition();
      // Only a new ID is read ahead: it has at most two pages, and is usually redacted at once.
      if (mode !== 'id' || scanId) return;
      const engines = getServices().recognitionEngines;
      void prefetchDraftRecognition(getStorage(), engines, { mode, pages }, controller.signal);
    }, RECOGNITION_WARM_UP_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [mode, pages, scanId]);
}
