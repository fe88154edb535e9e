import { mergeSpans, type TextSpan } from '../../text/spans';

/** Stands for a character that is already explained. No value pattern matches it. */
const MASK = '\0';

/** Keeps the length of `text`. `spans` may overlap and be in any order. */
export function maskSpans(text: string, spans: readonly TextSpan[]): string {
  const pieces: string[] = [];
  let position = 0;
  for (const { start, end } of mergeSpans(spans)) {
    pieces.push(text.slice(position, start), MASK.repeat(end - start));
    position = end;
  }
  return pieces.join('') + text.slice(position);
}
