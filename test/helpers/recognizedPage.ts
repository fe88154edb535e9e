import { createTextBlock } from '../standIns/recognition';

const PAGE_SIZE = 2000;
const FONT_SIZE = 24;
const COLUMN_WIDTH = 900;

/**
 * A recognised page with one row for each line. A tab starts the next column, a leading "# " doubles
 * the font size, and an empty line leaves a gap.
 */
export function createRecognizedPage(lines) {
  let y = 0;
  const textBlocks = lines.flatMap((line) => {
    const fontSize = line.startsWith('# ') || line === '' ? 2 * FONT_SIZE : FONT_SIZE;
    const blocks = line
      .replace(/^# /, '')
      .split('\t')
      .map((text, columnIndex) =>
        createTextBlock(text, {
          x: (columnIndex * COLUMN_WIDTH) / PAGE_SIZE,
          y: y / PAGE_SIZE,
          w: (text.length * fontSize) / 2 / PAGE_SIZE,
          h: fontSize / PAGE_SIZE,
        }),
      );
    y += 1.4 * fontSize;
    return blocks.filter((block) => block.text !== '');
  });
  return { width: PAGE_SIZE, height: PAGE_SIZE, textBlocks, faces: [], barcodes: [] };
}
