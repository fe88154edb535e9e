import { expose, transfer } from 'comlink';
import { composeSheet, encodeAtQuality, type DrawCommand, type TextCommand } from '@/core/export';
import { findMissingGlyphs, GLYPH_PROBE_SIZE } from '@/core/watermark';
import { createContext, decodeImage } from '@/platform/workers/canvas';
import type { SheetRenderer } from '../sheetRenderer.types';
import { removeJpegMetadata } from './removeJpegMetadata';

type Context = OffscreenCanvasRenderingContext2D;

/** The worker's counterpart of `document.fonts`. */
declare const fonts: FontFaceSet;

const FONT_FAMILY = 'Export';

const probeContext = createContext({ width: GLYPH_PROBE_SIZE, height: GLYPH_PROBE_SIZE });

function getFont(fontSize: number): string {
  return `600 ${fontSize}px ${FONT_FAMILY}, sans-serif`;
}

async function loadFont(fontUri: string): Promise<void> {
  if (fonts.size > 0) return;
  fonts.add(await new FontFace(FONT_FAMILY, `url("${fontUri}")`, { weight: '600' }).load());
  probeContext.font = getFont(GLYPH_PROBE_SIZE);
  probeContext.textBaseline = 'top';
  probeContext.textRendering = 'geometricPrecision';
}

function measureText(text: string): number {
  return probeContext.measureText(text).width / GLYPH_PROBE_SIZE;
}

function rasterizeCharacter(character: string): Uint8ClampedArray {
  probeContext.clearRect(0, 0, GLYPH_PROBE_SIZE, GLYPH_PROBE_SIZE);
  probeContext.fillText(character, 0, 0);
  return probeContext.getImageData(0, 0, GLYPH_PROBE_SIZE, GLYPH_PROBE_SIZE).data;
}

function drawText(context: Context, { text, clip, strokeWidth, ...command }: TextCommand): void {
  context.save();
  context.beginPath();
  context.rect(clip.x, clip.y, clip.w, clip.h);
  context.clip();
  context.font = getFont(command.fontSize);
  context.direction = command.direction;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.textRendering = 'geometricPrecision';
  context.lineJoin = 'round';
  context.lineWidth = strokeWidth ?? 0;
  context.fillStyle = command.color;
  context.strokeStyle = command.color;
  for (const [x, y] of command.centers) {
    context.resetTransform();
    context.translate(x, y);
    context.rotate(command.angle);
    if (strokeWidth) context.strokeText(text, 0, 0);
    else context.fillText(text, 0, 0);
  }
  context.restore();
}

async function runCommand(context: Context, command: DrawCommand): Promise<void> {
  if (command.kind === 'text') return drawText(context, command);
  const { x, y, w, h } = command.box;
  if (command.kind === 'image') {
    const bitmap = await decodeImage(command.uri);
    context.drawImage(bitmap, x, y, w, h);
    bitmap.close();
  } else {
    context.fillStyle = command.color;
    context.beginPath();
    context.roundRect(x, y, w, h, command.radius);
    context.fill();
  }
}

async function encodeJpeg({ canvas }: Context, quality: number): Promise<Uint8Array<ArrayBuffer>> {
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
  const strippedJpeg = await removeJpegMetadata(jpeg);
  return new Uint8Array(await strippedJpeg.arrayBuffer());
}

expose({
  async renderSheet(request, fontUri) {
    await loadFont(fontUri);
    const { size, commands } = composeSheet(request, measureText);
    const context = createContext(size);
    for (const command of commands) await runCommand(context, command);
    const bytes = await encodeAtQuality(request.quality, (quality) => encodeJpeg(context, quality));
    // Frees the pixels without waiting for garbage collection.
    context.canvas.width = 0;
    return transfer(bytes, [bytes.buffer]);
  },

  async findMissingGlyphs(text, fontUri) {
    await loadFont(fontUri);
    return findMissingGlyphs(text, rasterizeCharacter);
  },
} satisfies SheetRenderer);
