export { findUprightTurns, getTextDirection, normalizeAngle } from './orientation';
export { getPageText, sortInReadingOrder } from './readingOrder';
