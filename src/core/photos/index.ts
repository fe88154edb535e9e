export {
  ANALYSIS_PIXEL_COUNT,
  estimateIllumination,
  UNIFORM_ILLUMINATION,
} from './illumination/estimateIllumination';
export { inspectPhoto, MAX_PHOTO_MEGAPIXELS, type PhotoProblem } from './inspectPhoto';
export { getStoredPhotoSize, limitPixelCount, ORIGINAL_JPEG_QUALITY } from './photoSize';
export type * from './types';
export { findQualityIssues } from './quality/findQualityIssues';
