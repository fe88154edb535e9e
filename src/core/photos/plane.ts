import type { Size } from '../geometry';

/** One byte for each pixel, row-major. A mask is a plane of 0 and 1. */
export interface Plane extends Size {
  values: Uint8Array;
}

export function createPlane({ width, height }: Size): Plane {
  return { width, height, values: new Uint8Array(width * height) };
}

/** Takes the maximum along each row and transposes, so that two calls cover both axes. */
function dilateRows({ width, height, values }: Plane, radius: number): Plane {
  const output = createPlane({ width: height, height: width });
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let maximum = 0;
      for (let i = Math.max(0, x - radius); i <= Math.min(width - 1, x + radius); i++) {
        maximum = Math.max(maximum, values[y * width + i]);
      }
      output.values[x * height + y] = maximum;
    }
  }
  return output;
}

function dilatePlane(plane: Plane, radius: number): Plane {
  return dilateRows(dilateRows(plane, radius), radius);
}

function invertPlane(plane: Plane): Plane {
  return { ...plane, values: plane.values.map((value) => 255 - value) };
}

/** Removes dark features narrower than the window, and leaves the edges of wider ones in place. */
export function closePlane(plane: Plane, radius: number): Plane {
  return invertPlane(dilatePlane(invertPlane(dilatePlane(plane, radius)), radius));
}
