import { listPages } from '@/db/pages';
import { getScan } from '@/db/scans';
import { useStorageQuery } from './useStorageQuery';

/** The query's data is null when the scan does not exist. */
export function useScan(scanId: string) {
  return useStorageQuery(['scan', scanId], async ({ database }) => {
    const [scan, pages] = await Promise.all([
      getScan(database, scanId),
      listPages(database, scanId),
    ]);
    return scan && { scan, pages };
  });
}
