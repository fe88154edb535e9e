import type { RgbaImage } from '../edges';
import type { Size } from '../geometry';

/** One byte for each pixel, row-major. */
export interface Plane extends Size {
  values: Uint8Array;
}

export function createPlane({ width, height }: Size): Plane {
  return { width, height, values: new Uint8Array(width * height) };
}

export function mapPlane(plane: Plane, transform: (value: number, index: number) => number): Plane {
  // A plain loop is several times faster than Uint8Array's own `map`.
  const values = plane.values.slice();
  for (let index = 0; index < values.length; index++)
    values[index] = transform(values[index], index);
  return { ...plane, values };
}

export function createBorderMask({ width, height }: Size, thickness: number): Uint8Array {
  const mask = new Uint8Array(width * height).fill(1);
  for (let y = thickness; y < height - thickness; y++) {
    mask.fill(0, y * width + thickness, (y + 1) * width - thickness);
  }
  return mask;
}

export function getLuma(red: number, green: number, blue: number): number {
  return (77 * red + 150 * green + 29 * blue) >> 8;
}

export function createLumaPlane(image: RgbaImage): Plane {
  const { data } = image;
  const plane = createPlane(image);
  for (let offset = 0; offset < data.length; offset += 4) {
    plane.values[offset / 4] = getLuma(data[offset], data[offset + 1], data[offset + 2]);
  }
  return plane;
}

export function mergeToLuma([red, green, blue]: Plane[]): Plane {
  return mapPlane(red, (value, index) => getLuma(value, green.values[index], blue.values[index]));
}

export function mergeToImage(channels: Plane[]): RgbaImage {
  const { width, height } = channels[0];
  const data = new Uint8Array(4 * width * height).fill(255);
  channels.forEach(({ values }, channel) => {
    for (let index = 0; index < values.length; index++) data[4 * index + channel] = values[index];
  });
  return { width, height, data };
}

/** Returns the level below which `fraction` of the values lie, counting those where `mask` is set. */
export function getPercentile({ values }: Plane, fraction: number, mask?: Uint8Array): number {
  const histogram = new Uint32Array(256);
  let count = 0;
  for (let index = 0; index < values.length; index++) {
    if (mask && !mask[index]) continue;
    histogram[values[index]]++;
    count++;
  }
  let level = 0;
  let cumulativeCount = histogram[0];
  while (cumulativeCount < fraction * count) cumulativeCount += histogram[++level];
  return level;
}

type Combine = (previous: number, current: number, next: number) => number;

/** Applies a separable 3 × 3 filter, repeating the border values. */
function filterOnce({ width, height, values }: Plane, combine: Combine): Plane {
  const rows = new Uint8Array(values.length);
  for (let index = 0; index < values.length; index++) {
    const x = index % width;
    rows[index] = combine(
      values[x > 0 ? index - 1 : index],
      values[index],
      values[x < width - 1 ? index + 1 : index],
    );
  }
  const output = new Uint8Array(values.length);
  for (let index = 0; index < values.length; index++) {
    const above = index >= width ? index - width : index;
    const below = index + width < values.length ? index + width : index;
    output[index] = combine(rows[above], rows[index], rows[below]);
  }
  return { width, height, values: output };
}

function filterPlane(plane: Plane, radius: number, combine: Combine): Plane {
  return radius === 0 ? plane : filterPlane(filterOnce(plane, combine), radius - 1, combine);
}

export function dilatePlane(plane: Plane, radius: number): Plane {
  return filterPlane(plane, radius, Math.max);
}

export function erodePlane(plane: Plane, radius: number): Plane {
  return filterPlane(plane, radius, Math.min);
}

/** Removes dark features narrower than the window, and leaves the edges of wider ones in place. */
export function closePlane(plane: Plane, radius: number): Plane {
  return erodePlane(dilatePlane(plane, radius), radius);
}

export function blurPlane(plane: Plane, radius: number): Plane {
  return filterPlane(
    plane,
    radius,
    (previous, current, next) => (previous + current + next + 1) / 3,
  );
}
