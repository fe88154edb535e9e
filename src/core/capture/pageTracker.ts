import { getBoundingBox, mapQuad, type Quad } from '../geometry';
import { alignCorners, getMaxCornerDistance } from './corners';
import type { PageObservation } from './observePage';
import { isSamePage, type PageSignature } from './pageSignature';

/** `steady` lasts for the countdown; `due` follows it and means that the photo can be taken. */
export type TrackingStatus =
  'searching' | 'outOfFrame' | 'tooSmall' | 'blurred' | 'captured' | 'found' | 'steady' | 'due';

interface PageTrack {
  status: TrackingStatus;
  /** The latest accepted observation, with its corners smoothed for display. */
  page: PageObservation | null;
  /** The observation since which the page has not moved. */
  anchor: { page: PageObservation; timeMs: number } | null;
  /** Consecutive frames in which the page was missing or far from where it is displayed. */
  outlierCount: number;
}

interface TrackedFrame {
  page: PageObservation | null;
  timeMs: number;
  /** Pages that must not be captured again. */
  capturedSignatures: PageSignature[];
}

export const EMPTY_TRACK: PageTrack = {
  status: 'searching',
  page: null,
  anchor: null,
  outlierCount: 0,
};
export const COUNTDOWN_MS = 1400;

// Distances and sizes are fractions of the frame.
const JITTER_DISTANCE = 0.008;
const STEADY_DISTANCE = 0.03;
const OUTLIER_DISTANCE = 0.06;
const MIN_PAGE_EXTENT = 0.4;
const SMOOTHING_FACTOR = 0.6;
const MAX_IGNORED_OUTLIERS = 1;

function smoothCorners(displayed: Quad, detected: Quad): Quad {
  const distance = getMaxCornerDistance(displayed, detected);
  if (distance < JITTER_DISTANCE) return displayed;
  if (distance > OUTLIER_DISTANCE) return detected;
  return mapQuad(displayed, ([x, y], index) => [
    x + (detected[index][0] - x) * SMOOTHING_FACTOR,
    y + (detected[index][1] - y) * SMOOTHING_FACTOR,
  ]);
}

function getPageDistance(a: PageObservation, b: PageObservation): number {
  return getMaxCornerDistance(a.corners, alignCorners(b.corners, a.corners));
}

function isCaptured(track: PageTrack, page: PageObservation, signatures: PageSignature[]): boolean {
  // Following the page from frame to frame covers slow changes of angle and light.
  const previousSignatures =
    track.status === 'captured' && track.page ? [track.page.signature] : [];
  return [...previousSignatures, ...signatures].some((signature) =>
    isSamePage(signature, page.signature),
  );
}

function findFramingProblem({ corners, isSharp }: PageObservation): TrackingStatus | null {
  const { x, y, w, h } = getBoundingBox(corners);
  if (x < 0 || y < 0 || x + w > 1 || y + h > 1) return 'outOfFrame';
  if (Math.max(w, h) < MIN_PAGE_EXTENT) return 'tooSmall';
  return isSharp ? null : 'blurred';
}

function updateCountdown(
  track: PageTrack,
  page: PageObservation,
  { timeMs, capturedSignatures }: TrackedFrame,
): Pick<PageTrack, 'status' | 'anchor'> {
  if (isCaptured(track, page, capturedSignatures)) return { status: 'captured', anchor: null };
  const problem = findFramingProblem(page);
  if (problem) return { status: problem, anchor: null };

  const { anchor } = track;
  const isSteady =
    anchor &&
    getPageDistance(anchor.page, page) < STEADY_DISTANCE &&
    isSamePage(anchor.page.signature, page.signature);
  if (!isSteady) return { status: 'found', anchor: { page, timeMs } };
  return { status: timeMs - anchor.timeMs < COUNTDOWN_MS ? 'steady' : 'due', anchor };
}

/** Advances the track by one camera frame. */
export function updateTrack(track: PageTrack, frame: TrackedFrame): PageTrack {
  const { page } = frame;
  const isOutlier = track.page && (!page || getPageDistance(track.page, page) > OUTLIER_DISTANCE);
  const outlierCount = isOutlier ? track.outlierCount + 1 : 0;
  if (isOutlier && outlierCount <= MAX_IGNORED_OUTLIERS) {
    return { ...track, outlierCount, status: track.status === 'due' ? 'steady' : track.status };
  }
  if (!page) return EMPTY_TRACK;

  const displayedCorners = track.page?.corners ?? page.corners;
  const corners = smoothCorners(displayedCorners, alignCorners(page.corners, displayedCorners));
  return { ...updateCountdown(track, page, frame), page: { ...page, corners }, outlierCount };
}

export function restartCountdown(track: PageTrack): PageTrack {
  return { ...track, anchor: null };
}
