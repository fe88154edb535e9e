/** Replaces Skia, which jest-expo cannot load. A sheet's bytes are the JSON of what it would show. */
export const skiaSheetRenderer = {
  async renderSheet({ sheet, watermark, shareMark }) {
    const imageUris = sheet.placements.map(({ page }) => page.uri);
    return new Uint8Array(Buffer.from(JSON.stringify({ imageUris, watermark, shareMark })));
  },
  findMissingGlyphs: async () => [],
};
