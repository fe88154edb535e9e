import type { Box, Quad } from '../geometry';

export const DETECTION_CATEGORIES = [
  'face',
  'idNumber',
  'birthDate',
  'address',
  'phone',
  'email',
  'account',
  'barcode',
  'customWord',
  'manual',
] as const;
export type DetectionCategory = (typeof DETECTION_CATEGORIES)[number];

export type RedactionStyle = 'solid' | 'blur';

/** A personal detail located on a page. */
export interface Detail {
  category: DetectionCategory;
  box: Box;
  matchedText: string | null;
}

export interface Detection extends Detail {
  id: string;
  pageId: string;
  /** The page's corners when `box` was measured. They tie the box to its position on the photo. */
  pageCorners: Quad;
  hidden: boolean;
  /** A suggestion that the user deleted. It is kept so that it is not suggested again. */
  dismissed: boolean;
}

/** Exists once the user has applied a redaction. Its page paths are `RedactedPageFile`s. */
export interface RedactedVersion {
  id: string;
  scanId: string;
  createdAt: string;
  style: RedactionStyle;
  /** The text under the user's own boxes. It is hidden on pages that are added or retaken later. */
  manualTexts: string[];
}

export interface RedactedPageFile {
  pageId: string;
  /** Null for a page that was redacted automatically and that the user has not reviewed. */
  versionId: string | null;
  path: string;
  /** Identifies the image, boxes and style that the file was rendered from. */
  sourceSignature: string;
}

export interface HiddenWord {
  id: string;
  text: string;
  caseSensitive: boolean;
}
