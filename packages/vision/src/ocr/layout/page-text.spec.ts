import { rotatePoint } from "../region";
import { formatPageText } from "./page-text";

const LINE_HEIGHT = 20;
const ROW_PITCH = 30;

/** Formats boxes given as text, left edge, row index and width, in reverse order of the input. */
function formatBoxes(boxes: [string, number, number, number][], skewAngle = 0) {
  const lines = boxes.map(([text, left, rowIndex, width]) => {
    const top = rowIndex * ROW_PITCH;
    const corners = [
      [left, top],
      [left + width, top],
      [left + width, top + LINE_HEIGHT],
      [left, top + LINE_HEIGHT],
    ]
      .map(([x, y]) => rotatePoint({ x, y }, skewAngle))
      .flatMap(({ x, y }) => [x, y]);
    return { text, confidence: 1, corners, characters: [] };
  });
  return formatPageText(lines.reverse());
}

test("joins wrapped English lines with a space", () => {
  expect(
    formatBoxes([
      ["The cat sat", 0, 0, 400],
      ["on the mat.", 0, 1, 150],
    ]),
  ).toBe("The cat sat on the mat.");
});

test("joins wrapped Chinese lines without a space", () => {
  expect(
    formatBoxes([
      ["今天的天", 0, 0, 400],
      ["气很好。", 0, 1, 150],
    ]),
  ).toBe("今天的天气很好。");
});

test("keeps the break after a line that ends before the margin", () => {
  expect(
    formatBoxes([
      ["Title", 0, 0, 160],
      ["Body", 0, 1, 400],
    ]),
  ).toBe("Title\nBody");
});

test("keeps the break before a list item", () => {
  expect(
    formatBoxes([
      ["(1) first", 0, 0, 400],
      ["(2) second", 0, 1, 400],
    ]),
  ).toBe("(1) first\n(2) second");
});

test("keeps equations on their own lines", () => {
  expect(
    formatBoxes([
      ["x+y=12", 0, 0, 200],
      ["3x-y=4", 0, 1, 200],
    ]),
  ).toBe("x+y=12\n3x-y=4");
});

test("puts an empty line at a vertical gap", () => {
  expect(
    formatBoxes([
      ["a.", 0, 0, 400],
      ["b.", 0, 1, 400],
      ["c.", 0, 3, 400],
    ]),
  ).toBe("a.\nb.\n\nc.");
});

test("reads a grid of options row by row", () => {
  const text = formatBoxes([
    ["A. 1", 0, 0, 150],
    ["B. 2", 250, 0, 150],
    ["C. 3", 0, 1, 150],
    ["D. 4", 250, 1, 150],
  ]);
  expect(text).toBe("A. 1 B. 2\nC. 3 D. 4");
});

test.each([0, 0.2, -0.2])(
  "reads two columns under a heading at a skew of %f radians",
  (skewAngle) => {
    const columns = [1, 2, 3].flatMap((row) => [
      [`L${row}`, 0, row, 200],
      [`R${row}`, 240, row, 200],
    ]);
    const text = formatBoxes(
      [["Heading", 100, 0, 240], ...columns, ["Footer", 0, 4, 440]],
      skewAngle,
    );
    expect(text).toBe("Heading\n\nL1 L2 L3\n\nR1 R2 R3\n\nFooter");
  },
);
