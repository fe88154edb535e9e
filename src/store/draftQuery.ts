import { queryClient, STORAGE_QUERY_KEY } from './queryClient';

export const DRAFT_QUERY_KEY = 'draft';

/** Resolves once the open draft shows the latest commit. */
export function refetchDraft(): Promise<void> {
  // A commit cancels earlier fetches, so a running fetch is up to date and need not be restarted.
  return queryClient.refetchQueries(
    { queryKey: [STORAGE_QUERY_KEY, DRAFT_QUERY_KEY] },
    { cancelRefetch: false },
  );
}
