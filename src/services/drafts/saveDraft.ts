import { randomUUID } from 'expo-crypto';
import { getPageSide, isBackSideMissing, type Draft, type DraftPage } from '@/core/capture';
import { UserFacingError } from '@/core/errors';
import type { Page, ScanMode } from '@/core/model';
import type { Transaction } from '@/db/database';
import { deleteDraft, deletePagesMissingFromDraft } from '@/db/drafts';
import { insertPages, updatePage } from '@/db/pages';
import { insertScan, updateScan } from '@/db/scans';
import { refreshSearchIndex } from '@/db/search';
import { messages } from '@/i18n';
import { replacePageImage } from '../recognition/replacePageImage';
import { updateScanFields } from '../scanFields';
import { commitRows, type AppStorage } from '../storage';
import { requireDraft } from './lifecycle';
import { getPageImage } from './pageImage';

interface SaveRequest {
  draftId: string;
  /** The user's confirmation that an ID is saved without its back. */
  skipBackSide?: boolean;
}

function buildPendingPage(draftPage: DraftPage, scanId: string, mode: ScanMode): Page {
  return {
    ...getPageImage(draftPage),
    id: draftPage.id,
    scanId,
    index: draftPage.index,
    side: getPageSide(mode, draftPage.index),
    ocrStatus: 'pending',
    ocrText: '',
  };
}

async function insertNewScan(tx: Transaction, { mode, pages }: Draft, scanId: string) {
  const now = new Date().toISOString();
  await insertScan(tx, {
    id: scanId,
    mode,
    title: messages.review.defaultTitle(mode, now),
    folderId: null,
    tags: [],
    createdAt: now,
    updatedAt: now,
    pageCount: pages.length,
  });
  await insertPages(
    tx,
    pages.map((page) => buildPendingPage(page, scanId, mode)),
  );
}

async function updateSavedScan(tx: Transaction, { mode, pages }: Draft, scanId: string) {
  await deletePagesMissingFromDraft(tx, scanId);
  for (const draftPage of pages) {
    const page = buildPendingPage(draftPage, scanId, mode);
    const isSavedPage = await updatePage(tx, page.id, { index: page.index, side: page.side });
    if (!isSavedPage) {
      await insertPages(tx, [page]);
    } else if (draftPage.hasChanges) {
      // An unedited copy is never written back: recognition may have rotated the saved page since.
      await replacePageImage(tx, page.id, getPageImage(draftPage));
    }
  }
  await updateScan(tx, scanId, { pageCount: pages.length });
  await updateScanFields(tx, scanId);
}

/** Turns the draft into a scan and returns its id. The files exist already, so only rows are written. */
export function saveDraft(
  storage: AppStorage,
  { draftId, skipBackSide }: SaveRequest,
): Promise<string> {
  return commitRows(storage, async (tx) => {
    const draft = await requireDraft(tx, draftId);
    if (draft.pages.length === 0) throw new UserFacingError(messages.review.empty.message);
    if (isBackSideMissing(draft.mode, draft.pages.length) && !skipBackSide) {
      throw new UserFacingError(messages.review.backMissing);
    }

    const scanId = draft.scanId ?? randomUUID();
    if (draft.scanId) await updateSavedScan(tx, draft, scanId);
    else await insertNewScan(tx, draft, scanId);
    await refreshSearchIndex(tx, scanId);
    await deleteDraft(tx, draftId);
    return scanId;
  });
}
