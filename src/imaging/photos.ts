export { decodeFrame, decodePhoto } from './photoDecoder';
export { processPhoto, type ImportedPhoto, type ImportOptions } from './processPhoto';
export { renderFilterPreviews, renderPage } from './renderPage';
