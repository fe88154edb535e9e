import type { Box } from '../../geometry';
import type { Detail } from '../../model';
import { CJK_CHARACTER, hasDigit } from '../../text/characters';
import { findOverlappingSpans, getSpanText, type TextSpan } from '../../text/spans';
import type { Label } from '../labels/labelKinds';
import { getHorizontalOverlap, getVerticalOverlap } from '../layout/frame';
import type { LayoutLine, PageLayout } from '../layout/pageLayout';
import { getSpanBox, locateIdentitySpan, normalizeFrameBox } from '../layout/spanBoxes';
import type { DetailSpan } from '../types';

// On an identity document a caption's value is personal whatever was read there, or even when
// nothing was. These rules find it by position alone.

type FieldCategory = 'address' | 'birthDate' | 'idNumber';

interface IdentityPage {
  layout: PageLayout;
  labels: readonly Label[];
  dates: readonly TextSpan[];
  spans: readonly DetailSpan[];
}

interface Caption {
  category: FieldCategory;
  line: LayoutLine;
  /** Where its last translation ends. */
  end: number;
  box: Box;
}

const MAX_ADDRESS_COUNT = 8;
const MAX_ADDRESS_LINE_COUNT = 5;
const MAX_INCIDENTAL_LABEL_LENGTH = 3;
const MAX_FIELD_NUMBER_LENGTH = 4;
/** In line heights. */
const MAX_GAP_BELOW = 1.2;
const MAX_GAP_BESIDE = 5;
/** The assumed size of a value that was not seen, in heights of its caption. */
const UNREAD_VALUE_WIDTH = 11;
const UNREAD_VALUE_HEIGHT = 1.8;
// Japanese writes "born" after the date.
const TRAILING_CAPTION = /日 ?生/;
// Three lower-case words in a row make a sentence: "report any change of address".
const SENTENCE = /(?:^| )[a-z]{2,20} [a-z]{2,20} [a-z]{2,20}(?: |$)/;

function findCaptions({ layout, labels }: IdentityPage, category: FieldCategory): Caption[] {
  return layout.lines.flatMap((line) => {
    const lineLabels = findOverlappingSpans(labels, line).filter(({ kind }) => kind === category);
    if (lineLabels.length === 0 || SENTENCE.test(getSpanText(layout.text, line))) return [];
    const span = { start: lineLabels[0].start, end: lineLabels[lineLabels.length - 1].end };
    return [{ category, line, end: span.end, box: getSpanBox(line, span) }];
  });
}

/** A short label far into a line is there by chance: "B4 L12 PH2". */
function isIncidental({ start, end }: Label, line: LayoutLine): boolean {
  return end - start <= MAX_INCIDENTAL_LABEL_LENGTH && start - line.start > MAX_FIELD_NUMBER_LENGTH;
}

/** True unless `line` is a caption, a date, or mostly a detail of another category. */
function canHoldValue(page: IdentityPage, line: LayoutLine, category: FieldCategory): boolean {
  return (
    findOverlappingSpans(page.labels, line).every((label) => isIncidental(label, line)) &&
    findOverlappingSpans(page.dates, line).length === 0 &&
    findOverlappingSpans(page.spans, line).every(
      (span) => span.category === category || span.end - span.start < (line.end - line.start) / 2,
    )
  );
}

function findLineBelow({ layout }: IdentityPage, line: LayoutLine, range = line.box) {
  const below = layout.neighbors.findBelow(line, range);
  const maxGap = MAX_GAP_BELOW * Math.max(line.box.h, below?.box.h ?? 0);
  return below && -getVerticalOverlap(line.box, below.box) <= maxGap ? below : undefined;
}

function findValueLine(page: IdentityPage, { category, line, box }: Caption) {
  const right = page.layout.neighbors.findRight(line);
  const isBeside = right && -getHorizontalOverlap(box, right.box) <= MAX_GAP_BESIDE * box.h;
  return [isBeside ? right : undefined, findLineBelow(page, line, box)].find(
    (candidate) => candidate && canHoldValue(page, candidate, category),
  );
}

/** True when `line` is the value of another field, whose caption is on its left. */
function hasCaptionBeside({ layout, labels }: IdentityPage, line: LayoutLine, caption: Caption) {
  const left = layout.neighbors.findLeft(line);
  return left && findOverlappingSpans(labels, left).some(({ kind }) => kind !== caption.category);
}

function findAddressField(page: IdentityPage, caption: Caption): Detail[] {
  const rest = { start: caption.end, end: caption.line.end };
  const restText = getSpanText(page.layout.text, rest);
  const hasInlineValue =
    findOverlappingSpans(page.labels, rest).length === 0 &&
    (hasDigit(restText) ||
      CJK_CHARACTER.test(restText) ||
      /^(?: ?: ?\S| ?[A-Z]{3})/.test(restText));

  const valueSpans = hasInlineValue ? [rest] : [];
  let line = hasInlineValue ? findLineBelow(page, caption.line) : findValueLine(page, caption);
  while (
    line &&
    valueSpans.length < MAX_ADDRESS_LINE_COUNT &&
    canHoldValue(page, line, 'address')
  ) {
    if (valueSpans.length > 0 && hasCaptionBeside(page, line, caption)) break;
    valueSpans.push(line);
    line = findLineBelow(page, line);
  }
  return valueSpans.flatMap(({ start, end }) =>
    locateIdentitySpan(page.layout, { category: 'address', start, end }),
  );
}

/** Under the caption when there is room for a value, and otherwise beside it. */
function getUnreadValueBox(page: IdentityPage, { line, box }: Caption): Box {
  const lineText = getSpanText(page.layout.text, line);
  const w = UNREAD_VALUE_WIDTH * box.h;
  const h = UNREAD_VALUE_HEIGHT * box.h;
  const y = box.y + (box.h - h) / 2;
  if (TRAILING_CAPTION.test(lineText)) return { x: box.x - w, y, w, h };
  if (lineText.includes(':') || findLineBelow(page, line, box))
    return { x: box.x + box.w, y, w, h };
  return { x: box.x - box.h / 2, y: box.y + box.h, w, h };
}

function findMissingField(page: IdentityPage, category: FieldCategory): Detail[] {
  // Of a caption in several lines, the last is the one next to the value.
  const caption = findCaptions(page, category).pop();
  if (!caption || page.spans.some((span) => span.category === category)) return [];
  const line = findValueLine(page, caption);
  if (line) return locateIdentitySpan(page.layout, { category, start: line.start, end: line.end });
  const valueBox = getUnreadValueBox(page, caption);
  const box = normalizeFrameBox(valueBox, caption.line.angle, page.layout.size);
  return [{ category, box, matchedText: null }];
}

export function findCaptionedFields(page: IdentityPage): Detail[] {
  return [
    ...findCaptions(page, 'address')
      .slice(0, MAX_ADDRESS_COUNT)
      .flatMap((caption) => findAddressField(page, caption)),
    ...findMissingField(page, 'birthDate'),
    ...findMissingField(page, 'idNumber'),
  ];
}
