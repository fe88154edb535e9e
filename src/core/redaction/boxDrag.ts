// These functions run on the UI thread, where they can call only other worklets.
import type { Box, Point, Size } from '../geometry';

/** A drag in progress, in normalised page coordinates. */
export type BoxDrag =
  | { kind: 'move'; start: Point; box: Box }
  | { kind: 'resize'; start: Point; corner: Point; oppositeCorner: Point };

/** In points on the screen. */
const CORNER_HIT_RADIUS = 22;
const MOVE_HIT_MARGIN = 12;
const MIN_BOX_SIDE = 3;

export function startDrawing(start: Point): BoxDrag {
  'worklet';
  return { kind: 'resize', start, corner: start, oppositeCorner: start };
}

/** Returns null when `start` is not on `box`. `displaySize` is the page's size on the screen. */
export function startBoxDrag(box: Box, start: Point, displaySize: Size): BoxDrag | null {
  'worklet';
  const offsetX = (start[0] - box.x - box.w / 2) * displaySize.width;
  const offsetY = (start[1] - box.y - box.h / 2) * displaySize.height;
  const outsideX = Math.abs(offsetX) - (box.w / 2) * displaySize.width;
  const outsideY = Math.abs(offsetY) - (box.h / 2) * displaySize.height;

  // On a small box the corners' hit areas overlap, so its middle is left for moving.
  const cornerDistance = Math.hypot(outsideX, outsideY);
  if (cornerDistance <= Math.min(CORNER_HIT_RADIUS, Math.hypot(offsetX, offsetY))) {
    const [x, oppositeX] = offsetX < 0 ? [box.x, box.x + box.w] : [box.x + box.w, box.x];
    const [y, oppositeY] = offsetY < 0 ? [box.y, box.y + box.h] : [box.y + box.h, box.y];
    return { kind: 'resize', start, corner: [x, y], oppositeCorner: [oppositeX, oppositeY] };
  }
  return Math.max(outsideX, outsideY) <= MOVE_HIT_MARGIN ? { kind: 'move', start, box } : null;
}

/** The box that `drag` yields with the pointer at `point`. It stays on the page. */
export function getDraggedBox(drag: BoxDrag, point: Point): Box {
  'worklet';
  const keepOnPage = (position: number, length = 0) => Math.max(0, Math.min(1 - length, position));
  const deltaX = point[0] - drag.start[0];
  const deltaY = point[1] - drag.start[1];
  if (drag.kind === 'move') {
    const { x, y, w, h } = drag.box;
    return { x: keepOnPage(x + deltaX, w), y: keepOnPage(y + deltaY, h), w, h };
  }
  const x1 = keepOnPage(drag.corner[0] + deltaX);
  const y1 = keepOnPage(drag.corner[1] + deltaY);
  const x2 = keepOnPage(drag.oppositeCorner[0]);
  const y2 = keepOnPage(drag.oppositeCorner[1]);
  return { x: Math.min(x1, x2), y: Math.min(y1, y2), w: Math.abs(x1 - x2), h: Math.abs(y1 - y2) };
}

export function isBoxLargeEnough({ w, h }: Box, displaySize: Size): boolean {
  'worklet';
  return Math.min(w * displaySize.width, h * displaySize.height) >= MIN_BOX_SIDE;
}
