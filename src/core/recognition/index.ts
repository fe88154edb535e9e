export { findBarcodes, findFaces } from './findObjects';
export { getTextDirection, normalizeAngle } from './orientation';
export { getPageText, sortInReadingOrder } from './readingOrder';
export { addSidewaysText, readText, readUprightText } from './readText';
export {
  FULL_REGION,
  getSubregion,
  mapBlockBoxes,
  rotateBlocks,
  type SourceImage,
} from './regions';
