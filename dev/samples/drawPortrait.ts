import type { SkCanvas, Skia } from '@shopify/react-native-skia';
import type { Box } from '@/core/geometry';

const PORTRAIT_SIZE = { width: 100, height: 130 };

function getEllipsePath(x: number, y: number, radiusX: number, radiusY: number): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0`;
}

function getMirroredEllipsesPath(offsetX: number, y: number, radiusX: number, radiusY: number) {
  return [-offsetX, offsetX]
    .map((offset) => getEllipsePath(50 + offset, y, radiusX, radiusY))
    .join('');
}

// In drawing order.
const SHAPES = {
  background: ['#C9D6E4', 'M0 0H100V130H0Z'],
  hair: ['#3B2A20', getEllipsePath(50, 50, 30, 36)],
  neck: ['#C48F6C', 'M39 80H61V112H39Z'],
  shoulders: ['#2F3E5C', 'M4 130Q8 106 38 101Q50 114 62 101Q92 106 96 130Z'],
  ears: ['#CF9A77', getMirroredEllipsesPath(25, 60, 4, 7)],
  face: ['#E0AE8A', getEllipsePath(50, 59, 24, 32)],
  fringe: ['#3B2A20', 'M24 50Q26 20 50 22Q76 20 76 50Q68 36 54 34Q36 36 24 50Z'],
  eyeSockets: ['#D09C79', getMirroredEllipsesPath(10, 54, 7.5, 4.5)],
  eyebrows: ['#3B2A20', getMirroredEllipsesPath(10.5, 48.5, 6.5, 1.2)],
  eyelids: ['#4A3226', getMirroredEllipsesPath(10, 54.4, 5.2, 2.5)],
  eyes: ['#F3EDE8', getMirroredEllipsesPath(10, 55, 4.8, 2.1)],
  pupils: ['#2B1D15', getMirroredEllipsesPath(10, 54.8, 2.2, 2.2)],
  nose: ['#C8916E', 'M49 55L44.5 68Q50 72 55.5 68L51 55Z'],
  nostrils: ['#8A5A42', getMirroredEllipsesPath(2.8, 68.4, 1.4, 0.8)],
  lips: ['#B0625A', 'M41 77Q50 73.5 59 77Q50 83 41 77Z'],
  mouth: ['#6E3532', getEllipsePath(50, 77.4, 8.5, 0.5)],
};

export function drawPortrait(skia: typeof Skia, canvas: SkCanvas, box: Box): void {
  const paint = skia.Paint();
  canvas.save();
  canvas.translate(box.x, box.y);
  canvas.scale(box.w / PORTRAIT_SIZE.width, box.h / PORTRAIT_SIZE.height);
  for (const [color, svgPath] of Object.values(SHAPES)) {
    const path = skia.Path.MakeFromSVGString(svgPath);
    if (!path) throw new Error(`Invalid SVG path: ${svgPath}`);
    paint.setColor(skia.Color(color));
    canvas.drawPath(path, paint);
    path.dispose();
  }
  canvas.restore();
  paint.dispose();
}
