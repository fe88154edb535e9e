import type { Box, Size } from '../geometry';
import type { TextBlock } from '../model';

export type ExportFormat = 'pdf' | 'jpeg';

/** All that an export knows of a page: one image and the words that are visible in it. */
export interface ExportPage extends Size {
  uri: string;
  textBlocks: TextBlock[];
}

/** One page of the exported file. Its size and boxes are in points, from the top left. */
export interface Sheet extends Size {
  /** A `page` is filled by one image; a `paper` carries ID sides at true size. */
  kind: 'page' | 'paper';
  /** The position in the file. */
  index: number;
  placements: { page: ExportPage; box: Box }[];
}

export interface RenderedSheet extends Sheet {
  jpegBytes: Uint8Array<ArrayBuffer>;
}

export interface Watermark {
  text: string;
  opacity: number;
  /** Differs from copy to copy, and with it the tiling. */
  seed: string;
}

/** What is drawn over the pages. */
export interface SheetMarks {
  watermark: Watermark | null;
  /** The text of the corner mark; null for subscribers. */
  shareMark: string | null;
}

/** The complete input of an export. */
export interface ExportPlan extends SheetMarks {
  /** The file name without its extension. */
  name: string;
  /** The watermark's sentence for the text layer, without any hidden text. May be empty. */
  caption: string;
  format: ExportFormat;
  sheets: Sheet[];
  maxByteCount: number | null;
  /** Empty for an unencrypted file. */
  password: string;
}

export interface ExportFile {
  name: string;
  mimeType: 'application/pdf' | 'application/zip' | 'image/jpeg';
  bytes: Uint8Array<ArrayBuffer>;
}

export interface ExportResult {
  sheets: RenderedSheet[];
  files: ExportFile[];
  byteCount: number;
}

/** `handedOver` means that the system's share sheet or print dialog received the export. */
export type DeliveryOutcome = 'handedOver' | 'downloaded' | 'canceled';
