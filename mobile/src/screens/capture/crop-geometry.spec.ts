import fc from "fast-check";
import { dragCrop, mapPreviewCrop, MIN_CROP_FRACTION } from "./crop-geometry";

const CROP = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };
const TOLERANCE = 1e-9;

const ends = fc.constantFrom("start", "end", "both");
const deltas = fc.double({ min: -2, max: 2, noNaN: true });
const draggedCrops = fc
  .array(fc.record({ horizontal: ends, vertical: ends, deltaX: deltas, deltaY: deltas }))
  .map((drags) => drags.reduce(dragCrop, CROP));

test("dragging a corner keeps the opposite corner fixed", () => {
  const drag = { horizontal: "start", vertical: "start", deltaX: -0.125, deltaY: 0.25 } as const;
  expect(dragCrop(CROP, drag)).toEqual({ x: 0.125, y: 0.5, width: 0.625, height: 0.25 });
});

test("a crop stays inside its frame", () => {
  fc.assert(
    fc.property(draggedCrops, ({ x, y, width, height }) => {
      expect(Math.min(x, y, 1 - x - width, 1 - y - height)).toBeGreaterThan(-TOLERANCE);
    }),
    { seed: 1 },
  );
});

test("a crop keeps its minimum size", () => {
  fc.assert(
    fc.property(draggedCrops, ({ width, height }) => {
      expect(Math.min(width, height)).toBeGreaterThan(MIN_CROP_FRACTION - TOLERANCE);
    }),
    { seed: 1 },
  );
});

test("a preview narrower than the photo maps to its center", () => {
  const mappedCrop = mapPreviewCrop(
    CROP,
    { width: 300, height: 800 },
    { width: 3000, height: 4000 },
  );
  expect(mappedCrop).toEqual({ x: 0.375, y: 0.25, width: 0.25, height: 0.5 });
});
