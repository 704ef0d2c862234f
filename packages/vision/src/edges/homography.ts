import type { Corners, Point, Size } from "@dogear/contract";
import { areCornersConvex } from "./corners";

/** A row-major 3×3 projective matrix, in the element order of `Skia.Matrix`. */
export type Homography = [number, number, number, number, number, number, number, number, number];

export const UNIT_SIZE: Size = { width: 1, height: 1 };

/** Returns the homography that maps the rectangle of `outputSize` onto `corners`. */
export function getOutputToPhotoHomography(corners: Corners, outputSize: Size): Homography {
  if (!areCornersConvex(corners))
    throw new RangeError(`corners must be convex and clockwise, got [${corners.join(", ")}].`);

  const [x0, y0, x1, y1, x2, y2, x3, y3] = corners;
  const skewX = x0 - x1 + x2 - x3;
  const skewY = y0 - y1 + y2 - y3;
  const determinant = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
  const perspectiveX = (skewX * (y3 - y2) - skewY * (x3 - x2)) / determinant;
  const perspectiveY = (skewY * (x1 - x2) - skewX * (y1 - y2)) / determinant;
  const { width, height } = outputSize;
  // prettier-ignore
  return [
    (x1 - x0 + perspectiveX * x1) / width, (x3 - x0 + perspectiveY * x3) / height, x0,
    (y1 - y0 + perspectiveX * y1) / width, (y3 - y0 + perspectiveY * y3) / height, y0,
    perspectiveX / width, perspectiveY / height, 1,
  ];
}

/** Returns the homography that maps `corners` onto the rectangle of `outputSize`. */
export function getPhotoToOutputHomography(corners: Corners, outputSize: Size): Homography {
  return invertHomography(getOutputToPhotoHomography(corners, outputSize));
}

export function applyHomography(matrix: Homography, { x, y }: Point): Point {
  const divisor = matrix[6] * x + matrix[7] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / divisor,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / divisor,
  };
}

/** Returns the exact inverse, whose divisor is positive over the page. Skia clips negative ones. */
function invertHomography([a, b, c, d, e, f, g, h, i]: Homography): Homography {
  const scale = 1 / (a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g));
  // prettier-ignore
  return [
    scale * (e * i - f * h), scale * (c * h - b * i), scale * (b * f - c * e),
    scale * (f * g - d * i), scale * (a * i - c * g), scale * (c * d - a * f),
    scale * (d * h - e * g), scale * (b * g - a * h), scale * (a * e - b * d),
  ];
}
