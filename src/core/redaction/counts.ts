import { DETECTION_CATEGORIES, type Detection, type DetectionCategory } from '../model';

export interface DetectionCount {
  totalCount: number;
  hiddenCount: number;
}

interface CategoryCount extends DetectionCount {
  category: DetectionCategory;
}

export function countDetections(detections: readonly Detection[]): DetectionCount {
  return {
    totalCount: detections.length,
    hiddenCount: detections.filter(({ hidden }) => hidden).length,
  };
}

/** One entry for each category that occurs in `detections`. */
export function countCategories(detections: readonly Detection[]): CategoryCount[] {
  return DETECTION_CATEGORIES.map((category) => ({
    category,
    ...countDetections(detections.filter((detection) => detection.category === category)),
  })).filter(({ totalCount }) => totalCount > 0);
}
