import type { Size } from '../geometry';
import { getSum } from '../math';
import type { ScanMode } from '../model';
import { PAPER_SIZES, POINTS_PER_MILLIMETER, type Paper } from './paper';
import { getPhysicalSize } from './physicalSize';
import type { ExportPage, Sheet } from './types';

export interface LayoutOptions {
  paper: Paper;
  isIdOnOneSheet: boolean;
}

interface SizedPage {
  page: ExportPage;
  size: Size;
}

type UnnumberedSheet = Omit<Sheet, 'index'>;

const PAPER_MARGIN = 12 * POINTS_PER_MILLIMETER;
const SIDE_GAP = 15 * POINTS_PER_MILLIMETER;

function getStackHeight(stack: SizedPage[]): number {
  return getSum(stack.map(({ size }) => size.height)) + (stack.length - 1) * SIDE_GAP;
}

function centerStack(stack: SizedPage[], paper: Size): UnnumberedSheet {
  const placements: Sheet['placements'] = [];
  let y = (paper.height - getStackHeight(stack)) / 2;
  for (const { page, size } of stack) {
    placements.push({
      page,
      box: { x: (paper.width - size.width) / 2, y, w: size.width, h: size.height },
    });
    y += size.height + SIDE_GAP;
  }
  return { ...paper, kind: 'paper', placements };
}

/** Puts the pages one above the other, and starts a new sheet when one is full. */
function arrangeOnPaper(pages: SizedPage[], paper: Size): UnnumberedSheet[] {
  const maxHeight = paper.height - 2 * PAPER_MARGIN;
  const stacks: SizedPage[][] = [];
  for (const page of pages) {
    const stack = stacks.at(-1);
    if (stack && getStackHeight([...stack, page]) <= maxHeight) stack.push(page);
    else stacks.push([page]);
  }
  return stacks.map((stack) => centerStack(stack, paper));
}

function fillSheet({ page, size }: SizedPage): UnnumberedSheet {
  const box = { x: 0, y: 0, w: size.width, h: size.height };
  return { ...size, kind: 'page', placements: [{ page, box }] };
}

export function layoutSheets(
  scans: { mode: ScanMode; pages: ExportPage[] }[],
  options: LayoutOptions,
): Sheet[] {
  const paper = PAPER_SIZES[options.paper];
  return scans
    .flatMap(({ mode, pages }) => {
      const sizedPages = pages.map((page) => ({ page, size: getPhysicalSize(page, mode, paper) }));
      return mode === 'id' && options.isIdOnOneSheet
        ? arrangeOnPaper(sizedPages, paper)
        : sizedPages.map(fillSheet);
    })
    .map((sheet, index) => ({ ...sheet, index }));
}
