import pLimit from 'p-limit';
import type { Page, RecognitionEngines } from '@/core/model';
import { updatePage } from '@/db/pages';
import { listPendingPages, resetFailedPages } from '@/db/recognition';
import { isPageUnchanged } from '../redaction/isPageUnchanged';
import { commitRows, type AppStorage } from '../storage';
import { processPendingPage } from './processPendingPage';

/** Both sides of an ID are recognised at once. */
const WORKER_COUNT = 2;

const limit = pLimit(WORKER_COUNT);
const activePageIds = new Set<string>();

async function claimPendingPage({ database }: AppStorage): Promise<Page | undefined> {
  const pages = await listPendingPages(database, WORKER_COUNT);
  const page = pages.find(({ id }) => !activePageIds.has(id));
  if (page) activePageIds.add(page.id);
  return page;
}

function markPageFailed(storage: AppStorage, page: Page): Promise<void> {
  return commitRows(storage, async (tx) => {
    if (await isPageUnchanged(tx, page)) await updatePage(tx, page.id, { ocrStatus: 'failed' });
  });
}

async function runWorker(storage: AppStorage, engines: RecognitionEngines): Promise<void> {
  for (;;) {
    const page = await claimPendingPage(storage);
    if (!page) return;
    try {
      await processPendingPage(storage, engines, page);
    } catch {
      await markPageFailed(storage, page);
    } finally {
      activePageIds.delete(page.id);
    }
  }
}

/**
 * Recognises pages until none is pending. The database is the queue, so work resumes after a
 * restart. Rejects only when a page's failure cannot be stored either; that page stays pending.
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
