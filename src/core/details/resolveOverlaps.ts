import { trimSpan } from '../text/spans';
import type { DetailSpan } from './types';

const EDGE_SEPARATOR = /[\s,.:;/-]/;

/**
 * Makes `spans` disjoint and sorts them. A span yields the characters that an earlier one covers
 * and keeps the rest, so nothing that any rule found is left visible.
 */
export function resolveOverlaps(text: string, spans: readonly DetailSpan[]): DetailSpan[] {
  const owners = new Int32Array(text.length).fill(-1);
  for (let index = spans.length - 1; index >= 0; index--) {
    owners.fill(index, spans[index].start, spans[index].end);
  }
  const pieces: DetailSpan[] = [];
  let start = 0;
  for (let end = 1; end <= text.length; end++) {
    if (owners[end] === owners[start]) continue;
    if (owners[start] !== -1) pieces.push({ category: spans[owners[start]].category, start, end });
    start = end;
  }
  return pieces
    .map((piece) => trimSpan(text, piece, EDGE_SEPARATOR))
    .filter((piece) => piece.start < piece.end);
}
