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
