export { DETECTION_SIZE, detectCorners } from './detectCorners';
export { estimatePageSize } from './estimatePageSize';
export { findPageCorners } from './findPageCorners';
export { BYTES_PER_PIXEL } from './pixels';
export type { PixelSource, RgbaImage } from './types';
