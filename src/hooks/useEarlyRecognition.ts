import { useEffect } from 'react';
import type { Draft } from '@/core/capture';
import { prefetchDraftRecognition } from '@/services/recognition/prefetchDraftRecognition';
import { getServices, getStorage } from '@/store/servicesStore';
import { warmUpRecognition } from '@modules/recognition';

/** Uses the time that the user spends reviewing, so that the details are ready soon after Save. */
export function useEarlyRecognition({ mode, pages, scanId }: Draft): void {
  useEffect(() => {
    // Loading the engines any earlier would delay the first page.
    if (pages.length === 0) return;
    void warmUpRecognition();
    // Only a new ID is read ahead: it has at most two pages, and is usually redacted at once.
    if (mode !== 'id' || scanId) return;
    const controller = new AbortController();
    void prefetchDraftRecognition(
      getStorage(),
      getServices().recognitionEngines,
      { mode, pages },
      controller.signal,
    );
    return () => controller.abort();
  }, [mode, pages, scanId]);
}
