import { getBoxCenter, padBox, uniteBoxes, type Box } from '../../geometry';
import type { Detail } from '../../model';
import { findOverlappingSpans, getSpanText } from '../../text/spans';
import { convertToPage, getHorizontalOverlap, getVerticalOverlap } from '../layout/frame';
import type { PageLayout } from '../layout/pageLayout';
import { getSpanBox, normalizeFrameBox, padTextBox } from '../layout/spanBoxes';
import { findMrzLines, normalizeMrzLine } from '../mrz/findMrzLines';
import { findMrzFormat, type MrzFormat } from '../mrz/mrzFormats';
import { splitWhere } from '../splitWhere';

/** A machine-readable row, or the part of one that was read. */
interface Fragment {
  text: string;
  box: Box;
  angle: number;
}

/** In line heights. */
const MAX_ROW_GAP = 2.5;
const MAX_CHARACTER_WIDTH_RATIO = 1.35;
/** Assumed when the format is unknown. */
const MAX_ROW_LENGTH = 44;
/** In character widths. */
const SIDE_MARGIN = 0.7;
const MIN_ROW_OVERLAP = 0.5;
// A page of text that merely looks machine-readable is hidden line by line instead.
const MAX_ZONE_COUNT = 8;

function getCharacterWidth({ text, box }: Fragment): number {
  return box.w / text.length;
}

/** Engines read some rows upside down, so opposite directions share one text frame. */
function convertToHalfTurn(box: Box, angle: number): { box: Box; angle: number } {
  return angle > 135 ? { box: convertToPage(box, 180), angle: angle - 180 } : { box, angle };
}

function findFragments(layout: PageLayout): Fragment[] {
  return findMrzLines(layout.text).map((span) => {
    const [line] = findOverlappingSpans(layout.lines, span);
    const text = normalizeMrzLine(getSpanText(layout.text, span));
    return { text, ...convertToHalfTurn(getSpanBox(line, span), line.angle) };
  });
}

function isSameZone(upper: Fragment, lower: Fragment): boolean {
  const widths = [upper, lower].map(getCharacterWidth);
  return (
    Math.abs(upper.angle - lower.angle) < 45 &&
    -getVerticalOverlap(upper.box, lower.box) <= MAX_ROW_GAP * upper.box.h &&
    Math.max(...widths) <= MAX_CHARACTER_WIDTH_RATIO * Math.min(...widths)
  );
}

/** The whole zone that `format` implies, if `fragment` is the beginning of one of its rows. */
function projectZone(fragment: Fragment, format: MrzFormat, characterWidth: number): Box[] {
  const rowIndex = format.rowPatterns.findIndex((pattern) => pattern.test(fragment.text));
  if (rowIndex === -1) return [];
  const rowSpacing = format.rowSpacing * characterWidth;
  const { x, y, h } = fragment.box;
  return [
    {
      x,
      y: y - rowIndex * rowSpacing,
      w: format.rowLength * characterWidth,
      h: h + (format.rowPatterns.length - 1) * rowSpacing,
    },
  ];
}

/** The rest of a row whose position is unknown may lie on either side of `fragment`. */
function widenFragment({ box }: Fragment, characterWidth: number): Box {
  const missingWidth = Math.max(0, MAX_ROW_LENGTH * characterWidth - box.w);
  return padBox(box, missingWidth, 0);
}

/** Boxes of whatever was seen in the rows of `zone`: its tails are often read as other signs. */
function findTailBoxes(layout: PageLayout, zone: Box, zoneAngle: number): Box[] {
  return layout.lines
    .map((line) => convertToHalfTurn(line.box, line.angle))
    .filter(
      ({ box, angle }) =>
        Math.abs(angle - zoneAngle) < 45 &&
        getHorizontalOverlap(box, zone) > 0 &&
        getVerticalOverlap(box, zone) > MIN_ROW_OVERLAP * box.h,
    )
    .map(({ box }) => box);
}

function createZone(layout: PageLayout, fragments: Fragment[]): Detail {
  const [longest] = [...fragments].sort((a, b) => b.text.length - a.text.length);
  const characterWidth = getCharacterWidth(longest);
  const format = findMrzFormat(fragments.map(({ text }) => text));
  const expectedBoxes = format
    ? fragments.flatMap((fragment) => projectZone(fragment, format, characterWidth))
    : [widenFragment(longest, characterWidth)];
  const rows = uniteBoxes([...fragments.map(({ box }) => box), ...expectedBoxes]);
  const zone = uniteBoxes([rows, ...findTailBoxes(layout, rows, longest.angle)]);
  const paddedZone = padTextBox(padBox(zone, SIDE_MARGIN * characterWidth, 0), longest.box.h);
  return {
    category: 'idNumber',
    box: normalizeFrameBox(paddedZone, longest.angle, layout.size),
    matchedText: fragments.map(({ text }) => text).join('\n'),
  };
}

/** One detail for each machine-readable zone, including the rows and tails that were not read. */
export function findMrzZones(layout: PageLayout): Detail[] {
  const fragments = findFragments(layout).sort(
    (a, b) => Math.round(a.angle - b.angle) || getBoxCenter(a.box)[1] - getBoxCenter(b.box)[1],
  );
  return splitWhere(fragments, (upper, lower) => !isSameZone(upper, lower))
    .slice(0, MAX_ZONE_COUNT)
    .map((zoneFragments) => createZone(layout, zoneFragments));
}
