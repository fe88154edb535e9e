/** A range of UTF-16 indices; `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}

export function getMatchSpan(match: RegExpExecArray): TextSpan {
  return { start: match.index, end: match.index + match[0].length };
}

/** `pattern` must have the global flag. */
export function findPatternSpans(text: string, pattern: RegExp): TextSpan[] {
  return Array.from(text.matchAll(pattern), getMatchSpan);
}

export function getSpanText(text: string, { start, end }: TextSpan): string {
  return text.slice(start, end);
}

/** Drops each span that overlaps an earlier one in `spans`, and sorts the rest by position. */
export function removeOverlaps<T extends TextSpan>(spans: readonly T[]): T[] {
  const mask = new Uint8Array(spans.reduce((length, { end }) => Math.max(length, end), 0));
  const disjointSpans: T[] = [];
  for (const span of spans) {
    if (mask.subarray(span.start, span.end).includes(1)) continue;
    mask.fill(1, span.start, span.end);
    disjointSpans.push(span);
  }
  return disjointSpans.sort((a, b) => a.start - b.start);
}

/** The index of the first of the sorted, disjoint `spans` that ends after `position`. */
export function findSpanIndex(spans: readonly TextSpan[], position: number): number {
  let low = 0;
  let high = spans.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (spans[middle].end > position) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Those of the sorted, disjoint `spans` that overlap `range`. */
export function findOverlappingSpans<T extends TextSpan>(
  spans: readonly T[],
  range: TextSpan,
): T[] {
  const firstIndex = findSpanIndex(spans, range.start);
  let endIndex = firstIndex;
  while (endIndex < spans.length && spans[endIndex].start < range.end) endIndex++;
  return spans.slice(firstIndex, endIndex);
}

/** Joins overlapping spans, and sorts the result by position. */
export function mergeSpans<T extends TextSpan>(spans: readonly T[]): T[] {
  const mergedSpans: T[] = [];
  for (const span of [...spans].sort((a, b) => a.start - b.start)) {
    const previous: T | undefined = mergedSpans[mergedSpans.length - 1];
    if (previous && span.start < previous.end) previous.end = Math.max(previous.end, span.end);
    else mergedSpans.push({ ...span });
  }
  return mergedSpans;
}

/** Drops the characters that match `pattern` from both ends of `span`. */
export function trimSpan<T extends TextSpan>(text: string, span: T, pattern: RegExp): T {
  let { start, end } = span;
  while (start < end && pattern.test(text[start])) start++;
  while (start < end && pattern.test(text[end - 1])) end--;
  return { ...span, start, end };
}
