import { getBoxCenter, padBox, uniteBoxes, type Box } from '../../geometry';
import type { Detail } from '../../model';
import { hasDigit } from '../../text/characters';
import { findOverlappingSpans, getSpanText } from '../../text/spans';
import {
  convertToPage,
  getHorizontalOverlap,
  getVerticalOverlap,
  sliceSkewedBox,
} from '../layout/frame';
import type { PageLayout } from '../layout/pageLayout';
import { getSpanBox, normalizeFrameBox, padTextBox } from '../layout/spanBoxes';
import type { MrzLine } from '../mrz/findMrzLines';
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
const MAX_MISREAD_ROW_GAP = 1;
const MIN_ROW_OVERLAP = 0.4;
/** Between the characters of one zone. */
const MAX_SIZE_RATIO = 1.5;
/** In character widths. Assumed when the format is unsure. */
const MAX_ROW_LENGTH = 44;
const MAX_ROW_SPACING = 2.5;
/** In character widths. */
const SIDE_MARGIN = 0.7;
/** As a fraction of the width that was not read. */
const EXTRAPOLATION_ERROR = 0.1;
const UNBROKEN_CAPITALS = /^[A-Z\d<>]{14}/;
// Bounds the work on a page of text that merely looks machine-readable.
const MAX_SEARCHED_ZONE_COUNT = 8;
/** As a fraction of the zone's area. */
const MAX_EXCESS_AREA = 0.35;

function getCharacterWidth({ text, box }: Fragment): number {
  return box.w / text.length;
}

/** Engines read some rows upside down, so opposite directions share one text frame. */
function convertToHalfTurn(box: Box, angle: number): { box: Box; angle: number } {
  return angle > 135 ? { box: convertToPage(box, 180), angle: angle - 180 } : { box, angle };
}

function locateFragment(layout: PageLayout, mrzLine: MrzLine): Fragment {
  const [line] = findOverlappingSpans(layout.lines, mrzLine);
  return { text: mrzLine.text, ...convertToHalfTurn(getSpanBox(line, mrzLine), line.angle) };
}

function isParallel(firstAngle: number, secondAngle: number): boolean {
  return Math.abs(firstAngle - secondAngle) < 45;
}

function isSameZone(upper: Fragment, lower: Fragment): boolean {
  const widths = [upper, lower].map(getCharacterWidth);
  return (
    isParallel(upper.angle, lower.angle) &&
    -getVerticalOverlap(upper.box, lower.box) <= MAX_ROW_GAP * upper.box.h &&
    Math.max(...widths) <= MAX_SIZE_RATIO * Math.min(...widths)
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

/** Everywhere that the rest of the zone may lie. Digits suggest a row above as well as below. */
function surroundFragment({ text, box }: Fragment, characterWidth: number): Box {
  const missingWidth = Math.max(0, MAX_ROW_LENGTH * characterWidth - box.w);
  const below = MAX_ROW_SPACING * characterWidth;
  const above = hasDigit(text) ? below : 0;
  return { ...padBox(box, missingWidth, 0), y: box.y - above, h: box.h + above + below };
}

/** The middle of a row can look like the beginning of one, so one short match proves nothing. */
function estimateZone(fragments: Fragment[], longest: Fragment): Box {
  const characterWidth = getCharacterWidth(longest);
  const format = findMrzFormat(fragments);
  const projections = format
    ? fragments.flatMap((fragment) => projectZone(fragment, format, characterWidth))
    : [];
  const boxes = [...fragments.map(({ box }) => box), ...projections];
  const isCertain = projections.length > 1 || longest.text.length === format?.rowLength;
  if (!isCertain) boxes.push(surroundFragment(longest, characterWidth));
  const zone = uniteBoxes(boxes);
  const margin = SIDE_MARGIN * characterWidth + EXTRAPOLATION_ERROR * (zone.w - longest.box.w);
  return padBox(zone, margin, 0);
}

/** Whatever else was seen in `zone`, and unbroken rows of capitals next to it. */
function findMisreadParts(layout: PageLayout, zone: Box, row: Fragment): Box[] {
  return layout.lines.flatMap((line) => {
    const { box, angle } = convertToHalfTurn(line.box, line.angle);
    if (!isParallel(angle, row.angle) || getHorizontalOverlap(box, zone) <= 0) return [];
    if (box.h > MAX_SIZE_RATIO * row.box.h) return [];
    const isRow =
      MAX_SIZE_RATIO * box.h >= row.box.h && UNBROKEN_CAPITALS.test(getSpanText(layout.text, line));
    const minOverlap = isRow ? -MAX_MISREAD_ROW_GAP : MIN_ROW_OVERLAP;
    return getVerticalOverlap(box, zone) > minOverlap * box.h ? [box] : [];
  });
}

function coverZone(layout: PageLayout, fragments: Fragment[], zoneIndex: number): Detail[] {
  const [longest] = [...fragments].sort((a, b) => b.text.length - a.text.length);
  const rows = estimateZone(fragments, longest);
  const misreadParts =
    zoneIndex < MAX_SEARCHED_ZONE_COUNT ? findMisreadParts(layout, rows, longest) : [];
  const zone = uniteBoxes([rows, ...misreadParts]);
  const paddedZone = padTextBox(zone, longest.box.h);
  return sliceSkewedBox(paddedZone, longest.angle, MAX_EXCESS_AREA).map((slice) => ({
    category: 'idNumber',
    box: normalizeFrameBox(slice, longest.angle, layout.size),
    matchedText: fragments.map(({ text }) => text).join('\n'),
  }));
}

/** Covers each machine-readable zone, including the rows and tails that were not read. */
export function findMrzZones(layout: PageLayout, mrzLines: readonly MrzLine[]): Detail[] {
  const fragments = mrzLines
    .map((mrzLine) => locateFragment(layout, mrzLine))
    .sort(
      (a, b) => Math.round(a.angle - b.angle) || getBoxCenter(a.box)[1] - getBoxCenter(b.box)[1],
    );
  return splitWhere(fragments, (upper, lower) => !isSameZone(upper, lower)).flatMap(
    (zoneFragments, index) => coverZone(layout, zoneFragments, index),
  );
}
