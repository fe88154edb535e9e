import type { ImageFormat, SkCanvas, Skia, SkTypeface } from '@shopify/react-native-skia';
import { createHomography, scaleQuad, scaleSize, type Quad, type Size } from '@/core/geometry';
import { drawPortrait } from './drawPortrait';
import type { Paper, PaperText } from './paper';

/** Skia is passed in because the app and Node load it through different entry points. */
export interface DrawingContext {
  skia: typeof Skia;
  regular: SkTypeface;
  bold: SkTypeface;
}

export interface PhotoOptions {
  /** Where the paper's top left, top right, bottom right and bottom left lie in the photo. */
  corners?: Quad;
  size?: Size;
}

const DEFAULT_CORNERS: Quad = [
  [0.13, 0.1],
  [0.88, 0.12],
  [0.9, 0.9],
  [0.1, 0.88],
];
const DEFAULT_PHOTO_SCALE = 1.3;
const DESK_COLOR = '#5B4636';
const PAPER_COLOR = '#F8F7F3';
const INK_COLOR = '#111827';
const JPEG_FORMAT: ImageFormat.JPEG = 3;
const JPEG_QUALITY = 92;

export function createFont({ skia, regular, bold }: DrawingContext, text: PaperText) {
  return skia.Font(text.bold ? bold : regular, text.size);
}

function drawPaper(context: DrawingContext, canvas: SkCanvas, paper: Paper): void {
  const { skia } = context;
  const paint = skia.Paint();
  const sheet = { x: 0, y: 0, w: paper.width, h: paper.height, color: paper.color ?? PAPER_COLOR };
  for (const { x, y, w, h, color } of [sheet, ...(paper.rectangles ?? [])]) {
    paint.setColor(skia.Color(color));
    canvas.drawRect({ x, y, width: w, height: h }, paint);
  }
  if (paper.portrait) drawPortrait(skia, canvas, paper.portrait);
  for (const text of paper.texts.filter(({ text }) => text !== '')) {
    const font = createFont(context, text);
    paint.setColor(skia.Color(text.color ?? INK_COLOR));
    canvas.drawText(text.text, text.x, text.y, paint, font);
    font.dispose();
  }
  paint.dispose();
}

/** Renders `paper` lying on a desk, as JPEG bytes. */
export function renderPaperPhoto(
  context: DrawingContext,
  paper: Paper,
  { corners = DEFAULT_CORNERS, size = scaleSize(paper, DEFAULT_PHOTO_SCALE) }: PhotoOptions = {},
): Uint8Array {
  const surface = context.skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`Cannot allocate a ${size.width} × ${size.height} surface`);
  const canvas = surface.getCanvas();
  canvas.clear(context.skia.Color(DESK_COLOR));
  canvas.concat([...createHomography(scaleQuad(corners, size))]);
  canvas.scale(1 / paper.width, 1 / paper.height);
  drawPaper(context, canvas, paper);
  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes(JPEG_FORMAT, JPEG_QUALITY);
  image.dispose();
  surface.dispose();
  return bytes;
}
