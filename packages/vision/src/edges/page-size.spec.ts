import fc from "fast-check";
import { toCorners, toPoints } from "./corners";
import { estimateAspectRatio, getOutputSize } from "./page-size";

const PHOTO_SIZE = { width: 1500, height: 2000 };
const A4_RATIO = 210 / 297;
const A4_CORNERS_MM = [-105, -148.5, 105, -148.5, 105, 148.5, -105, 148.5];

/** Projects an A4 sheet through a pinhole camera. Angles are in radians, `focalLength` in pixels. */
function projectSheet({ pitch = 0, yaw = 0, focalLength = 1600 }) {
  const points = toPoints(A4_CORNERS_MM).map(({ x, y }) => {
    const pitchedZ = y * Math.sin(pitch);
    const depth = focalLength / 4 + pitchedZ * Math.cos(yaw) - x * Math.sin(yaw);
    return {
      x: 750 + (focalLength * (x * Math.cos(yaw) + pitchedZ * Math.sin(yaw))) / depth,
      y: 1000 + (focalLength * y * Math.cos(pitch)) / depth,
    };
  });
  return toCorners(points);
}

function getRelativeError(corners) {
  return Math.abs(estimateAspectRatio(corners, PHOTO_SIZE) / A4_RATIO - 1);
}

describe("estimateAspectRatio", () => {
  it("is exact for a page that faces the camera", () => {
    expect(getRelativeError(projectSheet({}))).toBeCloseTo(0, 9);
  });

  it("is within 2% through a zoom lens when the page is tilted on both axes", () => {
    expect(
      getRelativeError(projectSheet({ pitch: 0.6, yaw: 0.4, focalLength: 3000 })),
    ).toBeLessThan(0.02);
  });

  it("is within 3% when two sides are parallel in the photo", () => {
    expect(getRelativeError(projectSheet({ pitch: 0.6 }))).toBeLessThan(0.03);
  });

  it("is within 5% for imprecise corners of nearly parallel sides", () => {
    const pose = fc.record({
      pitch: fc.integer({ min: -50, max: 50 }).map((value) => value / 100),
      yaw: fc.integer({ min: -50, max: 50 }).map((value) => value / 1000),
    });
    const offsets = fc.array(fc.integer({ min: -5, max: 5 }), { minLength: 8, maxLength: 8 });
    const property = fc.property(pose, offsets, (angles, errors) => {
      const corners = projectSheet(angles).map((value, index) => value + errors[index]);
      expect(getRelativeError(corners)).toBeLessThan(0.05);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe("getOutputSize", () => {
  const corners = [100, 100, 800, 100, 800, 1100, 100, 1100];

  it("keeps the page's resolution below maxLongEdge", () => {
    expect(getOutputSize(corners, PHOTO_SIZE, 2000)).toEqual({ width: 700, height: 1000 });
  });

  it("shrinks to maxLongEdge in proportion", () => {
    expect(getOutputSize(corners, PHOTO_SIZE, 500)).toEqual({ width: 350, height: 500 });
  });
});
