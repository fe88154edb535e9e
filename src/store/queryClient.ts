import { QueryClient } from '@tanstack/react-query';

export const STORAGE_QUERY_KEY = 'storage';

// Every query is local: none depends on the network, and none is retained after its screen closes.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export async function invalidateStorageQueries(): Promise<void> {
  const filters = { queryKey: [STORAGE_QUERY_KEY] };
  // Invalidation alone would not restart a first fetch that began before the commit.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
