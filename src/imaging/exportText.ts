import {
  ClipOp,
  PaintStyle,
  Skia,
  StrokeJoin,
  TextAlign,
  TextDirection,
  type SkCanvas,
  type SkParagraph,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import type { TextCommand } from '@/core/export';
import { GLYPH_PROBE_SIZE } from '@/core/watermark';
import { readLocalUri } from '@/platform/readLocalUri';
import { readPixels, renderImage, runWithDisposal } from './toolkit';

type Fonts = SkTypefaceFontProvider;
type TextStyle = Pick<TextCommand, 'direction' | 'fontSize' | 'color' | 'strokeWidth'>;

const FONT_FAMILY = 'Export';
/** Wider than any line, because the text is already wrapped. */
const PARAGRAPH_WIDTH = 100_000;
const PROBE_STYLE: TextStyle = { direction: 'ltr', fontSize: GLYPH_PROBE_SIZE, color: 'black' };

let loadedFonts: Fonts | undefined;

/** The result is kept for the lifetime of the app. */
export async function loadFonts(fontUri: string): Promise<Fonts> {
  if (loadedFonts) return loadedFonts;
  const data = Skia.Data.fromBytes(await readLocalUri(fontUri));
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
  if (!typeface) throw new Error(`Decoding failed for the font at ${fontUri}`);
  loadedFonts = Skia.TypefaceFontProvider.Make();
  loadedFonts.registerFont(typeface, FONT_FAMILY);
  return loadedFonts;
}

/** A paragraph, unlike `canvas.drawText`, shapes complex scripts and falls back to system fonts. */
function createParagraph(fonts: Fonts, text: string, style: TextStyle): SkParagraph {
  return runWithDisposal((track) => {
    const paint = track(Skia.Paint());
    paint.setColor(Skia.Color(style.color));
    if (style.strokeWidth) {
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(style.strokeWidth);
      paint.setStrokeJoin(StrokeJoin.Round);
    }
    const textDirection = style.direction === 'rtl' ? TextDirection.RTL : TextDirection.LTR;
    // The builder is not tracked, because it has no dispose method on phones.
    const paragraph = Skia.ParagraphBuilder.Make(
      { textAlign: TextAlign.Left, textDirection },
      fonts,
    )
      .pushStyle({ fontFamilies: [FONT_FAMILY], fontSize: style.fontSize }, paint)
      .addText(text)
      .build();
    paragraph.layout(PARAGRAPH_WIDTH);
    return paragraph;
  });
}

/** Returns the width of `text` in em. */
export function measureText(fonts: Fonts, text: string): number {
  return runWithDisposal(
    (track) =>
      track(createParagraph(fonts, text, PROBE_STYLE)).getLongestLine() / PROBE_STYLE.fontSize,
  );
}

export function rasterizeCharacter(fonts: Fonts, character: string): Uint8Array {
  return runWithDisposal((track) => {
    const paragraph = track(createParagraph(fonts, character, PROBE_STYLE));
    const size = { width: GLYPH_PROBE_SIZE, height: 2 * GLYPH_PROBE_SIZE };
    return readPixels(track(renderImage(size, (canvas) => paragraph.paint(canvas, 0, 0)))).data;
  });
}

export function drawText(canvas: SkCanvas, fonts: Fonts, command: TextCommand): void {
  const { text, clip, angle, centers } = command;
  runWithDisposal((track) => {
    const paragraph = track(createParagraph(fonts, text, command));
    for (const [x, y] of centers) {
      canvas.save();
      canvas.clipRect(Skia.XYWHRect(clip.x, clip.y, clip.w, clip.h), ClipOp.Intersect, false);
      canvas.translate(x, y);
      canvas.rotate((angle * 180) / Math.PI, 0, 0);
      paragraph.paint(canvas, -paragraph.getLongestLine() / 2, -paragraph.getHeight() / 2);
      canvas.restore();
    }
  });
}
