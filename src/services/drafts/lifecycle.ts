import { randomUUID } from 'expo-crypto';
import type { Draft } from '@/core/capture';
import { UserFacingError } from '@/core/errors';
import type { Page, ScanMode } from '@/core/model';
import type { SqlReader, Transaction } from '@/db/database';
import {
  deleteDraft,
  deleteUnusedDrafts,
  findDraftIdOfScan,
  getDraft,
  insertDraft,
  markDraftChanged,
} from '@/db/drafts';
import { listPages } from '@/db/pages';
import { getScan } from '@/db/scans';
import { messages } from '@/i18n';
import { commitRows, type AppStorage } from '../storage';
import { getPageImage } from './pageImage';

function buildDraft(id: string, mode: ScanMode, scanId: string | null, savedPages: Page[]): Draft {
  const pages = savedPages.map((page) => ({
    ...getPageImage(page),
    id: page.id,
    draftId: id,
    index: page.index,
    qualityIssues: [],
    hasChanges: false,
  }));
  return { id, mode, scanId, createdAt: new Date().toISOString(), hasChanges: false, pages };
}

/** Starts an empty draft and returns its id. Earlier drafts that hold unsaved work are kept. */
export function createDraft(
  storage: AppStorage,
  mode: ScanMode,
  draftId = randomUUID(),
): Promise<string> {
  return commitRows(storage, async (tx) => {
    await deleteUnusedDrafts(tx);
    await insertDraft(tx, buildDraft(draftId, mode, null, []));
    return draftId;
  });
}

/** Returns the id of the unsaved draft of `scanId`, or of a new one that shares the scan's files. */
export function openScanDraft(storage: AppStorage, scanId: string): Promise<string> {
  return commitRows(storage, async (tx) => {
    await deleteUnusedDrafts(tx);
    const unsavedDraftId = await findDraftIdOfScan(tx, scanId);
    if (unsavedDraftId) return unsavedDraftId;

    const scan = await getScan(tx, scanId);
    if (!scan) throw new UserFacingError(messages.review.unavailable);
    const draft = buildDraft(randomUUID(), scan.mode, scanId, await listPages(tx, scanId));
    await insertDraft(tx, draft);
    return draft.id;
  });
}

export function discardDraft(storage: AppStorage, draftId: string): Promise<void> {
  return commitRows(storage, (tx) => deleteDraft(tx, draftId));
}

export async function requireDraft(reader: SqlReader, draftId: string): Promise<Draft> {
  const draft = await getDraft(reader, draftId);
  if (!draft) throw new UserFacingError(messages.review.unavailable);
  return draft;
}

/** Runs `change` on the current state of the draft, in one transaction. */
export function commitDraftChange(
  storage: AppStorage,
  draftId: string,
  change: (tx: Transaction, draft: Draft) => Promise<void>,
): Promise<void> {
  return commitRows(storage, async (tx) => {
    await change(tx, await requireDraft(tx, draftId));
    await markDraftChanged(tx, draftId);
  });
}
