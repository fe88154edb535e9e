import { clampBox, getBoxArea, scaleBox, type Box, type Size } from '../geometry';

function roundOutward({ x, y, w, h }: Box): Box {
  const left = Math.floor(x);
  const top = Math.floor(y);
  return { x: left, y: top, w: Math.ceil(x + w) - left, h: Math.ceil(y + h) - top };
}

/** Converts normalised boxes to whole pixels, so that no pixel is left partly covered. */
export function getPixelBoxes(boxes: readonly Box[], size: Size): Box[] {
  return boxes
    .map(clampBox)
    .filter((box) => getBoxArea(box) > 0)
    .map((box) => roundOutward(scaleBox(box, size)));
}
