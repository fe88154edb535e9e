import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { listScanSummaries, type ScanFilter } from '@/db/library';
import { STORAGE_QUERY_KEY } from '@/store/queryClient';
import { getStorage } from '@/store/servicesStore';

const PAGE_SIZE = 24;

/**
 * Loads the matching scans a page at a time. The previous result stays until the next arrives, so
 * the data carries the filter that produced it.
 */
export function useScanList(filter: ScanFilter) {
  return useInfiniteQuery({
    queryKey: [STORAGE_QUERY_KEY, 'scanList', filter],
    queryFn: async ({ pageParam: offset }) => ({
      filter,
      scans: await listScanSummaries(getStorage().database, filter, { limit: PAGE_SIZE, offset }),
    }),
    initialPageParam: 0,
    getNextPageParam: ({ scans }, _, offset) =>
      scans.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
    select: ({ pages }) => ({
      filter: pages[0].filter,
      scans: pages.flatMap((page) => page.scans),
    }),
    placeholderData: keepPreviousData,
  });
}
