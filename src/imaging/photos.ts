export { decodeFrame, decodePhoto } from './photoDecoder';
export {
  processPhoto,
  warmUpProcessing,
  type ImportedPhoto,
  type ImportOptions,
} from './processPhoto';
export { renderFilterPreviews, renderPage } from './renderPage';
