import { getIntersectionArea, padBox } from '../../geometry';
import type { Detail } from '../../model';
import { findOverlappingSpans, getSpanText } from '../../text/spans';
import type { PageLayout } from '../layout/pageLayout';
import { normalizeFrameBox } from '../layout/spanBoxes';
import type { DetailSpan } from '../types';

/** In line heights. */
const WINDOW_MARGIN = 1;
const MAX_WINDOW_COUNT = 3;

/**
 * Many passports and cards repeat the birth date in a window that shows a tiny portrait when
 * tilted. A photo catches both, and the portrait is too faint for a face detector.
 */
export function findLaserImages(layout: PageLayout, spans: readonly DetailSpan[]): Detail[] {
  const birthDates = spans.filter(({ category }) => category === 'birthDate');
  if (birthDates.length < 2) return [];

  return birthDates.slice(0, MAX_WINDOW_COUNT).flatMap((span): Detail[] => {
    const [line] = findOverlappingSpans(layout.lines, span);
    const windowBox = padBox(line.box, WINDOW_MARGIN * line.box.h);
    const isInField = [layout.neighbors.findAbove(line), layout.neighbors.findBelow(line)].some(
      (neighbor) => neighbor && getIntersectionArea(neighbor.box, windowBox) > 0,
    );
    if (isInField || span.start > line.start) return [];
    const box = normalizeFrameBox(windowBox, line.angle, layout.size);
    return [{ category: 'birthDate', box, matchedText: getSpanText(layout.text, span) }];
  });
}
