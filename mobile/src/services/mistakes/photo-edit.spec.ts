import { createCover, removeCoverAt } from "./photo-edit";

const MIN_SIZE = { width: 2, height: 2 };

test("a drag in any direction covers the rectangle between its ends", () => {
  const cover = createCover({ x: 30, y: 20 }, { x: 10, y: 10 }, MIN_SIZE);
  expect(cover).toEqual({ x: 10, y: 10, width: 20, height: 10 });
});

test("a level drag covers a band around its line", () => {
  const cover = createCover({ x: 10, y: 10 }, { x: 30, y: 10 }, MIN_SIZE);
  expect(cover).toEqual({ x: 10, y: 9, width: 20, height: 2 });
});

test("a tap on overlapping covers removes only the topmost", () => {
  const lowerCover = { x: 0, y: 0, width: 10, height: 10 };
  const upperCover = { x: 5, y: 5, width: 10, height: 10 };
  expect(removeCoverAt([lowerCover, upperCover], { x: 7, y: 7 })).toEqual([lowerCover]);
});
