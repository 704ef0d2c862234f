import fc from "fast-check";
import { joinPieces, MAX_BATCH_BYTES, splitIntoPieces } from "./pieces";

function splitLine(line: string) {
  return splitIntoPieces([line]).map(({ text }) => text);
}

test.each([
  "Mr. Li paid 3.5 dollars to Dr. Wu for it. ",
  "今天天气很好，我们去公园玩。",
  "Это написал А. С. Пушкин в Москве. ",
  "วันนี้อากาศดีมากเราจึงไปสวนสาธารณะ ",
])("a long paragraph is split only between sentences: %s", (sentence) => {
  const pieces = splitLine(sentence.repeat(100));
  expect(pieces.length).toBeGreaterThan(1);
  expect(pieces.filter((piece) => piece.replaceAll(sentence.trim(), "").trim())).toEqual([]);
});

test("a sentence that exceeds a batch is split between words", () => {
  for (const piece of splitLine("extraordinary ".repeat(300))) {
    expect(piece).toMatch(/^extraordinary( extraordinary)*$/);
    expect(piece.length).toBeLessThanOrEqual(MAX_BATCH_BYTES);
  }
});

test("splitting and joining loses nothing but spaces", () => {
  const token = fc.constantFrom("A long word ", "好天气。", "😀", "12.5", ", ", ". ", "ดีมาก ");
  const line = fc.array(token, { maxLength: 400, size: "max" }).map((tokens) => tokens.join(""));
  const property = fc.property(fc.array(line, { maxLength: 3 }), (lines) => {
    const text = joinPieces(lines, splitIntoPieces(lines), "en");
    expect(text.replaceAll(" ", "")).toBe(lines.join("\n").replaceAll(" ", ""));
  });
  fc.assert(property, { seed: 7, numRuns: 40 });
});
