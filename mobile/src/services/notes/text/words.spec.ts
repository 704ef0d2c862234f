import fc from "fast-check";
import { listWords } from "./words";

const listWordTexts = (text: string) => listWords(text).map((word) => word.text);

test("a line break ends a word, and an empty line is a word", () => {
  expect(listWordTexts("a b\n\n光，合")).toEqual(["a ", "b\n", "\n", "光，", "合"]);
});

test.each(["👨‍👩‍👧", "🫶🏽", "🏳️‍🌈", "🇻🇳"])("the emoji %s is one word", (emoji) => {
  expect(listWordTexts(`光${emoji}合`)).toEqual(["光", emoji, "合"]);
});

test("the words of any text add up to that text", () => {
  const property = fc.property(fc.string({ unit: "grapheme" }), (text) => {
    expect(listWordTexts(text).join("")).toBe(text);
  });
  fc.assert(property, { seed: 7 });
});
