import { fadePenStrokes } from "./pen-strokes";

const [WIDTH, HEIGHT] = [200, 48];
const PAPER_LEVEL = 230;
const BLACK = [30, 30, 30];
const BLUE = [150, 50, 30];

/** Upright bars that stand for the characters of a line. */
function createText(color: number[]) {
  return Array.from({ length: 18 }, (_, index) => ({
    x: 10 + 10 * index,
    y: 10,
    width: 3,
    height: 28,
    color,
  }));
}

const STRIKE_THROUGH = { x: 5, y: 23, width: 190, height: 3, color: BLUE };
const HIGHLIGHT = { x: 5, y: 8, width: 75, height: 32, color: [90, 230, 230] };

function drawRectangles(rectangles) {
  const data = new Float32Array(3 * WIDTH * HEIGHT).fill(PAPER_LEVEL);
  for (const { x, y, width, height, color } of rectangles) {
    color.forEach((level, plane) => {
      for (let row = y; row < y + height; row++) {
        const start = (plane * HEIGHT + row) * WIDTH + x;
        data.fill(level, start, start + width);
      }
    });
  }
  return { width: WIDTH, height: HEIGHT, data };
}

function countChangedValues(rectangles, expectedRectangles) {
  const [image, expected] = [rectangles, expectedRectangles].map(drawRectangles);
  fadePenStrokes(image, { lineHeight: HEIGHT, opacity: 0 });
  return image.data.filter((level, index) => level !== expected.data[index]).length;
}

test("restores black print under a colored line", () => {
  expect(countChangedValues([...createText(BLACK), STRIKE_THROUGH], createText(BLACK))).toBe(0);
});

test.each([
  ["colored print among black print", [...createText(BLACK), ...createText(BLUE).slice(5, 15)]],
  ["joined writing that is all colored", [...createText(BLUE), STRIKE_THROUGH]],
  ["a colored fraction bar", [STRIKE_THROUGH]],
  ["a highlight", [HIGHLIGHT, ...createText(BLACK)]],
])("leaves %s unchanged", (_name, rectangles) => {
  expect(countChangedValues(rectangles, rectangles)).toBe(0);
});
