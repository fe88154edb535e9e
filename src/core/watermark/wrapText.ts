/** Returns the width of one line of text in em. */
export type MeasureText = (text: string) => number;

const WORD_PATTERN = /[^ ]+ */g;
// A flag, or a base character with its combining marks, skin tones and joined emoji.
const GRAPHEME_PATTERN =
  /(?:[\u{1F1E6}-\u{1F1FF}]{2}|[^ ])(?:[\p{M}\u{1F3FB}-\u{1F3FF}]|\u200d[^ ])* */gu;
/** Wider than any ordinary word, so only scripts without spaces and long codes are split. */
const MAX_WORD_WIDTH_EM = 14;

/** Breaks `text` into lines of at most `maxWidth` em. A single word may exceed that width. */
export function wrapText(text: string, maxWidth: number, measureText: MeasureText): string[] {
  const segments = (text.match(WORD_PATTERN) ?? []).flatMap((word) =>
    measureText(word) > MAX_WORD_WIDTH_EM ? (word.match(GRAPHEME_PATTERN) ?? []) : word,
  );
  const lines: string[] = [];
  let line = '';
  for (const segment of segments) {
    if (line && measureText((line + segment).trimEnd()) > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += segment;
  }
  return [...lines, line.trimEnd()];
}
