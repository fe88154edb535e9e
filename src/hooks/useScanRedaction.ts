import { loadScanRedaction } from '@/services/redaction';
import { useStorageQuery } from './useStorageQuery';

/** The query's data is null when the scan does not exist. */
export function useScanRedaction(scanId: string) {
  return useStorageQuery(['scanRedaction', scanId], (storage) =>
    loadScanRedaction(storage, scanId),
  );
}
