import type { Size } from '../geometry';

/** The bytes of a JPEG file, with its size in pixels. */
export interface EncodedImage extends Size {
  bytes: Uint8Array<ArrayBuffer>;
}
