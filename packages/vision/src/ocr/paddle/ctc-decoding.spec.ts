import { getText } from "../text-line";
import { decodeCtc } from "./ctc-decoding";

const DICTIONARY = ["1", "a", "c", "x"];
const CLASSES = ["blank", ...DICTIONARY, "space"];

function decodeFrames(frames: Record<string, number>[], dictionary = DICTIONARY) {
  const data = Float32Array.from(
    frames.flatMap((frame) => CLASSES.map((name) => frame[name] ?? 0)),
  );
  return decodeCtc({ data, dims: [1, frames.length, CLASSES.length] }, dictionary);
}

test("merges repeated frames unless a blank separates them", () => {
  expect(decodeFrames([{ 1: 0.75 }, { 1: 1 }, { blank: 1 }, { 1: 0.75 }])).toEqual([
    { text: "1", confidence: 1, position: 0.25 },
    { text: "1", confidence: 0.75, position: 0.875 },
  ]);
});

test("restores a weak space between words", () => {
  expect(getText(decodeFrames([{ a: 1 }, { blank: 0.9, space: 0.1 }, { c: 1 }]))).toBe("a c");
});

test("does not split a number at a weak space", () => {
  expect(getText(decodeFrames([{ 1: 1 }, { blank: 0.9, space: 0.1 }, { 1: 1 }]))).toBe("11");
});

test("reads x where it narrowly loses to c, with its own low confidence", () => {
  expect(decodeFrames([{ c: 0.5, x: 0.25 }])).toMatchObject([{ text: "x", confidence: 0.25 }]);
});

test("refuses a dictionary of another model", () => {
  expect(() => decodeFrames([{ a: 1 }], ["a"])).toThrow("6 classes");
});
