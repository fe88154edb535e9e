import type { Box } from '../geometry';
import type { Detection, DetectionCategory, RedactionStyle } from '../model';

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

export function setDetectionsHidden(
  edits: RedactionEdits,
  detections: readonly Detection[],
  hidden: boolean,
): RedactionEdits {
  return changeDetections(edits, detections, { hidden });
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
    ...setDetectionsHidden(edits, targets, hidden),
    hiddenCategories: hidden ? [...others, ...categories] : others,
  };
}

export function addDetection(edits: RedactionEdits, detection: Detection): RedactionEdits {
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
