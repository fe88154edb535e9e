import { throwIfAborted } from '@/core/errors';
import { removeDuplicateTags } from '@/core/organize/tags';
import type { TaskOptions } from '@/core/task';
import type { Transaction } from '@/db/database';
import { getScan } from '@/db/scans';
import { findOrInsertFolder } from '../folders';
import { updateIndexedScan } from '../scans';
import { commitRows, type AppStorage } from '../storage';
import type { Suggestion } from './types';

async function applySuggestion(tx: Transaction, suggestion: Suggestion): Promise<void> {
  const { title, keepsTitle, folderName, tags } = suggestion;
  const scan = await getScan(tx, suggestion.scan.id);
  if (!scan) return;
  await updateIndexedScan(tx, scan.id, {
    title: keepsTitle || title === null ? scan.title : title,
    folderId: folderName === null ? scan.folderId : (await findOrInsertFolder(tx, folderName)).id,
    tags: removeDuplicateTags([...scan.tags, ...tags]),
  });
}

/** Applies all of the suggestions or none. Tags that a scan already has are kept. */
export function acceptSuggestions(
  storage: AppStorage,
  suggestions: readonly Suggestion[],
  { signal, onProgress }: TaskOptions = {},
): Promise<void> {
  return commitRows(storage, async (tx) => {
    for (const [index, suggestion] of suggestions.entries()) {
      throwIfAborted(signal);
      await applySuggestion(tx, suggestion);
      onProgress?.({ completed: index + 1, total: suggestions.length });
    }
  });
}
