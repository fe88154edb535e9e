import { Skia, type SkCanvas, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { composeSheet, encodeAtQuality, type DrawCommand } from '@/core/export';
import { findMissingGlyphs } from '@/core/watermark';
import type { SheetRenderer } from '@/platform/sheetRenderer.types';
import { drawText, loadFonts, measureText, rasterizeCharacter } from './exportText';
import { createCpuSurface } from './pixels';
import { drawScaledImage, encodeJpeg, loadImage, runWithDisposalAsync } from './toolkit';

async function runCommand(
  canvas: SkCanvas,
  fonts: SkTypefaceFontProvider,
  command: DrawCommand,
): Promise<void> {
  if (command.kind === 'text') return drawText(canvas, fonts, command);
  await runWithDisposalAsync(async (track) => {
    if (command.kind === 'image') {
      drawScaledImage(canvas, track(await loadImage(command.uri)), command.box);
    } else {
      const { box, radius, color } = command;
      const paint = track(Skia.Paint());
      paint.setColor(Skia.Color(color));
      const rect = Skia.XYWHRect(box.x, box.y, box.w, box.h);
      canvas.drawRRect(Skia.RRectXY(rect, radius, radius), paint);
    }
  });
}

export const skiaSheetRenderer: SheetRenderer = {
  async renderSheet(request, fontUri) {
    const fonts = await loadFonts(fontUri);
    const { size, commands } = composeSheet(request, (text) => measureText(fonts, text));
    return runWithDisposalAsync(async (track) => {
      const surface = track(createCpuSurface(size));
      const canvas = surface.getCanvas();
      canvas.clear(Skia.Color('white'));
      for (const command of commands) await runCommand(canvas, fonts, command);
      const image = track(surface.makeImageSnapshot());
      return encodeAtQuality(
        request.quality,
        async (quality) => (await encodeJpeg(image, quality)).bytes,
      );
    });
  },

  async findMissingGlyphs(text, fontUri) {
    const fonts = await loadFonts(fontUri);
    return findMissingGlyphs(text, (character) => rasterizeCharacter(fonts, character));
  },
};
