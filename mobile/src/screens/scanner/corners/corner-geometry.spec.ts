import { createViewport, FRAME_MARGIN, moveCorner, projectCorners } from "./corner-geometry";

const PHOTO = { width: 1500, height: 2000 };
const FRAME = { width: 320, height: 480 };
const CORNERS = [-300, 100, 1400, 100, 1400, 1900, 100, 1900];
const viewport = createViewport(PHOTO, CORNERS, FRAME);

test("a corner outside the photo is inside the frame", () => {
  expect(projectCorners(CORNERS, viewport)[0].x).toBeCloseTo(FRAME_MARGIN);
});

test("a dragged corner stops at the frame's margin", () => {
  const corners = moveCorner(CORNERS, 2, { x: 999, y: 400 }, viewport);
  const expected = { x: expect.closeTo(FRAME.width - FRAME_MARGIN), y: expect.closeTo(400) };
  expect(projectCorners(corners, viewport)[2]).toEqual(expected);
});

test("a drag that would fold the outline is ignored", () => {
  expect(moveCorner(CORNERS, 0, { x: 250, y: 350 }, viewport)).toBe(CORNERS);
});
