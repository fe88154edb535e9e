// Everything that photo processing needs, as one lazily loaded module.
export { inspectPhoto } from '@/core/photos/inspectPhoto';
export { decodeFrame, decodePhoto, MAX_PHOTO_MEGAPIXELS } from './photoDecoder';
export {
  findPhotoCorners,
  processPhoto,
  type ImportedPhoto,
  type ImportOptions,
} from './processPhoto';
export { renderFilterPreviews, renderPage } from './renderPage';
export { warmUpProcessing } from './warmUp';
