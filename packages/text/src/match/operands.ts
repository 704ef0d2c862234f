export const FUNCTION_NAME = "(?:(?:arc)?(?:sin|cos|tan|cot|sec|csc)|log|ln|lg)";

const LONG_WORD = /^[A-Za-z][a-z]{2,}$/;
const SHORT_WORD =
  /^(?:[Aa][mnst]|[Bb][ey]|[DdGgNnSsTt]o|[HhMmWw]e|[Ii][fnst]|[Oo][fnr]|[Mm]y|[Uu][ps]|Mr?s|[DM]r)$/;
/** Products, units and functions that have the form of a long word: `mgh`, `abc`, `cal`, `bsinx`. */
const SYMBOL_SEQUENCE = new RegExp(
  `^(?:[^aeiouy]+|.?(?:abc|xy|yz).?|cal|m(?:mol|bar|rad)|(?!using$)[a-z]?(?:${FUNCTION_NAME}[a-cx-z]?)+)$`,
  "i",
);

const OPERAND_END = /[\d)\]}|%°'!α-ω∞□○△☆\p{M}]/u;
const OPERAND_START = /[\d([{|√∛α-ω∠□○△☆±+-]/;
/** An option's label, an article or the pronoun I. */
const ONE_LETTER_WORD = /^(?:[A-Z](?:[.)]| [a-z])|a [a-z\d])/;

export function findWordStart(text: string, offset: number): number {
  let start = offset;
  while (/[a-z]/i.test(text.charAt(start - 1))) start--;
  return start;
}

export function findWordEnd(text: string, offset: number): number {
  let end = offset;
  while (/[a-z]/i.test(text.charAt(end))) end++;
  return end;
}

/** True when a run of Latin `letters` is English, rather than variables, a unit or a function. */
export function isProseWord(letters: string): boolean {
  return SHORT_WORD.test(letters) || (LONG_WORD.test(letters) && !SYMBOL_SEQUENCE.test(letters));
}

/** True when an operand of a formula, such as `3`, `xy` or `|a|`, ends directly before `offset`. */
export function isOperandEnd(text: string, offset: number): boolean {
  const letters = text.slice(findWordStart(text, offset), offset);
  return letters ? !isProseWord(letters) : OPERAND_END.test(text.charAt(offset - 1));
}

export function isOperandStart(text: string, offset: number): boolean {
  const letters = text.slice(offset, findWordEnd(text, offset));
  if (!letters) return OPERAND_START.test(text.charAt(offset));
  return !isProseWord(letters) && !ONE_LETTER_WORD.test(text.slice(offset, offset + 3));
}
