import { MAX_PHOTO_MEGAPIXELS } from '@/core/photos/inspectPhoto';

export const photos = {
  empty: (name: string) => `“${name}” is empty.`,
  unsupported: (name: string) =>
    `“${name}” is not a photo that Inkveil can open. Use JPEG, PNG, WebP or HEIC.`,
  tooLarge: (name: string) =>
    `“${name}” is too large. The limit is ${MAX_PHOTO_MEGAPIXELS} megapixels.`,
  damaged: (name: string) => `“${name}” is damaged or incomplete.`,
  unreadable: (name: string) => `“${name}” could not be read. Try choosing it again.`,
};
