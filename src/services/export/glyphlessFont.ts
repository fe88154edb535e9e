import { PDFString, type PDFContext, type PDFRef } from '@cantoo/pdf-lib';
import { toByteArray } from 'base64-js';

/** The metrics of every glyph, in em. */
export const GLYPH_WIDTH = 0.5;
export const GLYPH_DESCENT = 0.2;

const FONT_NAME = 'Glyphless';
const UNITS_PER_EM = 1000;
/** A TrueType font of two empty glyphs with the metrics above, built with fontTools. */
const FONT_FILE_BASE64 =
  'AAEAAAAJAIAAAwAQY21hcAAMAHMAAAEgAAAANGdseWYAAAAAAAABXAAAAAFoZWFkLeO+QgAAAJwAAAA2aGhlYQMiAS4AAADUAAAAJGhtdHgB9AAAAAABGAAAAAZsb2NhAAAAAAAAAVQAAAAGbWF4cAADAAIAAAD4AAAAIG5hbWUB1AYfAAABYAAAACRwb3N0AAMAAAAAAYQAAAAgAAEAAAABAACLLUUyXw889QADA+gAAAAA52a+sQAAAADnZr6xAAAAAAAAAAAAAAADAAIAAAAAAAAAAQAAAyD/OAAAAfQAAAAAAAAAAQAAAAAAAAAAAAAAAAAAAAEAAQAAAAIAAAAAAAAAAAACAAAAAAAAAAAAAAAAAAAAAAH0AAAAAAAAAAAAAgAAAAMAAAAUAAMAAQAAABQABAAgAAAABAAEAAEAAAAg//8AAAAg////4QABAAAAAAAAAAAAAAAAAAAAAAAAAAEAEgADAAEECQAGABIAAABHAGwAeQBwAGgAbABlAHMAcwADAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA';
const BLANK_GLYPH_ID = 1;
/** A CMap allows no more entries in one block. */
const CMAP_BLOCK_SIZE = 100;

export function formatCode(code: number): string {
  return code.toString(16).padStart(4, '0');
}

function formatUtf16(character: string): string {
  return character
    .split('')
    .map((codeUnit) => formatCode(codeUnit.charCodeAt(0)))
    .join('');
}

function buildUnicodeMap(codes: Map<string, number>): string {
  const entries = [...codes].map(
    ([character, code]) => `<${formatCode(code)}> <${formatUtf16(character)}>`,
  );
  const blocks: string[] = [];
  for (let start = 0; start < entries.length; start += CMAP_BLOCK_SIZE) {
    const block = entries.slice(start, start + CMAP_BLOCK_SIZE);
    blocks.push(`${block.length} beginbfchar`, ...block, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...blocks,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

function buildGlyphMap(maxCode: number): Uint8Array {
  const glyphIds = new DataView(new ArrayBuffer(2 * (maxCode + 1)));
  for (let code = 1; code <= maxCode; code++) glyphIds.setUint16(2 * code, BLANK_GLYPH_ID);
  return new Uint8Array(glyphIds.buffer);
}

/**
 * Embeds a font that draws nothing, but that readers can map back to text of any script. `codes`
 * numbers the characters from 1.
 */
export function embedGlyphlessFont(context: PDFContext, codes: Map<string, number>): PDFRef {
  const width = GLYPH_WIDTH * UNITS_PER_EM;
  const descent = -GLYPH_DESCENT * UNITS_PER_EM;
  const ascent = UNITS_PER_EM + descent;
  const fontFile = toByteArray(FONT_FILE_BASE64);
  const descriptor = context.obj({
    Type: 'FontDescriptor',
    FontName: FONT_NAME,
    // Fixed pitch and symbolic.
    Flags: 0b101,
    FontBBox: [0, descent, width, ascent],
    ItalicAngle: 0,
    Ascent: ascent,
    Descent: descent,
    CapHeight: ascent,
    StemV: 0,
    FontFile2: context.register(context.flateStream(fontFile, { Length1: fontFile.length })),
  });
  const descendantFont = context.obj({
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: FONT_NAME,
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('Identity'),
      Supplement: 0,
    },
    FontDescriptor: context.register(descriptor),
    DW: width,
    CIDToGIDMap: context.register(context.flateStream(buildGlyphMap(codes.size))),
  });
  return context.register(
    context.obj({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: FONT_NAME,
      Encoding: 'Identity-H',
      DescendantFonts: [context.register(descendantFont)],
      ToUnicode: context.register(context.flateStream(buildUnicodeMap(codes))),
    }),
  );
}
