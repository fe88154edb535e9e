import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { estimatePageSize } from '.';
import { FULL_FRAME, mapQuad, rotateCorners } from '../geometry';

const PHOTO_SIZE = { width: 3000, height: 4000 };

/** Projects a rectangle through a pinhole camera. Angles are in degrees, the focal length in pixels. */
function projectPaper(aspectRatio, { pitch = 0, yaw = 0, focalLength = 3200 } = {}) {
  const [pitchRadians, yawRadians] = [pitch, yaw].map((degrees) => (degrees * Math.PI) / 180);
  const distance = (focalLength / 2800) * Math.max(1, aspectRatio);
  return mapQuad(FULL_FRAME, ([u, v]) => {
    const paperX = (u - 0.5) * aspectRatio;
    const y = (v - 0.5) * Math.cos(pitchRadians);
    const pitchedZ = (0.5 - v) * Math.sin(pitchRadians);
    const x = paperX * Math.cos(yawRadians) - pitchedZ * Math.sin(yawRadians);
    const z = distance + paperX * Math.sin(yawRadians) + pitchedZ * Math.cos(yawRadians);
    return [
      0.5 + (focalLength * x) / z / PHOTO_SIZE.width,
      0.5 + (focalLength * y) / z / PHOTO_SIZE.height,
    ];
  });
}

function estimateRatio(corners, mode) {
  const { width, height } = estimatePageSize(corners, PHOTO_SIZE, mode);
  return width / height;
}

describe('aspect ratio', () => {
  it.each([
    ['a frontal view', {}],
    ['a view tilted about one axis', { pitch: 35 }],
    ['a view tilted about both axes', { pitch: 35, yaw: 20 }],
    ['a telephoto view', { pitch: 35, yaw: 25, focalLength: 6000 }],
  ])('is recovered within 3 percent from %s', (_, view) => {
    expect(Math.abs(estimateRatio(projectPaper(0.5, view), 'receipt') / 0.5 - 1)).toBeLessThan(
      0.03,
    );
  });

  it('is stable under corner errors in a near-frontal view', () => {
    const corners = projectPaper(0.5, { pitch: 2, yaw: 1 });
    const error = fc.double({ min: -0.002, max: 0.002, noNaN: true });
    fc.assert(
      fc.property(fc.array(fc.tuple(error, error), { minLength: 4, maxLength: 4 }), (errors) => {
        const noisyCorners = mapQuad(corners, ([x, y], index) => [
          x + errors[index][0],
          y + errors[index][1],
        ]);
        return Math.abs(estimateRatio(noisyCorners, 'receipt') - 0.5) < 0.01;
      }),
      { seed: 1 },
    );
  });

  it.each([
    ['A4', 'document', 210 / 297],
    ['landscape A4', 'document', 297 / 210],
    ['Letter', 'document', 8.5 / 11],
    ['ID-1', 'id', 85.6 / 53.98],
  ])('snaps to %s when it is 2 percent off', (_, mode, ratio) => {
    expect(estimateRatio(projectPaper(ratio * 1.02, { pitch: 25, yaw: 10 }), mode)).toBeCloseTo(
      ratio,
      2,
    );
  });

  it('does not snap a square page', () => {
    expect(estimateRatio(projectPaper(1), 'document')).toBeCloseTo(1, 2);
  });

  it('does not snap a receipt', () => {
    expect(estimateRatio(projectPaper(0.72), 'receipt')).toBeCloseTo(0.72, 2);
  });
});

describe('pixel size', () => {
  const imageSize = { width: 1000, height: 1440 };

  it('is unchanged for a full frame', () => {
    expect(estimatePageSize(FULL_FRAME, imageSize, 'document')).toEqual(imageSize);
  });

  it('is transposed for a rotated full frame', () => {
    expect(estimatePageSize(rotateCorners(FULL_FRAME, 1), imageSize, 'document')).toEqual({
      width: 1440,
      height: 1000,
    });
  });

  it('is limited to 4 megapixels', () => {
    const { width, height } = estimatePageSize(FULL_FRAME, PHOTO_SIZE, 'document');
    expect((width * height) / 1e6).toBeCloseTo(4, 1);
  });

  it('keeps every pixel of a 1:10 receipt', () => {
    expect(estimatePageSize(projectPaper(0.1), PHOTO_SIZE, 'receipt')).toEqual({
      width: 280,
      height: 2800,
    });
  });

  it('is one pixel for coincident corners', () => {
    const corners = mapQuad(FULL_FRAME, () => [0.5, 0.5]);
    expect(estimatePageSize(corners, PHOTO_SIZE, 'document')).toEqual({ width: 1, height: 1 });
  });
});
