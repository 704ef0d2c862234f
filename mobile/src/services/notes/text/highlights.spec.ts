import { formatMarkedText, parseMarkedText } from "../../../../../test/notes/marked-text";
import { applyStroke, createStroke } from "./highlights";
import { listWords } from "./words";

test.each([
  ["A tap highlights a word without its space", "one two three", 1, 1, "one [two] three"],
  ["A backward swipe covers both words", "one two three", 2, 1, "one [two three]"],
  ["A tap beside a highlight extends it", "[one] two three", 1, 1, "[one two] three"],
  ["A tap inside a highlight splits it", "[one two three]", 1, 1, "[one] two [three]"],
  ["A swipe that starts on a highlight erases", "[one] two [three]", 0, 2, "one two three"],
  ["A swipe over a highlight absorbs it", "one [two] three", 0, 2, "[one two three]"],
  ["Chinese is highlighted by the character", "植物的光合作用", 3, 4, "植物的[光合]作用"],
])("%s", (_title, markedText, firstIndex, lastIndex, expected) => {
  const { text, ranges } = parseMarkedText(markedText);
  const words = listWords(text);
  const stroke = createStroke(ranges, words[firstIndex], words[lastIndex]);
  expect(formatMarkedText(text, applyStroke(text, ranges, stroke))).toBe(expected);
});
