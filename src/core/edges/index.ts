export { DETECTION_SIZE, detectCorners } from './detectCorners';
export { estimatePageSize } from './estimatePageSize';
export { findPageCorners } from './findPageCorners';
export type { PixelSource, RgbaImage } from './types';
