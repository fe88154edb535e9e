import { useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';
import type { AppStorage } from '@/services/storage';
import { STORAGE_QUERY_KEY } from '@/store/queryClient';
import { getStorage } from '@/store/servicesStore';

/** Reads from storage, and again after every commit, so `query` must not commit on every call. */
export function useStorageQuery<Data>(
  key: QueryKey,
  query: (storage: AppStorage) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData'>,
) {
  return useQuery<Data>({
    queryKey: [STORAGE_QUERY_KEY, ...key],
    queryFn: () => query(getStorage()),
    ...options,
  });
}
