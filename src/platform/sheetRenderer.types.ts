import type { SheetRenderRequest } from '@/core/export';

/** Draws with the bundled font, and with the platform's fonts for scripts that it lacks. */
export interface SheetRenderer {
  /** Returns a JPEG without metadata. */
  renderSheet(request: SheetRenderRequest, fontUri: string): Promise<Uint8Array<ArrayBuffer>>;
  findMissingGlyphs(text: string, fontUri: string): Promise<string[]>;
}
