import type { Box } from '../geometry';
import {
  DETECTION_CATEGORIES,
  type Detection,
  type DetectionCategory,
  type Page,
  type RedactionStyle,
} from '../model';
import { listDuplicates } from './tapTargets';

type DetectionChanges = Partial<Pick<Detection, 'hidden' | 'dismissed' | 'box' | 'pageCorners'>>;

/**
 * What the user has changed in Redact. Edits are a layer over the stored detections rather than a
 * copy of them, because recognition can add detections while the screen is open.
 */
export interface RedactionEdits {
  style: RedactionStyle;
  /** These categories are hidden also in detections that arrive later. */
  hiddenCategories: readonly DetectionCategory[];
  addedDetections: readonly Detection[];
  changesById: Readonly<Record<string, DetectionChanges | undefined>>;
}

export function createEdits(style: RedactionStyle): RedactionEdits {
  return { style, hiddenCategories: [], addedDetections: [], changesById: {} };
}

function changeDetections(
  edits: RedactionEdits,
  detections: readonly Detection[],
  changes: DetectionChanges,
): RedactionEdits {
  const changesById = { ...edits.changesById };
  for (const { id } of detections) changesById[id] = { ...changesById[id], ...changes };
  return { ...edits, changesById };
}

/** Hides or shows `detection`, together with its duplicates among `pageDetections`. */
export function toggleDetection(
  edits: RedactionEdits,
  detection: Detection,
  pageDetections: readonly Detection[],
): RedactionEdits {
  const targets = listDuplicates(detection, pageDetections);
  return changeDetections(edits, targets, { hidden: !detection.hidden });
}

/** Hides or shows those of a scan's `detections` that are in `categories`. */
export function setCategoriesHidden(
  edits: RedactionEdits,
  detections: readonly Detection[],
  categories: readonly DetectionCategory[],
  hidden: boolean,
): RedactionEdits {
  const targets = detections.filter(({ category }) => categories.includes(category));
  const others = edits.hiddenCategories.filter((category) => !categories.includes(category));
  return {
    ...changeDetections(edits, targets, { hidden }),
    hiddenCategories: hidden ? [...others, ...categories] : others,
  };
}

export function isHidingAllCategories({ hiddenCategories }: RedactionEdits): boolean {
  return DETECTION_CATEGORIES.every((category) => hiddenCategories.includes(category));
}

/** Adds a hidden box that the user drew, or put on a word, on `page`. */
export function addDetection(
  edits: RedactionEdits,
  page: Pick<Page, 'id' | 'corners'>,
  fields: Pick<Detection, 'id' | 'box' | 'matchedText'>,
): RedactionEdits {
  const detection: Detection = {
    ...fields,
    pageId: page.id,
    pageCorners: page.corners,
    category: 'manual',
    hidden: true,
    dismissed: false,
  };
  return { ...edits, addedDetections: [...edits.addedDetections, detection] };
}

/** `detection` comes from `placeDetections`, so its corners are those that `box` is measured in. */
export function setDetectionBox(
  edits: RedactionEdits,
  detection: Detection,
  box: Box,
): RedactionEdits {
  return changeDetections(edits, [detection], { box, pageCorners: detection.pageCorners });
}

export function deleteDetection(edits: RedactionEdits, detection: Detection): RedactionEdits {
  return changeDetections(edits, [detection], { hidden: false, dismissed: true });
}

/** The stored `detections` of the page `pageId`, after `edits`. */
export function applyEdits(
  pageId: string,
  detections: readonly Detection[],
  edits: RedactionEdits,
): Detection[] {
  const addedDetections = edits.addedDetections.filter((added) => added.pageId === pageId);
  return [...detections, ...addedDetections].map((detection) => ({
    ...detection,
    hidden:
      !detection.dismissed &&
      (detection.hidden || edits.hiddenCategories.includes(detection.category)),
    ...edits.changesById[detection.id],
  }));
}

/**
 * The result of `applyEdits` as it is stored. A moved suggestion leaves a dismissed copy behind,
 * so that the next detection pass does not suggest its old position again.
 */
export function getDetectionsToStore(
  pageId: string,
  detections: readonly Detection[],
  edits: RedactionEdits,
  createId: () => string,
): Detection[] {
  const dismissedCopies = detections
    .filter(({ id }) => edits.changesById[id]?.box)
    .map((detection) => ({ ...detection, id: createId(), hidden: false, dismissed: true }));
  return [...dismissedCopies, ...applyEdits(pageId, detections, edits)].filter(
    ({ category, dismissed }) => !(dismissed && category === 'manual'),
  );
}
