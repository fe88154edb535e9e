import { hasDigit } from '../../text/characters';
import {
  findOverlappingSpans,
  findPatternSpans,
  getSpanText,
  type TextSpan,
} from '../../text/spans';
import { splitWhere } from '../splitWhere';
import type { AnalyzedText } from '../types';
import { isBuilding, type AddressSegment } from './features';
import {
  canBeInAddress,
  hasHouseNumber,
  hasWord,
  isAddresseeLine,
  isClosingLine,
  isNameLine,
  isPostalLine,
  isStreetLine,
} from './lineShapes';
import { LINE_PATTERN } from './tokens';

// An address that is set as a block shows by its shape, whatever its words: a stack of short lines
// that runs from the addressee down to a town and its postal code.

interface BlockLine extends TextSpan {
  text: string;
  hasStreet: boolean;
  /** "Basement Flat", "Orchard House". */
  hasBuilding: boolean;
  /** In a format that nothing else has. */
  hasPostalCode: boolean;
  hasCountry: boolean;
}

const MAX_LINES_ABOVE = 5;
const MAX_LINES_BELOW = 2;

/** The first of `linesAbove` that belongs to the address, if they show that there is one. */
function findFirstLine(linesAbove: BlockLine[], isCertain: boolean): BlockLine | undefined {
  const addresseeIndex = linesAbove.findIndex(({ text }) => isAddresseeLine(text));
  if (addresseeIndex !== -1) return linesAbove[addresseeIndex + 1];
  const streetLine = linesAbove.find(
    ({ text, hasStreet, hasBuilding }, index) =>
      hasStreet || hasHouseNumber(text) || (hasBuilding && hasWord(text) && index > 0),
  );
  // A rural address has no number, and the top line of its block is the name.
  const isRural = isCertain && linesAbove.every(({ text }) => hasWord(text));
  return streetLine ?? (isRural ? linesAbove[1] : undefined);
}

/** The last of the names that follow a numbered line: a country, or any with `acceptsAnyName`. */
function findLastLine(linesBelow: BlockLine[], acceptsAnyName: boolean): BlockLine | undefined {
  const endIndex = linesBelow.findIndex(({ text }) => hasDigit(text) || !hasWord(text));
  return linesBelow
    .slice(0, endIndex === -1 ? undefined : endIndex)
    .filter(({ hasCountry }) => acceptsAnyName || hasCountry)
    .pop();
}

function hasAmountBeside({ layout, quantities }: AnalyzedText, line: BlockLine): boolean {
  const right = layout?.neighbors.findRight(findOverlappingSpans(layout.lines, line)[0]);
  return right !== undefined && findOverlappingSpans(quantities, right)[0]?.start === right.start;
}

function canEndAddress(analysis: AnalyzedText, line: BlockLine, linesAbove: BlockLine[]): boolean {
  if (line.hasPostalCode) return true;
  if (linesAbove.length === 0) return false;
  // The rows of a statement are names and numbers too.
  if (hasAmountBeside(analysis, line) && linesAbove.some((row) => hasAmountBeside(analysis, row)))
    return false;
  if (isPostalLine(line.text)) return true;
  const lineAbove = linesAbove[linesAbove.length - 1];
  // On an identity document a country is the issuer or the nationality.
  if (analysis.isIdentityDocument || (hasDigit(lineAbove.text) && !lineAbove.hasStreet))
    return false;
  return line.hasCountry || isClosingLine(line.text);
}

/** True for a street that needs only a town below it: on a card, or under a name. */
function canStartAddress(analysis: AnalyzedText, stack: BlockLine[], index: number): boolean {
  const line = stack[index];
  if (analysis.isIdentityDocument) return isStreetLine(line.text);
  if (index === 0 || hasAmountBeside(analysis, line)) return false;
  const nameText = stack[index - 1].text;
  if (isAddresseeLine(nameText)) return hasHouseNumber(line.text);
  const isShortBlock = index === 1 && stack.length <= index + 1 + MAX_LINES_BELOW;
  return isShortBlock && isNameLine(nameText) && isStreetLine(line.text);
}

function findBlockAt(analysis: AnalyzedText, stack: BlockLine[], index: number): TextSpan[] {
  const line = stack[index];
  const linesAbove = stack.slice(Math.max(0, index - MAX_LINES_ABOVE), index);
  const linesBelow = stack.slice(index + 1, index + 1 + MAX_LINES_BELOW);
  const lastLine = findLastLine(linesBelow, analysis.isIdentityDocument) ?? line;

  if (canEndAddress(analysis, line, linesAbove)) {
    const isCertain = line.hasPostalCode || lastLine === stack[stack.length - 1];
    const firstLine = findFirstLine(linesAbove, isCertain);
    if (firstLine) return [{ start: firstLine.start, end: lastLine.end }];
  }
  if (line.hasPostalCode && isStreetLine(line.text))
    return [{ start: line.start, end: lastLine.end }];
  const townLine = findLastLine(linesBelow, true);
  return townLine && canStartAddress(analysis, stack, index)
    ? [{ start: line.start, end: townLine.end }]
    : [];
}

/** `text` must have its labels, dates and quantities masked. */
export function findPostalBlocks(
  text: string,
  analysis: AnalyzedText,
  segments: readonly AddressSegment[],
): TextSpan[] {
  const describeLine = (span: TextSpan): BlockLine => {
    const lineSegments = findOverlappingSpans(segments, span);
    return {
      ...span,
      text: getSpanText(text, span).trim(),
      hasStreet: lineSegments.some(({ hasStreet }) => hasStreet),
      hasBuilding: lineSegments.some(isBuilding),
      hasPostalCode: lineSegments.some(({ hasPostalCode }) => hasPostalCode),
      hasCountry: lineSegments.some(({ isCountry }) => isCountry),
    };
  };
  const lines = findPatternSpans(text, LINE_PATTERN)
    .map(describeLine)
    .filter((line) => canBeInAddress(line.text));
  const stacks = splitWhere(lines, (upper, lower) => text.slice(upper.end, lower.start) !== '\n');
  return stacks.flatMap((stack) =>
    stack.flatMap((_, index) => findBlockAt(analysis, stack, index)),
  );
}
