import type { CropFeatures } from './cropFeatures';

/** Fractions of the outline's perimeter. */
const MIN_REWARD = 0.15;
const MIN_CLEAR_REWARD = 0.55;
const MIN_TRACED_FRACTION = 0.5;
const MIN_STEP_FRACTION = 0.45;
const MIN_LIGHT_FRACTION = 0.75;

/** Fractions of the frame. A crop above the last two would only trim a cropped image's border. */
const MIN_ROTATED_AREA = 0.17;
const MAX_SURROUNDED_AREA = 0.5;
const MAX_INSET_AREA = 0.65;
const MAX_FAINT_AREA = 0.75;
const MAX_SCAN_AREA = 0.9;
const MAX_PHOTO_AREA = 0.95;

/** Degrees. Digital artwork is exactly level, a flatbed scan nearly so, and a photo is not. */
const MAX_ARTWORK_TILT = 0.3;
const MAX_SCAN_TILT = 1;
const MIN_PHOTO_TILT = 2;
/** A page that fills the frame is not rotated this far, and neither is a picture on it. */
const MIN_ROTATED_TILT = 12;

/** Fractions of the cells outside the crop. Detail in nearly all of them is carpet or stone. */
const MAX_CLUTTER_FRACTION = 0.14;
const MAX_PHOTO_CLUTTER_FRACTION = 0.33;
const MIN_TEXTURE_FRACTION = 0.9;
const MAX_STRAY_CELL_COUNT = 2;
/** Print cells outside the crop, over those inside it. */
const MAX_OUTSIDE_PRINT_RATIO = 4;

function hasBlankSurroundings({ surroundings }: CropFeatures): boolean {
  return surroundings.detailCount <= MAX_STRAY_CELL_COUNT;
}

function hasTexturedSurroundings({ surroundings }: CropFeatures): boolean {
  return surroundings.detailCount >= MIN_TEXTURE_FRACTION * surroundings.cellCount;
}

/** True when the print outside the crop is sparse enough to be objects on a desk. */
function discardsOnlyClutter(
  { surroundings, insidePrintCount }: CropFeatures,
  maxFraction: number,
): boolean {
  return (
    surroundings.printCount <= maxFraction * surroundings.cellCount &&
    surroundings.printCount <= MAX_OUTSIDE_PRINT_RATIO * insidePrintCount
  );
}

function isSafeFaintCrop(crop: CropFeatures): boolean {
  const isPlausible =
    crop.isClosed &&
    crop.area <= MAX_FAINT_AREA &&
    crop.meanReward >= MIN_REWARD &&
    crop.tracedFraction >= MIN_TRACED_FRACTION;
  if (!isPlausible || crop.surroundings.hasAdjoiningPrint) return false;
  if (hasBlankSurroundings(crop)) return true;
  return (
    crop.tilt > MAX_SCAN_TILT &&
    crop.area <= MAX_SURROUNDED_AREA &&
    crop.stepFraction >= MIN_STEP_FRACTION &&
    discardsOnlyClutter(crop, MAX_CLUTTER_FRACTION)
  );
}

function isSafeClearCrop(crop: CropFeatures): boolean {
  const { area, tilt, isClosed, surroundings } = crop;
  if (area > (tilt > MAX_SCAN_TILT ? MAX_PHOTO_AREA : MAX_SCAN_AREA)) return false;
  if (hasBlankSurroundings(crop)) return true;
  if (surroundings.hasAdjoiningPrint && !surroundings.isDark) return false;
  if (isClosed && tilt >= MIN_ROTATED_TILT && area >= MIN_ROTATED_AREA) return true;

  const isInset = isClosed && area <= MAX_INSET_AREA;
  // An exactly level panel beside print, or across the image, is part of a screenshot or a card.
  const mayBePanel = !isInset || surroundings.printCount > MAX_STRAY_CELL_COUNT;
  if (tilt <= MAX_ARTWORK_TILT && mayBePanel) return false;
  if (isClosed && area <= MAX_SURROUNDED_AREA && hasTexturedSurroundings(crop)) return true;

  const isLight = crop.lightFraction >= MIN_LIGHT_FRACTION;
  if (isLight && tilt >= MIN_PHOTO_TILT)
    return discardsOnlyClutter(crop, MAX_PHOTO_CLUTTER_FRACTION);
  const isOnDarkDesk = surroundings.isDark && (isLight || isInset);
  const isPhotographed = isClosed && tilt > MAX_SCAN_TILT;
  return (isOnDarkDesk || isPhotographed) && discardsOnlyClutter(crop, MAX_CLUTTER_FRACTION);
}

/**
 * Tells a page on a desk from a table, portrait or panel inside an image that is already cropped,
 * by the print that the crop would discard. The less its outline looks like a photographed sheet,
 * the less of that print is accepted as clutter.
 */
export function isSafeCrop(crop: CropFeatures): boolean {
  const isClear = crop.isComplete && crop.meanReward >= MIN_CLEAR_REWARD;
  return isClear ? isSafeClearCrop(crop) : isSafeFaintCrop(crop);
}
