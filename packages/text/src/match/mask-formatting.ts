import { OPERAND_END, OPERAND_START } from "./operand-patterns";

const ELLIPSIS = /[.×⋯]{2,}|⋯/g;
const INNERMOST_PARENTHESES = /\(([^()]*)\)/g;

/** Labels that a paper adds between sentences: the marks, the exam of origin and the kind of exercise. */
const PAPER_LABELS = [
  /(?<=(?:^|\d,|[.。?)\]])\s{0,2})[([]\s*(?:本小?题)?(?:满分|共)? ?\d+\s*(?:分|marks?|points?|pts)\s*[)\]]/gi,
  /(?<=(?:^|\d[.,])\s{0,10})[([](?:19|20)\d\d[^\d()[\]]{0,2}[\u4e00-\u9fff][^\d()[\]]{0,16}[)\]]/g,
  /(?<=(?:^|\d[.,])\s{0,10})\[[^[\]\n]{0,12}(?:[题例考]|变式|教材|选修|创新|情境|素养|文化|探究|应用)[^[\]\n]{0,12}\]/g,
  /(?<=(?:^|\d[.,])\s{0,10})\[[\u4e00-\u9fff]{1,4}(?<![取为是])\d{1,2}\]/g,
];

/** In `Solve for x: 2x=6`, the space on one side only shows that the colon is punctuation. */
const RATIO_COLONS = [
  String.raw`(?<=\d ?): ?\d`,
  `(?<=${OPERAND_END} ?):${OPERAND_START}`,
  `(?<=${OPERAND_END} ): ${OPERAND_START}`,
];

const PUNCTUATION = [
  /[,;?。丶《》「」『』_\\\p{Cf}]/gu,
  // A quotation mark, unless it is a double prime.
  /(?!(?<=\b[a-z])"(?:[(=]| [\da-z] ))"/g,
  // A period, unless it is a decimal point.
  /\.(?!\d)|(?<=[\p{L})%] ?)(?<![a-z] )\./gu,
  // A colon, unless it is in a ratio or a time.
  new RegExp(`(?!${RATIO_COLONS.join("|")}):`, "g"),
  // An exclamation mark, unless it is a factorial.
  new RegExp(`!(?<!${OPERAND_END} ?!{1,2})`, "g"),
  // An apostrophe or a quotation mark, unless it is a prime.
  new RegExp(`'(?<!(?:${OPERAND_END}|')')|'(?=[a-z])`, "g"),
  // A hyphen inside a word, and a long dash.
  /(?:(?<=[a-z]{3})-(?=[a-z]{2})|(?<=\d)-(?=[a-z]{4}))(?!sin|cos|tan|log|ln|lg|sqrt)/g,
  /-{2,}(?![\d(a-z])/g,
  // The bar over the digits of an unknown number, such as `abc`. In `P(…)` it is a complement.
  /(?:(?<=[a-z]\u0305[a-z])\u0305|\u0305(?=[a-z]\u0305))(?<!P\([^)]{0,12})/gi,
];

function maskPatterns(text: string, patterns: RegExp[]): string {
  const createSpaces = (match: string) => " ".repeat(match.length);
  return patterns.reduce((masked, pattern) => masked.replace(pattern, createSpaces), text);
}

/** True when `content` means the same without its parentheses, given the adjacent characters. */
function hasRedundantParentheses(content: string, before: string, after: string): boolean {
  if (/^(?:\d+(?:\.\d+)?|\p{L}?)$/u.test(content)) return true;
  if (before === "^") return /^-\d+$/.test(content);
  if (/[/√∛_]/.test(before) || after === "^") return false;
  const isRemark = /[\u4e00-\u9fff]|[a-z]{3}/i.test(content) && !/[+\-×÷/]/.test(content);
  if (isRemark) return before !== "÷" && after !== "/";
  return /^\d+\/\d+$/.test(content) && !/\d/.test(before);
}

function maskParentheses(text: string): string {
  return text
    .replace(/([_^])\{([^{}]*)\}/g, "$1($2)")
    .replace(INNERMOST_PARENTHESES, (match, content: string, offset: number) => {
      const end = offset + match.length;
      const before = /[/√∛^](?= $)|.$/.exec(text.substring(offset - 2, offset))?.[0] ?? "";
      const after = text
        .slice(end, end + 2)
        .trim()
        .charAt(0);
      return hasRedundantParentheses(content.trim(), before, after) ? ` ${content} ` : match;
    });
}

/**
 * Replaces with spaces whatever cannot change an answer, keeping every offset. Any character that
 * no rule names stays, and is compared.
 */
export function maskFormatting(foldedText: string): string {
  const text = foldedText.replace(ELLIPSIS, (match) => "…".padEnd(match.length));
  return maskPatterns(maskParentheses(maskPatterns(text, PAPER_LABELS)), PUNCTUATION);
}
