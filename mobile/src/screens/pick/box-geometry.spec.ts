import { createBoxBetween, findTappedItem, MIN_BOX_FRACTION } from "./box-geometry";

const LINE = { box: { x: 0.1, y: 0.2, width: 0.5, height: 0.02 } };
const HALF_PAGE = { box: { x: 0, y: 0, width: 1, height: 0.5 } };

test("a tap just beside a thin box selects it", () => {
  expect(findTappedItem([LINE], { x: 0.3, y: 0.24 })).toBe(LINE);
});

test("a tap far from every box selects none", () => {
  expect(findTappedItem([LINE], { x: 0.3, y: 0.4 })).toBeUndefined();
});

test("a tap on nested boxes selects the inner one", () => {
  expect(findTappedItem([HALF_PAGE, LINE], { x: 0.3, y: 0.21 })).toBe(LINE);
});

test("a tap on a badge selects its box, even where the next box overlaps it", () => {
  const nextLine = { box: { x: 0, y: 0.48, width: 1, height: 0.05 } };
  expect(findTappedItem([nextLine, HALF_PAGE], { x: 0.99, y: 0.49 })).toBe(HALF_PAGE);
});

test("a box that is dragged off the page ends at its edge", () => {
  expect(createBoxBetween({ x: 0.5, y: 0.5 }, { x: -0.2, y: 1.3 })).toEqual({
    x: 0,
    y: 0.5,
    width: 0.5,
    height: 0.5,
  });
});

test("a drag along a line gives a box of the minimum height", () => {
  expect(createBoxBetween({ x: 0.1, y: 0.5 }, { x: 0.9, y: 0.5 }).height).toBe(MIN_BOX_FRACTION);
});
