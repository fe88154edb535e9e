import type { Quad, Size } from '../geometry';

export const SCAN_MODES = ['document', 'id', 'receipt', 'card'] as const;
export type ScanMode = (typeof SCAN_MODES)[number];

export const PAGE_FILTERS = ['color', 'grayscale', 'blackAndWhite'] as const;
export type PageFilter = (typeof PAGE_FILTERS)[number];

export type PageSide = 'front' | 'back' | 'none';
export type OcrStatus = 'pending' | 'done' | 'failed';

export const MAX_PAGES_PER_SCAN = 200;

export interface Scan {
  id: string;
  mode: ScanMode;
  title: string;
  folderId: string | null;
  tags: string[];
  createdAt: string;
  updatedAt: string;
  pageCount: number;
}

/** The parameters that turn a photo into a page. */
export interface PageAdjustments {
  /** Normalised to the upright photo. The first is the page's top left, so order encodes rotation. */
  corners: Quad;
  shadowRemoved: boolean;
  filter: PageFilter;
}

/** A page's files, as relative paths in private storage. The size is that of `processedPath`. */
export interface PageImage extends PageAdjustments, Size {
  originalPath: string;
  processedPath: string;
  thumbnailPath: string;
  /** Set once the user rotates the page, so that recognition does not rotate it back. */
  orientationLocked: boolean;
}

export interface Page extends PageImage {
  id: string;
  scanId: string;
  index: number;
  side: PageSide;
  ocrText: string;
  ocrStatus: OcrStatus;
}

export interface Folder {
  id: string;
  name: string;
}

export interface CardFields {
  name: string;
  title: string;
  company: string;
  phone: string;
  email: string;
}

export interface CardContact extends CardFields {
  scanId: string;
  savedToContacts: boolean;
}

/** Values as printed on the receipt; empty when not found. */
export interface ReceiptFields {
  merchant: string;
  date: string;
  total: string;
}
