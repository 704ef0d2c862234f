import { decodeImage } from "@dogear/backend/images/decode-image";
import { loadLineDetector, loadLineReader } from "@dogear/backend/recognition/models/load-models";
import { DEV_MODELS_DIRECTORY } from "@dogear/dev-server/models/dev-models";
import { renderPhoto } from "@dogear/dev-server/sample-photos/render-photo";
import {
  findMathLayout,
  formatPageText,
  type LineReader,
  type OcrEngine,
  recognizePage,
} from "../ocr";
import { isReadingDoubtful } from "./doubt";

let engine: OcrEngine;

beforeAll(async () => {
  const modelsDirectory = process.env.MODELS_DIR || DEV_MODELS_DIRECTORY;
  engine = {
    detectLines: await loadLineDetector(modelsDirectory, 1),
    readLines: await loadLineReader(modelsDirectory),
    findMathLayout,
  };
});

async function readPhoto(source: string, readLines: LineReader = engine.readLines) {
  const image = await decodeImage(await renderPhoto(source, { width: 480 }));
  const { lines } = await recognizePage(image, { ...engine, readLines });
  return { text: formatPageText(lines), isDoubtful: isReadingDoubtful(lines) };
}

/** Returns a line reader that never reads `skippedText`. */
function createSkippingReader(skippedText: string): LineReader {
  return async (image, regions) =>
    (await engine.readLines(image, regions)).map((line) =>
      line.filter(({ text }) => text.normalize("NFKC") !== skippedText),
    );
}

test.each([
  ["$\\frac{3}{4}\\div\\frac{5}{12}$", "3/4÷5/12"],
  ["$2\\dfrac{1}{3}-1\\dfrac{3}{4}$", "2 1/3-1 3/4"],
  ["$\\dfrac{x+1}{2}-\\dfrac{x-4}{3}=5$", "(x+1)/2-(x-4)/3=5"],
  ["$\\dfrac{2}{5}x=8$", "(2/5)x=8"],
  ["$(-2)^3+5\\times10^{-4}$", "(-2)³+5×10⁻⁴"],
  ["$3x^2-2x-33=0$", "3x²-2x-33=0"],
  ["$\\sqrt{86-5}-4$", "√(86-5)-4"],
  ["$\\square\\div22=35$", "□÷22=35"],
  ["$\\begin{cases}2x+9y=74\\\\7x-3y=17\\end{cases}$", "2x+9y=74\n7x-3y=17"],
  ["$4^{\\frac{1}{2}}+1$", "4^(1/2)+1"],
  ["$4^{-\\frac{1}{2}}+1$", "4^(-1/2)+1"],
  ["3.25×4+16", "3.25×4+16"],
  ["先剪去$\\frac{2}{3}$米", "先剪去2/3米"],
])("reads %s as %s", async (source, expected) => {
  expect(await readPhoto(source)).toEqual({ text: expected, isDoubtful: false });
});

test.each([
  [
    "an underlined number",
    "$\\begin{array}{l}35+\\underline{12}=47\\\\[-4pt]26+48=74\\end{array}$",
  ],
  [
    "an answer on its blank",
    "$\\begin{array}{c}\\underline{\\qquad12\\qquad}\\\\[-3pt]48\\end{array}$",
  ],
  ["a column sum", "$\\begin{array}{r}148\\\\\\underline{+\\ 236}\\\\[-3pt]384\\end{array}$"],
  [
    "a table's rule",
    "$\\begin{array}{c}\\underline{12\\qquad35\\qquad70}\\\\\\underline{48\\qquad26\\qquad19}\\\\53\\qquad64\\qquad82\\end{array}$",
  ],
])("does not read %s as a fraction", async (_name, source) => {
  const { text } = await readPhoto(source);
  expect(text).toMatch(/^[^/]*48[^/]*$/);
});

test.each([
  ["$0.\\dot{3}+0.5$", "0.3\u0307+0.5"],
  ["$0.\\overline{12}+1$", "0.1\u03052\u0305+1"],
])("keeps the recurring digits of %s", async (source, expected) => {
  expect((await readPhoto(source)).text).toBe(expected);
});

test("restores a minus sign that the reader skips", async () => {
  expect((await readPhoto("$-12+45-7$", createSkippingReader("-"))).text).toBe("-12+45-7");
});

test.each([
  ["digit", "$345+17$", "4"],
  ["exponent", "$12^5+7$", "5"],
  ["decimal point", "$48+1.6$", "."],
])("doubts a reading that skips a %s", async (_name, source, skippedText) => {
  expect((await readPhoto(source, createSkippingReader(skippedText))).isDoubtful).toBe(true);
});
