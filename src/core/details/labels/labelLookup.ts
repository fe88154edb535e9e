import type { Box } from '../../geometry';
import { countDigits } from '../../text/characters';
import { findOverlappingSpans, findSpanIndex, getSpanText, type TextSpan } from '../../text/spans';
import { getHorizontalOverlap, getVerticalOverlap } from '../layout/frame';
import type { LayoutLine, PageLayout } from '../layout/pageLayout';
import { getSpanBox } from '../layout/spanBoxes';
import { getLineContext, isSoftLineBreak } from '../text/lineContext';
import type { Label, LabelKind } from './labelKinds';

/** Returns the kinds of the labels that a value belongs to. A table cell can have two. */
export type LabelLookup = (value: TextSpan) => LabelKind[];

/** In characters. */
const MAX_LEADING_DISTANCE = 40;
const MAX_TRAILING_DISTANCE = 2;
const TRAILING_VALUE_DISTANCE = 12;
/** Text with this many digits holds a value of its own, which its label does not reach past. */
const MIN_VALUE_DIGITS = 4;
/** A caption in several languages takes up to this many lines. */
const MAX_CAPTION_LINES = 3;
/** In line heights. */
const MAX_CAPTION_GAP = 1.8;
const MAX_CAPTION_DISTANCE = 3;
const CAPTION_WORD = /[a-z]{4}/i;

function containsValue(text: string): boolean {
  return countDigits(text) >= MIN_VALUE_DIGITS;
}

/** The nearest label before `value`, and how many lines it is above it. */
function findLeadingLabel(text: string, labels: readonly Label[], value: TextSpan) {
  const label: Label | undefined = labels[findSpanIndex(labels, value.start) - 1];
  if (!label || value.start - label.end > MAX_LEADING_DISTANCE) return undefined;
  const gap = text.slice(label.end, value.start);
  if (containsValue(gap)) return undefined;
  const lineBreaks = Array.from(gap.matchAll(/[\n\f]/g)).filter(
    ({ index }) => !isSoftLineBreak(text, label.end + index),
  );
  return { label, lineBreakCount: lineBreaks.length };
}

/** A label that follows its value and has no other: "555 0134 (mobile)", "5月1日生". */
function findTrailingLabel(text: string, labels: readonly Label[], value: TextSpan) {
  const label: Label | undefined = labels[findSpanIndex(labels, value.end)];
  if (!label || label.start - value.end > MAX_TRAILING_DISTANCE) return undefined;
  const isOnSameLine = !/[\n\f]/.test(text.slice(value.end, label.start));
  const [textAfter] = text.slice(label.end, label.end + TRAILING_VALUE_DISTANCE).split(/[\n\f]/);
  return isOnSameLine && !/[\d:]/.test(textAfter) ? label : undefined;
}

/** The labels of `line` that are not followed by a value on that line. */
function findOpenLabels(layout: PageLayout, labels: readonly Label[], line: LayoutLine): Label[] {
  return findOverlappingSpans(labels, line).filter(({ end }) => {
    return !containsValue(layout.text.slice(end, Math.min(line.end, end + MAX_LEADING_DISTANCE)));
  });
}

function findLabelBeside(layout: PageLayout, labels: readonly Label[], line: LayoutLine) {
  const leftLine = layout.neighbors.findLeft(line);
  return leftLine && findOpenLabels(layout, labels, leftLine).pop();
}

function findLabelAbove(
  layout: PageLayout,
  labels: readonly Label[],
  line: LayoutLine,
  valueBox: Box,
): Label | undefined {
  let lowerLine = line;
  for (let lineCount = 0; lineCount < MAX_CAPTION_LINES; lineCount++) {
    const caption = layout.neighbors.findAbove(lowerLine, valueBox);
    if (!caption) return undefined;
    const maxDistance = lineCount === 0 ? MAX_CAPTION_GAP : MAX_CAPTION_DISTANCE;
    if (-getVerticalOverlap(caption.box, valueBox) > maxDistance * valueBox.h) return undefined;

    const getOverlap = (label: Label) => getHorizontalOverlap(getSpanBox(caption, label), valueBox);
    const [nearestLabel] = findOpenLabels(layout, labels, caption).sort(
      (a, b) => getOverlap(b) - getOverlap(a),
    );
    // Further up, "Invoice" is the page's title.
    if (nearestLabel?.kind === 'reference' && lineCount > 0) return undefined;
    if (nearestLabel || containsValue(getSpanText(layout.text, caption))) return nearestLabel;
    lowerLine = caption;
  }
  return undefined;
}

function findLayoutLabels(layout: PageLayout, labels: readonly Label[], value: TextSpan): Label[] {
  const line = layout.lines[findSpanIndex(layout.lines, value.start)];
  const { before } = getLineContext(layout.text, value, MAX_LEADING_DISTANCE);
  const isFirstValue = before.length < MAX_LEADING_DISTANCE && !containsValue(before);
  // A value with an unknown caption of its own is not left readable by a nearby "Invoice".
  const hasOwnCaption = CAPTION_WORD.test(before);
  return [
    isFirstValue ? findLabelBeside(layout, labels, line) : undefined,
    findLabelAbove(layout, labels, line, getSpanBox(line, value)),
  ]
    .filter((label) => label !== undefined)
    .filter(({ kind }) => kind !== 'reference' || !hasOwnCaption);
}

/** Without a `layout`, the previous line of `text` stands for the line above. */
export function createLabelLookup(
  text: string,
  labels: readonly Label[],
  layout?: PageLayout,
): LabelLookup {
  return (value) => {
    const leading = findLeadingLabel(text, labels, value);
    if (leading && leading.lineBreakCount <= (layout ? 0 : 1)) return [leading.label.kind];
    const layoutLabels = layout ? findLayoutLabels(layout, labels, value) : [];
    const trailingLabel = findTrailingLabel(text, labels, value);
    return [...layoutLabels, ...(trailingLabel ? [trailingLabel] : [])].map(({ kind }) => kind);
  };
}
