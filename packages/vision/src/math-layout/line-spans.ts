import type { RecognizedCharacter } from "../recognized-page";
import { getRegionFractions, type Region } from "../ocr/region";
import { getText, type TextLine } from "../ocr/text-line";

/** A number or a letter with its exponent, or the root of one. */
const SINGLE_TERM = /^√?(?:[\d.]+|\p{L})[⁰¹²³⁴-⁹]*$/u;

/** Returns where `part` starts and ends along `line`, as character positions. */
export function getSpan({ region }: TextLine, part: Region): { start: number; end: number } {
  const middle = getRegionFractions(region, part.center).x;
  const halfWidth = part.width / region.width / 2;
  return { start: middle - halfWidth, end: middle + halfWidth };
}

/** Puts parentheses around an operand of several terms. */
export function groupOperand(operand: RecognizedCharacter[]): RecognizedCharacter[] {
  if (SINGLE_TERM.test(getText(operand))) return operand;
  return [{ ...operand[0], text: "(" }, ...operand, { ...operand[operand.length - 1], text: ")" }];
}
