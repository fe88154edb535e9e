import { expect } from 'vitest';
import { findDetailSpans } from '@/core/details';
import { getCoverage, type Box } from '@/core/geometry';
import type { Detail, DetectionCategory, PageRecognition } from '@/core/model';
import type { TextSpan } from '@/core/text/spans';
import { createTextBlock } from '../standIns/recognition';

export function removeMarks(markedText: string): string {
  return markedText.replace(/[[\]]/g, '');
}

/** Puts square brackets around each of the sorted, disjoint `spans`. */
export function markSpans(text: string, spans: readonly TextSpan[]): string {
  return spans.reduceRight(
    (marked, { start, end }) =>
      `${marked.slice(0, start)}[${marked.slice(start, end)}]${marked.slice(end)}`,
    text,
  );
}

/** Asserts that the details of `category` are exactly the bracketed parts of `markedText`. */
export function expectMarkedDetails(category: DetectionCategory, markedText: string): void {
  const text = removeMarks(markedText);
  const spans = findDetailSpans(text).filter((span) => span.category === category);
  expect(markSpans(text, spans)).toBe(markedText);
}

export function expectNoDetails(text: string): void {
  expect(markSpans(text, findDetailSpans(text))).toBe(text);
}

/** What one text block holds. Engines differ in this. */
export const BLOCK_PATTERNS = { row: /\S(?:.*\S)?/g, cell: /\S+(?: {1,2}\S+)*/g, word: /\S+/g };

const GRID = { columnCount: 100, rowCount: 40, columnWidth: 12, rowHeight: 30 };
const TEXT_HEIGHT = 0.7;

export interface GridPage extends PageRecognition {
  /** The box of the first occurrence of `text`. */
  getBox(text: string): Box;
}

function getGridBox(rowIndex: number, columnIndex: number, length: number): Box {
  return {
    x: columnIndex / GRID.columnCount,
    y: rowIndex / GRID.rowCount,
    w: length / GRID.columnCount,
    h: TEXT_HEIGHT / GRID.rowCount,
  };
}

/** Recognition of `drawing` as monospaced print. A "~" is ink that the engine did not see. */
export function createGridPage(drawing: string, blockPattern = BLOCK_PATTERNS.cell): GridPage {
  const rows = drawing.split('\n');
  return {
    width: GRID.columnCount * GRID.columnWidth,
    height: GRID.rowCount * GRID.rowHeight,
    faces: [],
    barcodes: [],
    textBlocks: rows.flatMap((row, rowIndex) =>
      Array.from(row.replace(/~/g, ' ').matchAll(blockPattern), ({ 0: text, index }) =>
        createTextBlock(text, getGridBox(rowIndex, index, text.length)),
      ),
    ),
    getBox(text) {
      const rowIndex = rows.findIndex((row) => row.includes(text));
      return getGridBox(rowIndex, rows[rowIndex].indexOf(text), text.length);
    },
  };
}

/** The category of the detail that covers all of `box`. */
export function findCoveringCategory(details: readonly Detail[], box: Box) {
  return details.find((detail) => getCoverage(box, detail.box) > 0.99)?.category;
}

export function isReadable(details: readonly Detail[], box: Box): boolean {
  return details.every((detail) => getCoverage(box, detail.box) < 0.1);
}
