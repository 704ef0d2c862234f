import type { PixelImage } from "../image";
import type { LineReader } from "../ocr/engine";
import { containsPoint, padRegion } from "../ocr/region";
import { readTextLines, type TextLine } from "../ocr/text-line";
import { restoreExponents } from "./exponents";
import { composeFraction, insertFraction, isPossibleFraction } from "./fractions";
import type { MathLayout } from "./math-layout";
import { restoreRadicals } from "./radicals";

/** Rewrites the stacked fractions, exponents and square roots of `layout` into `lines`. */
export async function restoreMath(
  image: PixelImage,
  lines: TextLine[],
  layout: MathLayout,
  readLines: LineReader,
): Promise<TextLine[]> {
  const shapes = layout.fractions.filter((shape) => isPossibleFraction(shape, lines));
  const partRegions = shapes
    .flatMap(({ numerator, denominator }) => [numerator, denominator])
    .map((region) => padRegion(region, 0.35, 0.2));
  const parts = await restoreInlineMath(
    image,
    await readTextLines(image, partRegions, readLines),
    layout,
    readLines,
  );
  const fractions = shapes
    .map(({ whole }, index) => composeFraction(whole, parts.slice(2 * index, 2 * index + 2)))
    .filter((fraction) => fraction !== null);

  // A numerator is raised above the symbol before it, as an exponent is.
  const exponents = layout.exponents.filter(
    ({ exponent }) => !shapes.some(({ whole }) => containsPoint(whole, exponent.center)),
  );
  const restoredLines = await restoreInlineMath(image, lines, { ...layout, exponents }, readLines);
  return fractions.reduce(insertFraction, restoredLines);
}

async function restoreInlineMath(
  image: PixelImage,
  lines: TextLine[],
  { exponents, radicals }: MathLayout,
  readLines: LineReader,
): Promise<TextLine[]> {
  const restoredLines = [];
  for (const line of lines)
    restoredLines.push(
      restoreRadicals(await restoreExponents(image, line, exponents, readLines), radicals),
    );
  return restoredLines;
}
