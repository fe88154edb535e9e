import { mapQuad, type Point, type Quad } from '../geometry';
import { isFrameSide, type Outline } from './outlines';
import { fitSegment, getOffset, getPointAt, intersectLines, type Segment } from './segments';

/** Pixels. */
const COLLINEAR_TOLERANCE = 1;
const RESAMPLING_SPACING = 4;

/** Fits a line to the leading `segments`, as far as they are collinear. */
function fitLeadingLine(segments: readonly Segment[]): Segment {
  let line = segments[0];
  const points: Point[] = [];
  for (const segment of segments) {
    for (let position = 0; position < segment.length; position += RESAMPLING_SPACING) {
      points.push(getPointAt(segment, position));
    }
    points.push(segment.end);
    const merged = fitSegment(points);
    if (points.some((point) => Math.abs(getOffset(merged, point)) > COLLINEAR_TOLERANCE)) break;
    line = merged;
  }
  return line;
}

/**
 * Places each corner where the straight parts next to it meet. That completes a rounded or hidden
 * corner, and finds the true corner of a folded page, which a line through a whole side misses.
 */
export function fitCorners({ corners, sides }: Outline): Quad {
  return mapQuad(corners, (corner, index) => {
    const incoming = sides[(index + 3) % 4];
    const outgoing = sides[index];
    if (isFrameSide(incoming) || isFrameSide(outgoing)) return corner;
    return intersectLines(
      fitLeadingLine([...incoming.fragments].reverse()),
      fitLeadingLine(outgoing.fragments),
    );
  });
}
