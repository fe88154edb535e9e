import type { Box } from '../../geometry';
import { getHorizontalOverlap, getVerticalOverlap } from './frame';

interface FramedBox {
  box: Box;
  angle: number;
}

export interface NeighborIndex<T> {
  findLeft(line: T): T | undefined;
  findRight(line: T): T | undefined;
  /** The nearest line over `range`, which defaults to the whole of `line`. */
  findAbove(line: T, range?: Box): T | undefined;
  findBelow(line: T, range?: Box): T | undefined;
}

// Bounds each search, which keeps a dense page linear in its lines.
const MAX_SEARCH_LENGTH = 32;
const MIN_ROW_OVERLAP = 0.55;

function isSameRow(a: Box, b: Box): boolean {
  return getVerticalOverlap(a, b) >= MIN_ROW_OVERLAP * Math.min(a.h, b.h);
}

export function createNeighborIndex<T extends FramedBox>(lines: readonly T[]): NeighborIndex<T> {
  const sortedLines = [...lines].sort(
    (a, b) => a.angle - b.angle || a.box.y + a.box.h / 2 - (b.box.y + b.box.h / 2),
  );
  const indexByLine = new Map(sortedLines.map((line, index) => [line, index]));

  function findInRow(line: T, direction: -1 | 1): T | undefined {
    const index = indexByLine.get(line) ?? 0;
    return sortedLines
      .slice(Math.max(0, index - MAX_SEARCH_LENGTH), index + MAX_SEARCH_LENGTH)
      .filter(
        ({ box, angle }) =>
          angle === line.angle && direction * (box.x - line.box.x) > 0 && isSameRow(box, line.box),
      )
      .sort((a, b) => direction * (a.box.x - b.box.x))[0];
  }

  function findInColumn(line: T, direction: -1 | 1, range = line.box): T | undefined {
    const index = indexByLine.get(line) ?? 0;
    for (let step = 1; step <= MAX_SEARCH_LENGTH; step++) {
      const other: T | undefined = sortedLines[index + direction * step];
      if (other?.angle !== line.angle) break;
      if (getHorizontalOverlap(other.box, range) > 0 && !isSameRow(other.box, line.box))
        return other;
    }
    return undefined;
  }

  return {
    findLeft: (line) => findInRow(line, -1),
    findRight: (line) => findInRow(line, 1),
    findAbove: (line, range) => findInColumn(line, -1, range),
    findBelow: (line, range) => findInColumn(line, 1, range),
  };
}

/** Partitions `items` into the chains that the acyclic `findNext` links. */
export function groupChains<T>(items: readonly T[], findNext: (item: T) => T | undefined): T[][] {
  const nextByItem = new Map<T, T>();
  const linkedItems = new Set<T>();
  for (const item of items) {
    const next = findNext(item);
    if (next === undefined || linkedItems.has(next)) continue;
    nextByItem.set(item, next);
    linkedItems.add(next);
  }
  return items
    .filter((item) => !linkedItems.has(item))
    .map((head) => {
      const chain = [head];
      for (let item = nextByItem.get(head); item; item = nextByItem.get(item)) chain.push(item);
      return chain;
    });
}
