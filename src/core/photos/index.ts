export { UNIFORM_ILLUMINATION } from './illumination/corrections';
export { ANALYSIS_PIXEL_COUNT, estimateIllumination } from './illumination/estimateIllumination';
export { getStoredPhotoSize, limitPixelCount, ORIGINAL_JPEG_QUALITY } from './photoSize';
export { findQualityIssues } from './quality/findQualityIssues';
export type * from './types';
