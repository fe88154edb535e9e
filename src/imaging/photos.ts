export { decodeFrame, decodePhoto } from './photoDecoder';
export {
  findPhotoCorners,
  processPhoto,
  warmUpProcessing,
  type ImportedPhoto,
  type ImportOptions,
} from './processPhoto';
export { renderFilterPreviews, renderPage } from './renderPage';
