import { containsPoint } from "../ocr/region";
import { isSpace } from "../ocr/spacing";
import { getText, type TextLine } from "../ocr/text-line";
import { getSpan, groupOperand } from "./line-spans";
import type { RadicalShape } from "./math-layout";

/** What the line reader makes of a radical sign's hook, when it does not skip it. */
const HOOK_READING = /^[√Vv/\\、]*$/;
const RADICAND = /^[\dA-Za-z][\dA-Za-z+.²³-]*$/;

function restoreRadical(line: TextLine, shape: RadicalShape): TextLine {
  if (!containsPoint(line.region, shape.radicand.center)) return line;
  if (shape.radicand.height > line.region.height) return line;
  const { start, end } = getSpan(line, shape.whole);
  const radicandStart = getSpan(line, shape.radicand).start;
  const hookEnd = radicandStart - (radicandStart - start) / 8;
  const listBetween = (from: number, to: number) =>
    line.characters.filter(({ position }) => position >= from && position < to);

  const radicand = listBetween(hookEnd, end).filter((character) => !isSpace(character));
  if (
    !HOOK_READING.test(getText(listBetween(start, hookEnd)).trim()) ||
    !RADICAND.test(getText(radicand))
  )
    return line;
  const characters = [
    ...listBetween(-Infinity, start),
    { ...radicand[0], text: "√", position: (start + hookEnd) / 2 },
    ...groupOperand(radicand),
    ...listBetween(end, Infinity),
  ];
  return { ...line, characters };
}

/** Writes the square roots of `line` as `√2` or `√(x+1)`. */
export function restoreRadicals(line: TextLine, shapes: RadicalShape[]): TextLine {
  return shapes.reduce(restoreRadical, line);
}
