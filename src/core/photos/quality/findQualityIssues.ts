import type { PixelSource, RgbaImage } from '../../edges';
import type { ScanMode } from '../../model';
import { createLumaPlane } from '../plane';
import type { QualityIssue } from '../types';
import { isBlurred } from './blur';
import { hasGlare } from './glare';

/** `page` is the straightened page before any correction, and `sample` a small copy of it. */
export function findQualityIssues(
  page: PixelSource,
  sample: RgbaImage,
  mode: ScanMode,
): QualityIssue[] {
  const luma = createLumaPlane(sample);
  const issues: QualityIssue[] = [];
  if (isBlurred(page, luma, mode)) issues.push('blur');
  if (hasGlare(luma)) issues.push('glare');
  return issues;
}
