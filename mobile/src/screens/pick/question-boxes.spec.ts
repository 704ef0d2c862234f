import { createDrawnBox, listQuestionBoxes, listSelectedBoxes } from "./question-boxes";

const TOP_BOX = { x: 0.1, y: 0.1, width: 0.8, height: 0.2 };
const BOTTOM_BOX = { ...TOP_BOX, y: 0.5 };
const QUESTIONS = [
  { label: "1", box: TOP_BOX },
  { label: "2", box: BOTTOM_BOX },
];

test("a question that was added with an adjusted box is shown as added", () => {
  expect(listQuestionBoxes("page", QUESTIONS, [], [{ ...TOP_BOX, height: 0.25 }])).toMatchObject([
    { label: "1", status: "added" },
    { label: "2", status: "unselected" },
  ]);
});

test("a box that was drawn before the search replaces the question found under it", () => {
  const drawnBox = createDrawnBox({ imageKey: "page", box: { ...BOTTOM_BOX, x: 0.05 } }, "drawn");
  expect(listQuestionBoxes("page", QUESTIONS, [drawnBox], [])).toMatchObject([
    { label: "1" },
    { label: "2", status: "selected", box: drawnBox.box },
  ]);
});

test("the boxes of another page are not listed", () => {
  const drawnBox = createDrawnBox({ imageKey: "other", box: TOP_BOX }, "drawn");
  expect(listQuestionBoxes("page", [], [drawnBox], [])).toEqual([]);
});

test("the selection follows the order of the pages", () => {
  const boxes = ["second", "first"].map((imageKey) =>
    createDrawnBox({ imageKey, box: TOP_BOX }, imageKey),
  );
  expect(listSelectedBoxes(boxes, ["first", "second"])).toMatchObject([
    { id: "first" },
    { id: "second" },
  ]);
});
