import { clamp } from 'react-native-reanimated';
import { fitSize, type Box, type Point, type Size } from '@/core/geometry';
import type { PageTap } from '@/core/redaction';

/** The scale of the page, and the offset of its centre from the viewport's centre in points. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export interface ViewerLayout {
  viewport: Size;
  /** The page's size at scale 1. */
  fittedSize: Size;
  maxScale: number;
}

export const PAGE_MARGIN = 12;
export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
/** Relative to the viewport's width, so that a long, narrow receipt can be zoomed further. */
const MAX_PAGE_WIDTH = 5;

export function createViewerLayout(pageSize: Size, viewport: Size): ViewerLayout {
  const fittedSize = fitSize(pageSize, {
    width: Math.max(1, viewport.width - 2 * PAGE_MARGIN),
    height: Math.max(1, viewport.height - 2 * PAGE_MARGIN),
  });
  return { viewport, fittedSize, maxScale: (MAX_PAGE_WIDTH * viewport.width) / fittedSize.width };
}

/** The page's rectangle in the viewport. */
export function getPageFrame({ scale, x, y }: Zoom, { viewport, fittedSize }: ViewerLayout): Box {
  'worklet';
  const w = fittedSize.width * scale;
  const h = fittedSize.height * scale;
  return { x: (viewport.width - w) / 2 + x, y: (viewport.height - h) / 2 + y, w, h };
}

export function locateOnPage([x, y]: Point, zoom: Zoom, layout: ViewerLayout): PageTap {
  'worklet';
  const frame = getPageFrame(zoom, layout);
  return {
    point: [(x - frame.x) / frame.w, (y - frame.y) / frame.h],
    displaySize: { width: frame.w, height: frame.h },
  };
}

/** Moves the page, but never so far that its margin leaves the edge of the viewport. */
export function panPage(zoom: Zoom, [deltaX, deltaY]: Point, layout: ViewerLayout): Zoom {
  'worklet';
  const { w, h } = getPageFrame(zoom, layout);
  const maxX = Math.max(0, (w - layout.viewport.width) / 2 + PAGE_MARGIN);
  const maxY = Math.max(0, (h - layout.viewport.height) / 2 + PAGE_MARGIN);
  return {
    scale: zoom.scale,
    x: clamp(zoom.x + deltaX, -maxX, maxX),
    y: clamp(zoom.y + deltaY, -maxY, maxY),
  };
}

/** Scales the page by `factor` around `focus`, a point in the viewport. */
export function scalePage(zoom: Zoom, factor: number, focus: Point, layout: ViewerLayout): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, layout.maxScale);
  const growth = scale / zoom.scale - 1;
  const deltaX = (layout.viewport.width / 2 + zoom.x - focus[0]) * growth;
  const deltaY = (layout.viewport.height / 2 + zoom.y - focus[1]) * growth;
  return panPage({ ...zoom, scale }, [deltaX, deltaY], layout);
}
