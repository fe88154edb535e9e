import { MAX_PAGES_PER_SCAN, type PageImage, type PageSide, type ScanMode } from '../model';
import type { QualityIssue } from '../photos';

export interface DraftPage extends PageImage {
  /** Equal to the id of the saved page that this page was copied from, or will become. */
  id: string;
  draftId: string;
  index: number;
  qualityIssues: QualityIssue[];
  /** False for a copy of a saved page whose image has not been edited. */
  hasChanges: boolean;
}

/** A scan that is being captured, or a working copy of a saved scan. */
export interface Draft {
  id: string;
  mode: ScanMode;
  /** The saved scan that this draft edits; null for a new scan. */
  scanId: string | null;
  createdAt: string;
  hasChanges: boolean;
  pages: DraftPage[];
}

export const PAGE_LIMITS: Record<ScanMode, number> = {
  document: MAX_PAGES_PER_SCAN,
  receipt: MAX_PAGES_PER_SCAN,
  id: 2,
  card: 1,
};

export function isMultiPageMode(mode: ScanMode): boolean {
  return mode === 'document' || mode === 'receipt';
}

export function getPageSide(mode: ScanMode, index: number): PageSide {
  if (mode !== 'id') return 'none';
  return index === 0 ? 'front' : 'back';
}

export function isBackSideMissing(mode: ScanMode, pageCount: number): boolean {
  return mode === 'id' && pageCount === 1;
}

/** Returns a copy of `pages` with the page `pageId` at `toIndex`. */
export function movePage<Page extends { id: string }>(
  pages: readonly Page[],
  pageId: string,
  toIndex: number,
): Page[] {
  const result = pages.filter(({ id }) => id !== pageId);
  result.splice(toIndex, 0, ...pages.filter(({ id }) => id === pageId));
  return result;
}
