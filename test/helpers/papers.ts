import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { normalizeBox } from '@/core/geometry';
import type { Paper } from '../../dev/samples/paper';
import {
  createFont,
  renderPaperPhoto,
  type DrawingContext,
  type PhotoOptions,
} from '../../dev/samples/renderPaperPhoto';

export * from '../../dev/samples/paper';
export * from '../../dev/samples/samplePapers';

const INTER_CAP_HEIGHT = 0.73;

async function loadDrawingContext() {
  const requireModule = createRequire(__filename);
  await requireModule('@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb').LoadSkiaWeb();
  const skia = requireModule('@shopify/react-native-skia/lib/commonjs/headless').getSkiaExports()
    .Skia;
  const loadTypeface = (weight: string) => {
    const bytes = readFileSync(path.join(__dirname, `../../assets/fonts/Inter-${weight}.ttf`));
    return skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(new Uint8Array(bytes)));
  };
  return { skia, regular: loadTypeface('Regular'), bold: loadTypeface('Bold') };
}

let drawingContext: Promise<DrawingContext> | undefined;
const getDrawingContext = () => (drawingContext ??= loadDrawingContext());

/** A JPEG of `paper` on a desk. Pass `{ corners: FULL_FRAME, size: paper }` for a flat page. */
export async function drawPhoto(paper: Paper, options?: PhotoOptions) {
  return Buffer.from(renderPaperPhoto(await getDrawingContext(), paper, options));
}

/** The normalised box of the first occurrence of `substring` on `paper`. */
export async function getTextBox(paper: Paper, substring: string) {
  const line = paper.texts.find(({ text }) => text.includes(substring));
  if (!line) throw new Error(`No text on the paper contains "${substring}"`);
  const font = createFont(await getDrawingContext(), line);
  const prefix = line.text.slice(0, line.text.indexOf(substring));
  const x = line.x + (prefix ? font.getTextWidth(prefix) : 0);
  const h = line.size * INTER_CAP_HEIGHT;
  return normalizeBox({ x, y: line.y - h, w: font.getTextWidth(substring), h }, paper);
}
