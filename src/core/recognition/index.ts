export { findBarcodes, findFaces } from './findObjects';
export { getTextDirection, normalizeAngle, normalizeTurns } from './orientation';
export { getPageText, sortInReadingOrder } from './readingOrder';
export { addSidewaysText, readUprightText } from './readText';
export {
  FULL_REGION,
  getSubregion,
  mapBlockBoxes,
  rotateBlocks,
  rotateRecognition,
  type SourceImage,
} from './regions';
