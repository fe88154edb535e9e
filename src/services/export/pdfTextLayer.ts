import {
  beginText,
  endText,
  PDFHexString,
  setCharacterSqueeze,
  setFontAndSize,
  setTextMatrix,
  setTextRenderingMode,
  showText,
  TextRenderingMode,
  type PDFDocument,
  type PDFName,
  type PDFOperator,
} from '@cantoo/pdf-lib';
import type { TextRun } from '@/core/export';
import { waitFor } from '@/core/task';
import { embedGlyphlessFont, formatCode, GLYPH_DESCENT, GLYPH_WIDTH } from './glyphlessFont';

/** Further digits would only add bytes. */
function roundNumber(value: number): number {
  return Math.round(value * 100) / 100;
}

function createRunOperators(
  { text, origin: [x, y], angle, width, height }: TextRun,
  fontName: PDFName,
  codes: Map<string, number>,
): PDFOperator[] {
  const characters = [...text];
  const cosine = roundNumber(Math.cos(angle));
  const sine = roundNumber(Math.sin(angle));
  const descent = height * GLYPH_DESCENT;
  const baselineX = roundNumber(x + descent * sine);
  const baselineY = roundNumber(y + descent * cosine);
  // The trailing space tells readers where the word ends.
  const hexCodes = [...characters, ' '].map((character) => formatCode(codes.get(character) ?? 0));
  return [
    setFontAndSize(fontName, roundNumber(height)),
    setCharacterSqueeze(roundNumber((100 * width) / (characters.length * GLYPH_WIDTH * height))),
    setTextMatrix(cosine, -sine, sine, cosine, baselineX, baselineY),
    showText(PDFHexString.of(hexCodes.join(''))),
  ];
}

/** Writes invisible text on the pages of `pdf`. `pageRuns` has one list for each page. */
export async function addTextLayer(
  pdf: PDFDocument,
  pageRuns: TextRun[][],
  signal?: AbortSignal,
): Promise<void> {
  const characters = new Set(
    pageRuns.flatMap((runs) => runs.map(({ text }) => `${text} `)).join(''),
  );
  if (characters.size === 0) return;
  const codes = new Map([...characters].map((character, index) => [character, index + 1]));
  const fontRef = embedGlyphlessFont(pdf.context, codes);

  for (const [index, page] of pdf.getPages().entries()) {
    const fontName = page.node.newFontDictionary('Text', fontRef);
    page.pushOperators(beginText(), setTextRenderingMode(TextRenderingMode.Invisible));
    for (const run of pageRuns[index]) {
      // The y axis of a PDF points up.
      const origin = [run.origin[0], page.getHeight() - run.origin[1]] as const;
      page.pushOperators(...createRunOperators({ ...run, origin }, fontName, codes));
    }
    page.pushOperators(endText());
    await waitFor(0, signal);
  }
}
