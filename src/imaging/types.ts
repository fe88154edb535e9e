import type { SkImage } from '@shopify/react-native-skia';
import type { EncodedImage } from '@/core/photos';

export interface DecodedPhoto {
  /** Upright, opaque and at its stored size. The caller disposes of it. */
  image: SkImage;
  /** Returns the same pixels as a JPEG without metadata. Call it once, before disposal. */
  encodeOriginal(): Promise<EncodedImage>;
}
