import type { Quad, Size } from '../geometry';

/** Row-major pixels, four bytes each. */
export interface RgbaImage extends Size {
  data: Uint8Array;
}

/** Reads small parts of a photo, so that its full-size pixels never enter JavaScript. */
export interface PixelSource {
  size: Size;
  /**
   * Resamples `quad` (0–1 of the photo) to an opaque image of `outputSize`, averaging when it
   * scales down. `quad` may extend past the photo, whose border pixels are then repeated.
   */
  sampleQuad(quad: Quad, outputSize: Size): RgbaImage;
}
