import fc from "fast-check";
import { formatMarkedText, parseMarkedText } from "../../../../../test/notes/marked-text";
import {
  appendRecognition,
  editPageText,
  getPageText,
  replaceWithRecognition,
  splitMarkedSpans,
} from "./page-text";

const GRAPHEMES = ["a", "b", " ", "\n", "光", "𠮷", "e\u0301", "ที่", "😀", "😁", "👍🏽", "👨‍👩‍👧", "🇻🇳"];
const PROPERTY_OPTIONS = { seed: 7, numRuns: 500 };

const cellsArbitrary = fc.array(
  fc.record({ text: fc.constantFrom(...GRAPHEMES), isHighlighted: fc.boolean() }),
  {
    maxLength: 12,
  },
);
const textArbitrary = fc.string({ unit: fc.constantFrom(...GRAPHEMES), maxLength: 6 });

const joinCells = (cells) => cells.map(({ text }) => text).join("");
const formatCells = (cells) =>
  cells
    .map(({ text, isHighlighted }) => (isHighlighted ? `[${text}]` : text))
    .join("")
    .replaceAll("][", "");

function createContent(markedText: string, field = "highlights") {
  const { text, ranges } = parseMarkedText(markedText);
  return { text, highlights: [], doubtfulRanges: [], [field]: ranges };
}

/** `|` in `typedText` is the caret. */
function applyEdit(markedText: string, typedText: string, field = "highlights") {
  const caretOffset = typedText.includes("|") ? typedText.indexOf("|") : undefined;
  const content = editPageText(
    createContent(markedText, field),
    typedText.replace("|", ""),
    caretOffset,
  );
  return formatMarkedText(content.text, content[field]);
}

function createRecognition(text: string, confidencesByLine: [string, number][]) {
  return {
    text,
    lines: confidencesByLine.map(([line, confidence]) => ({ text: line, confidence })),
  };
}

describe("highlights", () => {
  test.each([
    ["typing before one", "a [cat]", "a big |cat", "a big [cat]"],
    ["typing its first letter before one", "[theory]", "t|theory", "t[theory]"],
    ["typing its last letter after one", "[cell]", "celll|", "[cell]l"],
    ["typing inside one", "[光作用]", "光合|作用", "[光合作用]"],
    ["an emoji typed before an equal one", "[😀]", "😀|😀", "😀[😀]"],
    ["a skin tone added to an emoji", "[👍] ok", "👍🏽| ok", "[👍🏽] ok"],
    ["an autocorrection", "[teh] cell", "the |cell", "[the] cell"],
    ["deleting across its end", "[one two] three", "one |ree", "[one ]ree"],
    ["deleting the first of two equal words", "[cat ]cat ", "|cat ", "cat "],
    [
      "changes on both sides",
      "aa [photosynthesis] bb",
      "c photosynthesis ddd",
      "c [photosynthesis] ddd",
    ],
  ])("follow %s", (_edit, markedText, typedText, expected) => {
    expect(applyEdit(markedText, typedText)).toBe(expected);
  });

  test("stay on their characters through any insertion", () => {
    const property = fc.property(
      cellsArbitrary,
      textArbitrary,
      cellsArbitrary,
      (before, text, after) => {
        const isHighlighted = before.at(-1)?.isHighlighted && after.at(0)?.isHighlighted;
        const typedText = `${joinCells(before)}${text}|${joinCells(after)}`;
        expect(applyEdit(formatCells([...before, ...after]), typedText)).toBe(
          formatCells([...before, { text, isHighlighted }, ...after]),
        );
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("stay on their characters through any deletion", () => {
    const property = fc.property(
      cellsArbitrary,
      cellsArbitrary,
      cellsArbitrary,
      (before, deleted, after) => {
        const typedText = `${joinCells(before)}|${joinCells(after)}`;
        const result = applyEdit(formatCells([...before, ...deleted, ...after]), typedText);
        expect(result.replaceAll("][", "")).toBe(formatCells([...before, ...after]));
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("never split a grapheme, whatever replaces the text", () => {
    const segmenter = new Intl.Segmenter();
    const splitGraphemes = (text) => [...segmenter.segment(text)].map(({ segment }) => segment);
    const property = fc.property(cellsArbitrary, textArbitrary, (cells, text) => {
      const spans = splitMarkedSpans(editPageText(createContent(formatCells(cells)), text));
      expect(spans.flatMap((span) => splitGraphemes(span.text))).toEqual(splitGraphemes(text));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("stay on the same words when a new recognition replaces the text", () => {
    const content = createContent("植吻通过[光合作用]制造养分");
    const { text, highlights } = replaceWithRecognition(
      content,
      createRecognition("绿色植物通过光合作用制造养份", []),
    );
    expect(formatMarkedText(text, highlights)).toBe("绿色植物通过[光合作用]制造养份");
  });
});

describe("doubtful lines", () => {
  const recognition = createRecognition("水\n光和水", [
    ["水", 0.99],
    ["光和", 0.99],
    ["水", 0.6],
  ]);

  test("are found at their own position among equal lines", () => {
    const { text, doubtfulRanges } = getPageText({ highlights: [] }, recognition);
    expect(formatMarkedText(text, doubtfulRanges)).toBe("水\n光和[水]");
  });

  test("stay marked when they are appended to typed text", () => {
    const { text, doubtfulRanges } = appendRecognition(createContent("标题"), recognition);
    expect(formatMarkedText(text, doubtfulRanges)).toBe("标题\n\n水\n光和[水]");
  });

  test("count as checked once edited, while the others stay marked", () => {
    expect(applyEdit("[frst]\n[secnd]", "fi|rst\nsecnd", "doubtfulRanges")).toBe("first\n[secnd]");
  });
});
