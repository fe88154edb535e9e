import { queryClient, STORAGE_QUERY_KEY } from './queryClient';

export const DRAFT_QUERY_KEY = 'draft';

/** Resolves once the open draft shows the latest commit. */
export function refetchDraft(): Promise<void> {
  return queryClient.refetchQueries({ queryKey: [STORAGE_QUERY_KEY, DRAFT_QUERY_KEY] });
}
