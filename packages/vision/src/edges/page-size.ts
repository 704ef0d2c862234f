import type { Corners, Size } from "@dogear/contract";
import { getSideLengths } from "./corners";
import { getOutputToPhotoHomography, UNIT_SIZE } from "./homography";

interface Vector3 {
  x: number;
  y: number;
  z: number;
}

/** Focal lengths in photo diagonals: 26 mm, 13 mm and 85 mm in full-frame terms. */
const TYPICAL_FOCAL_LENGTH = 0.6;
const MIN_FOCAL_LENGTH = 0.3;
const MAX_FOCAL_LENGTH = 2;
/** The product of the axes' `z` at which the measured and typical focal lengths weigh the same. */
const PRIOR_DEPTH_PRODUCT = 0.01;

/**
 * Solves "the page's axes are perpendicular" for the focal length. The equation is singular when
 * two sides are parallel in the photo, so it is regularized toward a typical phone camera.
 */
function estimateFocalLength(horizontal: Vector3, vertical: Vector3): number {
  const planarProduct = horizontal.x * vertical.x + horizontal.y * vertical.y;
  const depthProduct = horizontal.z * vertical.z;
  const priorWeight = PRIOR_DEPTH_PRODUCT ** 2;
  const squaredLength =
    (priorWeight * TYPICAL_FOCAL_LENGTH ** 2 - planarProduct * depthProduct) /
    (priorWeight + depthProduct ** 2);
  const isPlausible =
    squaredLength >= MIN_FOCAL_LENGTH ** 2 && squaredLength <= MAX_FOCAL_LENGTH ** 2;
  return isPlausible ? Math.sqrt(squaredLength) : TYPICAL_FOCAL_LENGTH;
}

/** Returns the page's horizontal and vertical sides in camera space, up to a common scale. */
function reconstructPageAxes(corners: Corners, photoSize: Size): Vector3[] {
  const matrix = getOutputToPhotoHomography(corners, UNIT_SIZE);
  const diagonal = Math.hypot(photoSize.width, photoSize.height);
  const [horizontal, vertical] = [0, 1].map((column): Vector3 => {
    const z = matrix[6 + column];
    return {
      x: (matrix[column] - (z * photoSize.width) / 2) / diagonal,
      y: (matrix[3 + column] - (z * photoSize.height) / 2) / diagonal,
      z,
    };
  });
  const focalLength = estimateFocalLength(horizontal, vertical);
  return [horizontal, vertical].map(({ x, y, z }) => ({ x, y, z: z * focalLength }));
}

function getLength({ x, y, z }: Vector3): number {
  return Math.hypot(x, y, z);
}

/** Returns width / height of the physical rectangle that appears at `corners` in the photo. */
export function estimateAspectRatio(corners: Corners, photoSize: Size): number {
  const [horizontal, vertical] = reconstructPageAxes(corners, photoSize);
  return getLength(horizontal) / getLength(vertical);
}

/** Returns the cosine of the physical corner angle: 0 when `corners` can show a rectangle. */
export function estimateSkew(corners: Corners, photoSize: Size): number {
  const [horizontal, vertical] = reconstructPageAxes(corners, photoSize);
  const dotProduct =
    horizontal.x * vertical.x + horizontal.y * vertical.y + horizontal.z * vertical.z;
  return dotProduct / (getLength(horizontal) * getLength(vertical));
}

/** Returns the flattened page's size: true proportions at the resolution of its sharpest side. */
export function getOutputSize(corners: Corners, photoSize: Size, maxLongEdge: number): Size {
  const aspectRatio = estimateAspectRatio(corners, photoSize);
  const [top, right, bottom, left] = getSideLengths(corners);
  const fullHeight = Math.max(left, right, top / aspectRatio, bottom / aspectRatio);
  const height = Math.min(fullHeight, maxLongEdge, maxLongEdge / aspectRatio);
  return {
    width: Math.max(1, Math.round(height * aspectRatio)),
    height: Math.max(1, Math.round(height)),
  };
}
