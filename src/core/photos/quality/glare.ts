import { getPercentile, type Plane } from '../plane';
import { findRegions, growRegion } from '../regions';

const MIN_CLIPPED_LEVEL = 250;
const PAPER_PERCENTILE = 0.8;
/** On brighter paper, such as a flatbed scan's, white is the paper itself. */
const MAX_PAPER_LEVEL = 232;
const MIN_SPOT_AREA = 0.004;
const MIN_HALO_LEVEL = 236;
const MIN_HALO_TO_SPOT_RATIO = 0.25;

/** A reflection is a spot of clipped white that fades out, whereas printed white has an edge. */
export function hasGlare(luma: Plane): boolean {
  if (getPercentile(luma, PAPER_PERCENTILE) > MAX_PAPER_LEVEL) return false;
  if (getPercentile(luma, 1 - MIN_SPOT_AREA) < MIN_CLIPPED_LEVEL) return false;
  const { values } = luma;
  const isClipped = values.map((value) => Number(value >= MIN_CLIPPED_LEVEL));
  return findRegions(luma, isClipped)
    .filter((spot) => spot.length >= MIN_SPOT_AREA * values.length)
    .some((spot) => {
      const spotWithHalo = growRegion(
        luma,
        spot,
        new Uint8Array(values.length),
        (index, fromIndex) => values[index] >= MIN_HALO_LEVEL && values[index] <= values[fromIndex],
      );
      return spotWithHalo.length - spot.length >= MIN_HALO_TO_SPOT_RATIO * spot.length;
    });
}
