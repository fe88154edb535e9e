import type { Box, Size } from '@/core/geometry';

export interface PaperText {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  size: number;
  bold?: boolean;
  color?: string;
}

/** A fictional paper. All coordinates are in its own pixels. */
export interface Paper extends Size {
  color?: string;
  rectangles?: (Box & { color: string })[];
  portrait?: Box;
  texts: PaperText[];
}

/** An A4 page with a heading and one text per line. A tab starts the right-hand column. */
export function createTextPaper(heading: string, lines: string[] = []): Paper {
  const bodyTexts = lines.flatMap((line, lineIndex) =>
    line.split('\t').map((text, columnIndex) => ({
      text,
      x: 120 + columnIndex * 760,
      y: 300 + lineIndex * 58,
      size: 30,
    })),
  );
  return {
    width: 1240,
    height: 1754,
    rectangles: [{ x: 120, y: 220, w: 1000, h: 4, color: '#1E3A8A' }],
    texts: [{ text: heading, x: 120, y: 190, size: 60, bold: true }, ...bodyTexts],
  };
}
