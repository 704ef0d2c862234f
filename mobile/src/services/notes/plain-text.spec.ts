import { formatPlainText } from "./plain-text";

test("several pages get headings", () => {
  const notes = { title: "Biology", pages: [{ text: "Cells" }, { text: "Plants" }] };
  expect(formatPlainText(notes)).toBe("Biology\n\nNotes page 1\n\nCells\n\nNotes page 2\n\nPlants");
});

test("doubtful lines are marked and explained", () => {
  const doubtfulRanges = [
    { start: 0, end: 3 },
    { start: 8, end: 13 },
  ];
  expect(
    formatPlainText({ title: "Math", pages: [{ text: "one\ntwo\nthree", doubtfulRanges }] }),
  ).toBe("Math\n\none[?]\ntwo\nthree[?]\n\nText before [?] may have been misread from the photo.");
});
