import {
  findWordEnd,
  findWordStart,
  FUNCTION_NAME,
  isOperandEnd,
  isOperandStart,
  isProseWord,
} from "./operands";

const ELLIPSIS = /[.×⋯]{2,}|⋯/g;
const INNERMOST_PARENTHESES = /\(([^()]*)\)/g;

/** Labels that a paper adds between sentences: the marks, the exam of origin and the kind of exercise. */
const PAPER_LABELS = [
  /(?<=(?:^|\d,|[.。?)\]])\s{0,2})[([]\s*(?:本小?题)?(?:满分|共)? ?\d+\s*(?:分|marks?|points?|pts)\s*[)\]]/gi,
  /(?<=(?:^|\d[.,])\s{0,10})[([](?:19|20)\d\d[^\d()[\]]{0,2}[\u4e00-\u9fff][^\d()[\]]{0,16}[)\]]/g,
  /(?<=(?:^|\d[.,])\s{0,10})\[[^[\]\n]{0,12}(?:[题例考]|变式|教材|选修|创新|情境|素养|文化|探究|应用)[^[\]\n]{0,12}\]/g,
  /(?<=(?:^|\d[.,])\s{0,10})\[[\u4e00-\u9fff]{1,4}(?<![取为是])\d{1,2}\]/g,
];

const FUNCTION_NAME_AT_END = new RegExp(`${FUNCTION_NAME}$`);
const CONTRACTION = /^'(?:[stdm]|ll|re|ve|clock)(?![a-z])/;

const PUNCTUATION = [
  /[,;?。丶「」『』_\p{Cf}]/gu,
  // The bar over an unknown number, such as `abc`. It is a complement in `P(…)`, and repeats in `0.ab`.
  /(?:(?<=[a-z]\u0305[a-z])\u0305|\u0305(?=[a-z]\u0305))(?<!P\([^)]{0,12}|\d\.(?:[a-z]\u0305){1,6})/gi,
  // A period, unless it is a decimal point.
  /\.(?!\d)|(?<=[\p{L})%] ?)(?<![a-z] )\./gu,
  // A long dash.
  /-{2,}(?![\d(a-z])/g,
];

/** Each of these is notation in a formula, and punctuation elsewhere. */
const CONTEXTUAL_MARK = /[:!'"\\《》-]/g;

function isRatioColon(text: string, offset: number): boolean {
  const end = text[offset - 1] === " " ? offset - 1 : offset;
  const start = text[offset + 1] === " " ? offset + 2 : offset + 1;
  if (/^\d\d$/.test(text[end - 1] + text[start])) return true;
  // In `Solve for x: 2x=6`, the space on one side only shows that the colon is punctuation.
  const isSpacedAsProse = end === offset && start > offset + 1;
  return !isSpacedAsProse && isOperandEnd(text, end) && isOperandStart(text, start);
}

function isDoublePrime(text: string, offset: number): boolean {
  if (!/[a-z]/i.test(text.charAt(offset - 1)) || !isOperandEnd(text, offset)) return false;
  const isUnpaired = text.indexOf('"') === text.lastIndexOf('"');
  return isUnpaired || /^[a-z]"[(=]/.test(text.slice(offset - 1, offset + 2));
}

/** True for the hyphen of `twenty-five`, `5-year` and `x-axis`, and not for the minus of `abc-xy`. */
function isWordHyphen(text: string, offset: number): boolean {
  const wordBefore = text.slice(findWordStart(text, offset), offset);
  const wordAfter = text.slice(offset + 1, findWordEnd(text, offset + 1));
  if (!isProseWord(wordAfter) || !/[a-z\d]/i.test(text.charAt(offset - 1))) return false;
  return wordAfter.length > 3 || (wordBefore.length > 2 && isProseWord(wordBefore));
}

function isNotation(text: string, offset: number): boolean {
  switch (text[offset]) {
    case ":":
      return isRatioColon(text, offset);
    case "!":
      return isOperandEnd(text, text[offset - 1] === " " ? offset - 1 : offset);
    case "'":
      return isOperandEnd(text, offset) && !CONTRACTION.test(text.slice(offset, offset + 7));
    case '"':
      return isDoublePrime(text, offset);
    case "-":
      return !isWordHyphen(text, offset);
    default:
      return isOperandEnd(text, offset) && isOperandStart(text, offset + 1);
  }
}

function maskContextualMarks(text: string): string {
  return text.replace(CONTEXTUAL_MARK, (mark, offset: number) =>
    isNotation(text, offset) ? mark : " ",
  );
}

function maskPatterns(text: string, patterns: RegExp[]): string {
  const createSpaces = (match: string) => " ".repeat(match.length);
  return patterns.reduce((masked, pattern) => masked.replace(pattern, createSpaces), text);
}

function isRemark(content: string): boolean {
  const hasWord =
    /[\u4e00-\u9fff]|^in /.test(content) || content.match(/[a-z]{3,}/gi)?.some(isProseWord);
  return Boolean(hasWord) && !/[+\-×÷/]/.test(content);
}

/** True when the parentheses end a function's argument, as in `f(1)/2`, `sin(x)^2` and `ln(2)x`. */
function delimitsArgument(textBefore: string, textAfter: string): boolean {
  if (/^[a-z]\b/.test(textAfter)) return FUNCTION_NAME_AT_END.test(textBefore);
  return /[a-z]$/i.test(textBefore) && /^ ?[/^]/.test(textAfter);
}

/** True when `content` means the same without its parentheses, given the adjacent text. */
function hasRedundantParentheses(content: string, textBefore: string, textAfter: string): boolean {
  if (content === "") return true;
  if (/^(?:\d+(?:\.\d+)?|\p{L})$/u.test(content)) return !delimitsArgument(textBefore, textAfter);
  if (/\^ ?$/.test(textBefore)) return /^-\d+$/.test(content);
  if (/(?:[/√∛] ?|_)$/.test(textBefore) || /^ ?\^/.test(textAfter)) return false;
  if (isRemark(content)) return !textBefore.endsWith("÷") && !/^ ?\//.test(textAfter);
  return /^\d+\/\d+$/.test(content) && !/\d$/.test(textBefore) && !textAfter.startsWith("!");
}

function maskParentheses(text: string): string {
  return text
    .replace(/([_^])\{([^{}]*)\}/g, "$1($2)")
    .replace(INNERMOST_PARENTHESES, (match, content: string, offset: number) => {
      const end = offset + match.length;
      const [textBefore, textAfter] = [
        text.substring(offset - 3, offset),
        text.slice(end, end + 2),
      ];
      return hasRedundantParentheses(content.trim(), textBefore, textAfter)
        ? ` ${content} `
        : match;
    });
}

/**
 * Replaces with spaces whatever cannot change an answer, keeping every offset. Any character that
 * no rule names stays, and is compared.
 */
export function maskFormatting(foldedText: string): string {
  const text = foldedText.replace(ELLIPSIS, (match) => "…".padEnd(match.length));
  const unlabeledText = maskPatterns(text, PAPER_LABELS);
  return maskPatterns(maskParentheses(maskContextualMarks(unlabeledText)), PUNCTUATION);
}
