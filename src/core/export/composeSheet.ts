import {
  getBoxCenter,
  normalizeBox,
  padBox,
  scaleBox,
  scaleSize,
  type Box,
  type Point,
  type Size,
} from '../geometry';
import { layoutWatermark, type MeasureText } from '../watermark';
import { getPixelsPerPoint, type ImageQuality } from './imageQuality';
import type { Sheet, SheetMarks, Watermark } from './types';

export interface SheetRenderRequest extends SheetMarks {
  sheet: Sheet;
  quality: ImageQuality;
}

/** Draws one line of text, centred on each of `centers`. */
export interface TextCommand {
  kind: 'text';
  text: string;
  direction: 'ltr' | 'rtl';
  fontSize: number;
  color: string;
  /** When defined, the outline is drawn instead of the fill. */
  strokeWidth?: number;
  /** Radians, clockwise. */
  angle: number;
  centers: Point[];
  clip: Box;
}

/** Lengths are in pixels. */
export type DrawCommand =
  | { kind: 'image'; uri: string; box: Box }
  | { kind: 'roundedBox'; box: Box; radius: number; color: string }
  | TextCommand;

// The ink is neutral, so no colour channel is free of it. The halo shows on dark areas.
const WATERMARK_INK_RGB = '72, 76, 88';
const WATERMARK_HALO_RGB = '255, 255, 255';
const WATERMARK_HALO_WIDTH_EM = 0.08;
const WATERMARK_FONT = { maxPoints: 20, shortSideFraction: 1 / 20 };

/** Shows the edge of a white card on white paper. */
const FRAME_COLOR = '#B8BEC8';
const FRAME_WIDTH_POINTS = 0.4;

const MARK_BACKGROUND_COLOR = '#3E51FB';
const MARK_TEXT_COLOR = '#FFFFFF';
const MARK_FONT = { maxPoints: 8, shortSideFraction: 1 / 38 };
const MARK_HEIGHT_EM = 1.7;
/** Of the short side. On a full sheet it clears the edge that printers cannot reach. */
const MARK_MARGIN_FRACTION = 0.02;

const RIGHT_TO_LEFT_START_PATTERN = /^\P{L}*[\u0590-\u08ff]/u;

function getFontSize(font: typeof WATERMARK_FONT, area: Box, pixelsPerPoint: number): number {
  const shortSide = Math.min(area.w, area.h);
  return Math.min(font.maxPoints * pixelsPerPoint, font.shortSideFraction * shortSide);
}

function composeWatermark(
  { text, seed, opacity }: Watermark,
  area: Box,
  pixelsPerPoint: number,
  measureText: MeasureText,
): TextCommand[] {
  const preferredFontSize = getFontSize(WATERMARK_FONT, area, pixelsPerPoint);
  const layout = layoutWatermark({ text, seed, area, preferredFontSize, measureText });
  const { fontSize, angle } = layout;
  const direction = RIGHT_TO_LEFT_START_PATTERN.test(text) ? 'rtl' : 'ltr';
  const strokeWidth = fontSize * WATERMARK_HALO_WIDTH_EM;
  return layout.lines.flatMap((line) => {
    const command = { ...line, kind: 'text', direction, fontSize, angle, clip: area } as const;
    return [
      { ...command, color: `rgba(${WATERMARK_HALO_RGB}, ${opacity})`, strokeWidth },
      { ...command, color: `rgba(${WATERMARK_INK_RGB}, ${opacity})` },
    ];
  });
}

function composeShareMark(
  text: string,
  { width, height }: Size,
  pixelsPerPoint: number,
  measureText: MeasureText,
): DrawCommand[] {
  const fontSize = getFontSize(MARK_FONT, { x: 0, y: 0, w: width, h: height }, pixelsPerPoint);
  const margin = Math.min(width, height) * MARK_MARGIN_FRACTION;
  const h = fontSize * MARK_HEIGHT_EM;
  const w = fontSize * measureText(text) + h;
  const box = { x: width - margin - w, y: height - margin - h, w, h };
  return [
    { kind: 'roundedBox', box, radius: h / 2, color: MARK_BACKGROUND_COLOR },
    {
      kind: 'text',
      text,
      direction: 'ltr',
      fontSize,
      color: MARK_TEXT_COLOR,
      angle: 0,
      centers: [getBoxCenter(box)],
      clip: box,
    },
  ];
}

/** Lists what a renderer draws, in order, on a white canvas of the returned size. */
export function composeSheet(
  { sheet, quality, watermark, shareMark }: SheetRenderRequest,
  measureText: MeasureText,
): { size: Size; commands: DrawCommand[] } {
  const pixelsPerPoint = getPixelsPerPoint(sheet, quality);
  const size = scaleSize(sheet, pixelsPerPoint);
  const commands: DrawCommand[] = [];
  for (const [index, placement] of sheet.placements.entries()) {
    const box = scaleBox(normalizeBox(placement.box, sheet), size);
    if (sheet.kind === 'paper') {
      const frame = padBox(box, FRAME_WIDTH_POINTS * pixelsPerPoint);
      commands.push({ kind: 'roundedBox', box: frame, radius: 0, color: FRAME_COLOR });
    }
    commands.push({ kind: 'image', uri: placement.page.uri, box });
    if (watermark) {
      // Equal tiling on every page could be isolated by averaging the pages, and subtracted.
      const seed = `${watermark.seed}/${sheet.index}/${index}`;
      commands.push(...composeWatermark({ ...watermark, seed }, box, pixelsPerPoint, measureText));
    }
  }
  if (shareMark) commands.push(...composeShareMark(shareMark, size, pixelsPerPoint, measureText));
  return { size, commands };
}
