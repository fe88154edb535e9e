import { router } from 'expo-router';
import { openScanDraft } from '@/services/drafts';
import { useStorageMutation } from './useStorageMutation';

/** Returns a function that opens a saved scan in Review. */
export function useEditScan(): (scanId: string) => void {
  return useStorageMutation(openScanDraft, {
    onSuccess: (draftId) => router.navigate({ pathname: '/review', params: { draftId } }),
  }).mutate;
}
