/** Returns the pixels of one character, drawn with the same fonts as the watermark. */
type RasterizeCharacter = (character: string) => Uint8Array | Uint8ClampedArray;

/** An unassigned code point, which is drawn as the placeholder for a missing glyph. */
const UNASSIGNED_CHARACTER = '\u0378';
// The bundled font covers ASCII. Spaces, joiners and variation selectors need no glyph.
const UNCERTAIN_CHARACTER_PATTERN = /[^ -~\s\p{Cf}\ufe00-\ufe0f]/gu;

export const GLYPH_PROBE_SIZE = 32;

/** Returns the characters of `text` that would be drawn as empty squares. */
export function findMissingGlyphs(text: string, rasterizeCharacter: RasterizeCharacter): string[] {
  const placeholderPixels = rasterizeCharacter(UNASSIGNED_CHARACTER);
  return [...new Set(text.match(UNCERTAIN_CHARACTER_PATTERN))].filter((character) =>
    rasterizeCharacter(character).every((value, index) => value === placeholderPixels[index]),
  );
}
