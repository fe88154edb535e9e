import type { TextSpan } from '../../text/spans';
import { createTermPattern } from '../../text/vocabulary';
import { STOP_WORDS } from '../vocabulary/commonWords';

const LINE_BREAK = /[\n\f]/;
const INNER_STOP_WORD = new RegExp(` ${createTermPattern(STOP_WORDS)}(?![^ .,?!])`);
const MIN_WRAPPED_LINE_LENGTH = 55;

/** The text on either side of `span` within its lines, up to `maxLength` characters each. */
export function getLineContext(text: string, { start, end }: TextSpan, maxLength: number) {
  const linesBefore = text.slice(Math.max(0, start - maxLength), start).split(LINE_BREAK);
  const [after] = text.slice(end, end + maxLength).split(LINE_BREAK);
  return { before: linesBefore[linesBefore.length - 1], after };
}

/** True for a part of a sentence, as opposed to a caption, a name or a line of an address. */
export function isRunningText(text: string): boolean {
  return INNER_STOP_WORD.test(text);
}

/** True when the line feed at `index` only wraps a sentence, and so stands for a space. */
export function isSoftLineBreak(text: string, index: number): boolean {
  const { before } = getLineContext(text, { start: index, end: index }, MIN_WRAPPED_LINE_LENGTH);
  return text[index] === '\n' && before.length === MIN_WRAPPED_LINE_LENGTH && isRunningText(before);
}
