import type { QuarterTurns, Size } from './types';

/** The largest size with the aspect ratio of `size` that fits inside `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/** Scales to whole pixels, at least 1 on each side. */
export function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Scales down, never up, so that neither side exceeds `maxSide`. */
export function limitSize(size: Size, maxSide: number): Size {
  return scaleSize(size, Math.min(1, maxSide / Math.max(size.width, size.height)));
}

export function rotateSize({ width, height }: Size, quarterTurns: QuarterTurns): Size {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}
