import { foldCharacters } from "@dogear/text";

const SUPERSCRIPT = /[⁰¹²³⁴-⁹⁺⁻]+/g;
/** Recognition usually flattens the exponent of a unit, as in `cm3` and `m/s2`. */
const UNIT_EXPONENT_MARKER = /(?<=m|\/s)\^(?=[23])/g;
const GROUPED_THOUSANDS = /(?<![\d.])\d{1,3}(?:,\d{3})+(?!\d)/g;
/** `0.333...` is not `0.333`, so these periods must outlast the removal of punctuation. */
const ELLIPSIS_AFTER_DIGIT = /(?<=\d)\s*\.{2,}/g;
const TRAILING_DECIMAL_ZEROS = /(?<=\d)(?:(\.\d*[1-9])|\.)0+(?!\d)/g;
const REDUNDANT_PARENTHESES = /\((\d+\/\d+)\)|(?<=[√^])\((\d+)\)/g;
const EMPTY_BLANK_OR_DOLLAR_SIGN = /\(\s*\)|\$/g;
const RATIO_COLON = /(?<=\d)\s*:\s*(?=\d)/g;
/** A period before a digit is a decimal point unless it ends a word, so `.5` never reads as `5`. */
const PUNCTUATION = /(?:[\s,。;:?"_]|\.(?!\d)|(?<=[a-z.])\.)+/g;

/**
 * Removes the differences that can't change a question: case, spacing, character width and sentence
 * punctuation. Words, signs, exponents, brackets and the boundaries between numbers all remain.
 */
export function canonicalizeText(plainText: string): string {
  const foldedText = foldCharacters(isolateNumberSymbols(plainText)).toLowerCase();
  return removeThousandsSeparators(foldedText)
    .replace(UNIT_EXPONENT_MARKER, "")
    .replace(ELLIPSIS_AFTER_DIGIT, "…")
    .replace(TRAILING_DECIMAL_ZEROS, "$1")
    .replace(REDUNDANT_PARENTHESES, " $1$2 ")
    .replace(EMPTY_BLANK_OR_DOLLAR_SIGN, " ")
    .replace(RATIO_COLON, "∶")
    .replace(PUNCTUATION, (run, offset: number, text: string) =>
      separatesNumbers(text.charAt(offset - 1), run, text.charAt(offset + run.length)) ? "," : "",
    );
}

/** Folding alone would turn `10⁴` into `104`, and `2½` into `21/2`. */
function isolateNumberSymbols(text: string): string {
  return text
    .replace(SUPERSCRIPT, (exponent) => `^${foldCharacters(exponent)} `)
    .replace(/\p{Other_Number}+/gu, " $& ");
}

/** Chinese textbooks don't group thousands, so there `135,140` is a list of two numbers. */
function removeThousandsSeparators(text: string): string {
  if (/\p{Script=Han}/u.test(text)) return text;
  return text.replace(GROUPED_THOUSANDS, (number) => number.replaceAll(",", ""));
}

/** True in `3 4` and `3, -4`, but not in `3 - 4`. */
function separatesNumbers(previousCharacter: string, run: string, nextCharacter: string): boolean {
  if (!/\d/.test(previousCharacter)) return false;
  return /[\d.]/.test(nextCharacter) || (/[+-]/.test(nextCharacter) && run.trim() !== "");
}
