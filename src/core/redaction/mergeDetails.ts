import { getCoverage, uniteBoxes, type Box, type Quad } from '../geometry';
import type { Detail, Detection, Page } from '../model';
import { projectDetection } from './placement';

interface MergeOptions {
  page: Pick<Page, 'id' | 'corners'>;
  /** Whether a detail that no stored detection accounts for starts hidden. */
  hideNewDetails: boolean;
  createId: () => string;
}

/** Below 1 only to absorb floating-point error. */
const FULL_COVERAGE = 0.9999;
/** Two recognitions of the same print give boxes that overlap by at least this fraction. */
const SAME_DETAIL_COVERAGE = 0.7;

function isSameDetail(a: Box, b: Box): boolean {
  return Math.max(getCoverage(a, b), getCoverage(b, a)) >= SAME_DETAIL_COVERAGE;
}

/**
 * Adds newly found `details` to the stored `detections` of a page. No stored box is removed,
 * shrunk or shown, so a recognition that reads less than the previous one exposes nothing.
 */
export function mergeDetails(
  detections: readonly Detection[],
  details: readonly Detail[],
  { page, hideNewDetails, createId }: MergeOptions,
): Detection[] {
  const merged = [...detections];
  const storedBoxes = detections.map((detection, index) => ({
    index,
    category: detection.category,
    box: projectDetection(detection, page.corners),
  }));

  for (const { category, box, matchedText } of details) {
    const candidates = storedBoxes.filter((stored) => stored.category === category);
    if (candidates.some((stored) => getCoverage(box, stored.box) >= FULL_COVERAGE)) continue;

    const found = { pageId: page.id, category, box, pageCorners: page.corners, matchedText };
    const matches = candidates.filter((stored) => isSameDetail(box, stored.box));
    const match = matches.find(({ index }) => merged[index].hidden) ?? matches.at(0);
    if (!match) {
      merged.push({ ...found, id: createId(), hidden: hideNewDetails, dismissed: false });
      continue;
    }
    // A choice to show a fragment does not extend to the rest of the detail.
    const isMostlyNew = getCoverage(box, match.box) < SAME_DETAIL_COVERAGE;
    const { id, hidden, dismissed } = merged[match.index];
    match.box = uniteBoxes([match.box, box]);
    merged[match.index] = {
      ...found,
      id,
      box: match.box,
      hidden: hidden || (isMostlyNew && hideNewDetails),
      dismissed: dismissed && !isMostlyNew,
    };
  }
  return merged;
}

/** Whether one of `details`, found on a page cropped to `corners`, lies over `detection`. */
export function isFoundAgain(
  detection: Detection,
  details: readonly Detail[],
  corners: Quad,
): boolean {
  const storedBox = projectDetection(detection, corners);
  return details.some(({ box }) => getCoverage(storedBox, box) >= SAME_DETAIL_COVERAGE);
}
