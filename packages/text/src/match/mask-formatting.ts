const ELLIPSIS = /[.×⋯]{2,}|⋯/g;
const INNERMOST_PARENTHESES = /\(([^()]*)\)/g;

/** Labels that a paper adds between sentences: the marks, the exam of origin and the topic. */
const PAPER_LABELS = [
  /(?<=(?:^|\d,|[.。?)\]])\s{0,2})[([]\s*(?:本小?题)?(?:满分|共)? ?\d+\s*(?:分|marks?|points?|pts)\s*[)\]]/gi,
  /(?<=(?:^|\d[.,])\s{0,10})[([](?:19|20)\d\d[^\d()[\]]{0,2}[\u4e00-\u9fff][^\d()[\]]{0,16}[)\]]/g,
  /(?<=(?:^|\d[.,])\s{0,10})\[[\u4e00-\u9fff][^[\]\n]{0,24}\]/g,
];

const PUNCTUATION = [
  /[,;?"。丶《》「」『』_\\\p{Cf}]/gu,
  // A period, unless it is a decimal point.
  /\.(?!\d)|(?<=[\p{L})%] ?)(?<![a-z] )\./gu,
  // A colon, unless it is in a ratio or a time.
  /(?!(?<=\d ?): ?\d|(?<=\b[a-z]):[a-z]\b|(?<=[A-Z]):[A-Z]{2}):/g,
  // An exclamation mark, unless it is a factorial.
  /(?<![\d)]|\b[a-z])!/g,
  // An apostrophe or a quotation mark, unless it is a prime.
  /(?<![\dA-Z)']|\b[a-z])'|'(?=[a-z])/g,
  // A hyphen inside a word, and a long dash.
  /(?:(?<=[a-z]{3})-(?=[a-z]{2})|(?<=\d)-(?=[a-z]{4}))(?!sin|cos|tan|log|ln|lg|sqrt)/g,
  /-{2,}(?![\d(a-z])/g,
  // The bar over the digits of an unknown number, such as `abc`.
  /(?<=[a-z]\u0305[a-z])\u0305|\u0305(?=[a-z]\u0305)/gi,
];

function maskPatterns(text: string, patterns: RegExp[]): string {
  const createSpaces = (match: string) => " ".repeat(match.length);
  return patterns.reduce((masked, pattern) => masked.replace(pattern, createSpaces), text);
}

/** True when `content` means the same without its parentheses, given the adjacent characters. */
function hasRedundantParentheses(content: string, before: string, after: string): boolean {
  if (/^(?:\d+(?:\.\d+)?|\p{L}?)$/u.test(content)) return true;
  if (before === "^") return /^-\d+$/.test(content);
  if (before === "/" || before === "√" || after === "^") return false;
  const isRemark = /[\u4e00-\u9fff]|[a-z]{3}/i.test(content) && !/[+\-×÷/]/.test(content);
  return (isRemark && before !== "÷") || (/^\d+\/\d+$/.test(content) && !/\d/.test(before));
}

function maskParentheses(text: string): string {
  return text
    .replace(/([_^])\{([^{}]*)\}/g, "$1($2)")
    .replace(INNERMOST_PARENTHESES, (match, content: string, offset: number) => {
      const [before, after] = [text.charAt(offset - 1), text.charAt(offset + match.length)];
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
