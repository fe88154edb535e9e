import type { TextSpan } from '../../text/spans';

/** Stands for a character that is already explained. No pattern matches it. */
export const MASK = '\0';

/** Keeps the length of `text`. `spans` may overlap and be in any order. */
export function maskSpans(text: string, spans: readonly TextSpan[]): string {
  const pieces: string[] = [];
  let position = 0;
  for (const span of [...spans].sort((a, b) => a.start - b.start)) {
    if (span.end <= position) continue;
    const start = Math.max(span.start, position);
    pieces.push(text.slice(position, start), MASK.repeat(span.end - start));
    position = span.end;
  }
  return pieces.join('') + text.slice(position);
}
