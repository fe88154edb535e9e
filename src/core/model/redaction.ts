import type { Box } from '../geometry';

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
  hidden: boolean;
}

export interface RedactedVersion {
  id: string;
  scanId: string;
  createdAt: string;
  pagePaths: string[];
  style: RedactionStyle;
}

export interface HiddenWord {
  id: string;
  text: string;
  caseSensitive: boolean;
}
