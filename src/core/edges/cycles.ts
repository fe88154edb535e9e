import type { Point } from '../geometry';
import type { Fragment } from './fragments';
import type { Link } from './links';
import { getMidpoint, getOffset, getPointAt } from './segments';

const START_FRAGMENT_COUNT = 48;
/** Pixels from a start fragment to a point assumed to be on the page; less than a receipt's width. */
const PIVOT_OFFSET = 12;
const CORNER_COUNT = 4;
const FULL_TURN = 2 * Math.PI;

interface CycleStep {
  fragment: Fragment;
  /** The corners passed between this fragment and the next. */
  corners: Point[];
}

/** A closed path of any number of fragments that passes four corners. */
export interface Cycle {
  steps: CycleStep[];
  /** The rewards of its fragments less the costs of its links. */
  score: number;
}

interface Path {
  score: number;
  step?: CycleStep;
  previous?: Path;
}

function listSteps({ step, previous }: Path): CycleStep[] {
  return step && previous ? [...listSteps(previous), step] : [];
}

/**
 * Finds the best cycle through the fragment at `startIndex`. Ordering the fragments by their angle
 * around a point on the page makes the link graph acyclic, so dynamic programming solves it.
 */
function findBestCycle(
  fragments: readonly Fragment[],
  midpoints: readonly Point[],
  links: readonly Link[][],
  startIndex: number,
): Cycle | null {
  const start = fragments[startIndex];
  const pivot = getPointAt(start, start.length / 2, PIVOT_OFFSET);
  const getBearing = (point: Point) => Math.atan2(point[1] - pivot[1], point[0] - pivot[0]);
  const startBearing = getBearing(midpoints[startIndex]);
  const angles = midpoints.map(
    (point) => (getBearing(point) - startBearing + FULL_TURN) % FULL_TURN,
  );
  const clockwiseIndices = fragments
    .map((_, index) => index)
    .filter((index) => getOffset(fragments[index], pivot) > 0)
    .sort((a, b) => angles[a] - angles[b]);

  // paths[index][cornerCount] is the best path that reaches a fragment past that many corners.
  const paths = fragments.map((): (Path | undefined)[] => []);
  paths[startIndex][0] = { score: 0 };
  for (const index of clockwiseIndices) {
    const fragment = fragments[index];
    for (let cornerCount = 0; cornerCount < paths[index].length; cornerCount++) {
      const previous = paths[index][cornerCount];
      if (!previous) continue;
      for (const { target, cost, corners } of links[index]) {
        const nextCount = cornerCount + corners.length;
        const isAllowed =
          target === startIndex
            ? nextCount === CORNER_COUNT
            : nextCount <= CORNER_COUNT && angles[target] > angles[index];
        const score = previous.score + fragment.reward - cost;
        if (isAllowed && score > (paths[target][nextCount]?.score ?? -Infinity)) {
          paths[target][nextCount] = { score, step: { fragment, corners }, previous };
        }
      }
    }
  }
  const closedPath = paths[startIndex][CORNER_COUNT];
  return closedPath ? { steps: listSteps(closedPath), score: closedPath.score } : null;
}

/** Returns the best cycle through each of the leading `fragments`. */
export function findCycles(fragments: readonly Fragment[], links: readonly Link[][]): Cycle[] {
  const midpoints = fragments.map(getMidpoint);
  return fragments
    .slice(0, START_FRAGMENT_COUNT)
    .flatMap((_, startIndex) => findBestCycle(fragments, midpoints, links, startIndex) ?? []);
}
