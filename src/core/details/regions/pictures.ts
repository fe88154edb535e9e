import { clampBox, getBoxArea, getIntersectionArea, type Box } from '../../geometry';
import type { Detail, PageRecognition } from '../../model';
import { getVerticalOverlap } from '../layout/frame';

/** As fractions of the detected box. */
interface Margins {
  side: number;
  top: number;
  bottom: number;
}

/** The `core` is covered even over text, and the `full` margins where there is none. */
const MARGINS: Record<'face' | 'barcode', { core: Margins; full: Margins }> = {
  // A face box runs from the brows to the chin; the portrait adds hair, ears and neck.
  face: {
    core: { side: 0.2, top: 0.35, bottom: 0.2 },
    full: { side: 0.45, top: 0.75, bottom: 0.75 },
  },
  // A barcode's box can be a fifth short, and what is left may still decode.
  barcode: {
    core: { side: 0.02, top: 0.02, bottom: 0.02 },
    full: { side: 0.25, top: 0.25, bottom: 0.25 },
  },
};

// Shorter text is often the picture itself, misread.
const MIN_TEXT_LENGTH = 4;

function addMargins({ x, y, w, h }: Box, { side, top, bottom }: Margins): Box {
  return { x: x - side * w, y: y - top * h, w: (1 + 2 * side) * w, h: (1 + top + bottom) * h };
}

/** The largest part of `box` that holds `core` and lies beside `textBox`; all of it if none does. */
function avoidText(box: Box, core: Box, textBox: Box): Box {
  if (getIntersectionArea(box, textBox) === 0) return box;
  const { x, y, w, h } = box;
  const textRight = textBox.x + textBox.w;
  const textBottom = textBox.y + textBox.h;
  const parts: Box[] = [];
  if (textBox.x >= core.x + core.w) parts.push({ x, y, w: textBox.x - x, h });
  if (textBox.y >= core.y + core.h) parts.push({ x, y, w, h: textBox.y - y });
  if (textRight <= core.x) parts.push({ x: textRight, y, w: x + w - textRight, h });
  if (textBottom <= core.y) parts.push({ x, y: textBottom, w, h: y + h - textBottom });
  return parts.sort((a, b) => getBoxArea(b) - getBoxArea(a))[0] ?? box;
}

/** Grows faces into whole portraits and barcodes to their ends, up to the print around them. */
export function findPictures({ faces, barcodes, textBlocks }: PageRecognition): Detail[] {
  const legibleBlocks = textBlocks.filter(({ text }) => text.length >= MIN_TEXT_LENGTH);
  const createDetail = (category: keyof typeof MARGINS, detectedBox: Box): Detail => {
    const core = addMargins(detectedBox, MARGINS[category].core);
    // Text beside the picture comes first: cutting a side for it often spares the top.
    const textBoxes = legibleBlocks
      .map(({ box }) => box)
      .sort((a, b) => getVerticalOverlap(b, core) - getVerticalOverlap(a, core));
    const grownBox = textBoxes.reduce(
      (box, textBox) => avoidText(box, core, textBox),
      addMargins(detectedBox, MARGINS[category].full),
    );
    return { category, box: clampBox(grownBox), matchedText: null };
  };
  return [
    ...faces.map((box) => createDetail('face', box)),
    ...barcodes.map((box) => createDetail('barcode', box)),
  ];
}
