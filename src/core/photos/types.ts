import type { RgbaImage } from '../edges';
import type { Size } from '../geometry';

/** The bytes of a JPEG file, with its size in pixels. */
export interface EncodedImage extends Size {
  bytes: Uint8Array<ArrayBuffer>;
}

export interface RenderedPage {
  image: EncodedImage;
  thumbnail: EncodedImage;
}

export type PhotoFormat = 'jpg' | 'png' | 'webp' | 'heic' | 'avif' | 'gif' | 'bmp';

/** A picked or captured file that has passed `inspectPhoto`. */
export interface PhotoFile {
  uri: string;
  bytes: Uint8Array<ArrayBuffer>;
  format: PhotoFormat;
}

export type QualityIssue = 'blur' | 'glare';

/** The values, 0–1, that contrast stretching maps to black and white. */
export interface Levels {
  blackPoint: number;
  whitePoint: number;
}

/** The share of the light that is lost at (x, y), 0–1 of the page, apart from cast shadows. */
export interface Falloff {
  slopeX: number;
  slopeY: number;
  offset: number;
}

/** A page is evened out by dividing it by `background`, then stretching it to `levels`. */
export interface Illumination {
  /** A small image of the colour that white paper has at each position of the page. */
  background: RgbaImage;
  levels: Levels;
  /** Replaces `levels` for a black-and-white page. */
  threshold: Levels;
  falloff: Falloff;
}
