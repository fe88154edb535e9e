import pLimit from 'p-limit';
import type { Page, RecognitionEngines } from '@/core/model';
import {
  hasPendingPages,
  listPendingPages,
  markPageFailed,
  recordRecognitionAttempt,
  resetFailedPages,
} from '@/db/recognition';
import { loadScanRedaction } from '../redaction';
import { commitRows, type AppStorage } from '../storage';
import { processPendingPage } from './processPendingPage';

/** Both sides of an ID are recognised at once. */
const WORKER_COUNT = 2;
/** A page that crashes an engine would otherwise crash the app at every launch. */
const MAX_ATTEMPT_COUNT = 3;

const limit = pLimit(WORKER_COUNT);
const activePageIds = new Set<string>();

async function claimPendingPage({ database }: AppStorage): Promise<Page | undefined> {
  const pages = await listPendingPages(database, WORKER_COUNT);
  const page = pages.find(({ id }) => !activePageIds.has(id));
  if (page) activePageIds.add(page.id);
  return page;
}

async function runWorker(storage: AppStorage, engines: RecognitionEngines): Promise<void> {
  for (;;) {
    const page = await claimPendingPage(storage);
    if (!page) return;
    try {
      const attemptCount = await commitRows(storage, (tx) => recordRecognitionAttempt(tx, page.id));
      if (attemptCount > MAX_ATTEMPT_COUNT)
        throw new Error(`Attempt ${attemptCount} is over the limit`);
      await processPendingPage(storage, engines, page);
    } catch {
      await commitRows(storage, (tx) => markPageFailed(tx, page));
    } finally {
      activePageIds.delete(page.id);
    }
    if (!(await hasPendingPages(storage.database, page.scanId))) {
      // Loading cross-checks the pages now, rather than when the user next opens the scan.
      await loadScanRedaction(storage, page.scanId);
    }
  }
}

/**
 * Recognises pages until none is pending. The database is the queue, so work resumes after a
 * restart. It rejects only on a storage error, which leaves the remaining pages pending.
 */
export async function recognizePendingPages(
  storage: AppStorage,
  engines: RecognitionEngines,
): Promise<void> {
  const workers = Array.from({ length: WORKER_COUNT }, () => limit(runWorker, storage, engines));
  await Promise.all(workers);
}

export function requeueFailedPages(storage: AppStorage, scanId: string): Promise<void> {
  return commitRows(storage, (tx) => resetFailedPages(tx, scanId));
}
