import pLimit from 'p-limit';
import type { AppStorage } from '../storage';
import { readScanRedaction, type ScanRedaction } from './readScanRedaction';
import { hasOutdatedDetections, refreshDetections } from './refreshDetections';

// Concurrent readers of an out-of-date scan would each repeat the same search.
const limit = pLimit(1);

/**
 * Reads a scan with detections that account for all of its recognised pages and for the current
 * always-hidden words. It writes only when they are out of date, so a second call commits nothing.
 */
export function loadScanRedaction(
  storage: AppStorage,
  scanId: string,
): Promise<ScanRedaction | null> {
  return limit(async () => {
    for (;;) {
      const redaction = await readScanRedaction(storage.database, scanId);
      if (!redaction || !hasOutdatedDetections(redaction)) return redaction;
      await refreshDetections(storage, redaction);
    }
  });
}

export async function requireScanRedaction(
  storage: AppStorage,
  scanId: string,
): Promise<ScanRedaction> {
  const redaction = await loadScanRedaction(storage, scanId);
  if (!redaction) throw new Error(`No scan has the id ${scanId}`);
  return redaction;
}
