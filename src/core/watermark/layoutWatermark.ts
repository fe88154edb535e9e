import { containsPoint, getBoxCenter, padBox, type Box, type Point, type Size } from '../geometry';
import { deriveFractions } from './seed';
import { wrapText, type MeasureText } from './wrapText';

interface WatermarkLayoutOptions {
  text: string;
  seed: string;
  area: Box;
  preferredFontSize: number;
  measureText: MeasureText;
}

interface WatermarkLayout {
  fontSize: number;
  /** Radians, clockwise. */
  angle: number;
  /** Each line is drawn once at each of its centres. */
  lines: { text: string; centers: Point[] }[];
}

/** The wrapped sentence, which is repeated across the area. */
interface Tile extends Size {
  lines: string[];
  fontSize: number;
}

type Range = readonly [min: number, max: number];

const SLOPE_RADIANS: Range = [0.38, 0.58];
const COLUMN_GAP_EM: Range = [1.2, 2.2];
const ROW_GAP_EM: Range = [2.4, 3.2];
/** How far each row is shifted against the previous one, as a fraction of the column pitch. */
const ROW_SHIFT: Range = [0.3, 0.7];
const LINE_HEIGHT_EM = 1.25;
/** The fraction of the area's width and height within which one tile lies completely. */
const SAFE_AREA = 0.92;
/** Line widths to try, as fractions of the unwrapped text. */
const WRAP_WIDTHS = [1, 0.6, 0.42, 0.3, 0.22, 0.15, 0.1];
/** A tile shrinks to this fraction of the preferred font size before it takes another line. */
const MIN_FONT_SCALE = 0.85;

function interpolate([min, max]: Range, fraction: number): number {
  return min + (max - min) * fraction;
}

function getRotatedSize({ width, height }: Size, angle: number): Size {
  const cosine = Math.abs(Math.cos(angle));
  const sine = Math.abs(Math.sin(angle));
  return { width: width * cosine + height * sine, height: width * sine + height * cosine };
}

/** Returns the tile with the fewest lines that fits inside the area at a readable size. */
function fitTile(options: WatermarkLayoutOptions, angle: number): Tile {
  const { text, area, preferredFontSize, measureText } = options;
  const tiles: Tile[] = [];
  for (const wrapWidth of WRAP_WIDTHS) {
    const lines = wrapText(text, measureText(text) * wrapWidth, measureText);
    const width = Math.max(...lines.map((line) => measureText(line)));
    const height = lines.length * LINE_HEIGHT_EM;
    const bounds = getRotatedSize({ width, height }, angle);
    const fontSize = Math.min(
      preferredFontSize,
      (area.w * SAFE_AREA) / bounds.width,
      (area.h * SAFE_AREA) / bounds.height,
    );
    const tile = { lines, fontSize, width: width * fontSize, height: height * fontSize };
    if (fontSize >= preferredFontSize * MIN_FONT_SCALE) return tile;
    tiles.push(tile);
  }
  return tiles.sort((a, b) => b.fontSize - a.fontSize)[0];
}

/** Tiles `text` diagonally across `area`. `seed` decides the slope, spacing and offset. */
export function layoutWatermark(options: WatermarkLayoutOptions): WatermarkLayout {
  const { area, seed } = options;
  const [slope, columnGap, rowGap, rowShift, offsetX, offsetY] = deriveFractions(seed);
  // A sentence steeper than the diagonal of a wide page would have to shrink to fit.
  const angle = -Math.min(interpolate(SLOPE_RADIANS, slope), Math.atan2(area.h, area.w));
  const tile = fitTile(options, angle);
  const bounds = getRotatedSize(tile, angle);
  const columnPitch = tile.width + interpolate(COLUMN_GAP_EM, columnGap) * tile.fontSize;
  const rowPitch = tile.height + interpolate(ROW_GAP_EM, rowGap) * tile.fontSize;

  // The tile at the origin lies inside the safe area, so the whole sentence is always readable.
  const [centerX, centerY] = getBoxCenter(area);
  const originX = centerX + (offsetX - 0.5) * (area.w * SAFE_AREA - bounds.width);
  const originY = centerY + (offsetY - 0.5) * (area.h * SAFE_AREA - bounds.height);
  const mapToArea = ([x, y]: Point): Point => [
    originX + x * Math.cos(angle) - y * Math.sin(angle),
    originY + x * Math.sin(angle) + y * Math.cos(angle),
  ];

  const diagonal = Math.hypot(area.w, area.h);
  const maxRow = Math.ceil(diagonal / rowPitch);
  const maxColumn = Math.ceil(diagonal / columnPitch) + 1;
  const visibleArea = padBox(area, bounds.width / 2, bounds.height / 2);
  const gridPoints: Point[] = [];
  for (let row = -maxRow; row <= maxRow; row++) {
    const shift = (row * interpolate(ROW_SHIFT, rowShift)) % 1;
    for (let column = -maxColumn; column <= maxColumn; column++) {
      const point: Point = [(column + shift) * columnPitch, row * rowPitch];
      if (containsPoint(visibleArea, mapToArea(point))) gridPoints.push(point);
    }
  }

  const lines = tile.lines.map((text, index) => {
    const lineOffset = (index + 0.5) * LINE_HEIGHT_EM * tile.fontSize - tile.height / 2;
    return { text, centers: gridPoints.map(([x, y]) => mapToArea([x, y + lineOffset])) };
  });
  return { fontSize: tile.fontSize, angle, lines };
}
