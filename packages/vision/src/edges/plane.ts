import type { Size } from "@dogear/contract";

/** One row-major image channel. Integers, because an interpreter is slower on floats. */
export interface Plane extends Size {
  values: Int16Array;
}

export function createPlane({ width, height }: Size): Plane {
  return { width, height, values: new Int16Array(width * height) };
}

/** Returns the index of the pixel that contains (`x`, `y`), clamped to the image. */
export function getPixelIndex({ width, height }: Size, x: number, y: number): number {
  const column = x < 0 ? 0 : x >= width ? width - 1 : x | 0;
  const row = y < 0 ? 0 : y >= height ? height - 1 : y | 0;
  return row * width + column;
}

/** Writes the 3-pixel running maximum of one row (`stride` 1) or column (`stride` = width). */
function dilateLine(values: Int16Array, firstIndex: number, lastIndex: number, stride: number) {
  let previous = values[firstIndex];
  let current = previous;
  for (let index = firstIndex; index < lastIndex; index += stride) {
    const next = values[index + stride];
    const maximum = previous > current ? previous : current;
    values[index] = maximum > next ? maximum : next;
    previous = current;
    current = next;
  }
  values[lastIndex] = previous > current ? previous : current;
}

function dilateInPlace({ width, height, values }: Plane, radius: number): void {
  for (let pass = 0; pass < radius; pass++) {
    for (let y = 0; y < height; y++) dilateLine(values, y * width, (y + 1) * width - 1, 1);
    for (let x = 0; x < width; x++) dilateLine(values, x, (height - 1) * width + x, width);
  }
}

function negateInPlace({ values }: Plane): void {
  for (let index = values.length - 1; index >= 0; index--) values[index] = -values[index];
}

/** Morphological closing: removes dark features up to `2 * radius` pixels wide, and keeps steps. */
export function closePlane(source: Plane, radius: number): Plane {
  const plane = { width: source.width, height: source.height, values: source.values.slice() };
  dilateInPlace(plane, radius);
  // Erosion is the dilation of the negated plane.
  negateInPlace(plane);
  dilateInPlace(plane, radius);
  negateInPlace(plane);
  return plane;
}

/** Halves the resolution with a 4×4 box filter, which blurs a spiral binding into a band. */
export function downsamplePlane({ width, height, values }: Plane): Plane {
  const target = createPlane({ width: width >> 1, height: height >> 1 });
  const columnSums = new Int32Array(width + 2);
  for (let y = 0; y < target.height; y++) {
    const second = 2 * y * width;
    const third = second + width;
    const first = Math.max(second - width, 0);
    const fourth = Math.min(third + width, (height - 1) * width);
    for (let x = 0; x < width; x++)
      columnSums[x + 1] =
        values[first + x] + values[second + x] + values[third + x] + values[fourth + x];
    columnSums[0] = columnSums[1];
    columnSums[width + 1] = columnSums[width];
    for (let x = 0, index = y * target.width; x < width - 1; x += 2, index++)
      target.values[index] =
        (columnSums[x] + columnSums[x + 1] + columnSums[x + 2] + columnSums[x + 3]) >> 4;
  }
  return target;
}
